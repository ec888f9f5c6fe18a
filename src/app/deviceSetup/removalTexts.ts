import type { Device } from "../../protocol/api/types";

type RemovalTexts = Record<"label" | "title" | "consequence" | "confirmLabel" | "successMessage", string>;

/** The wording of deleting the device for its owner, and of leaving it for an operator. */
export function getRemovalTexts({ name, role }: Device): RemovalTexts {
  if (role === "owner") {
    return {
      label: "Delete device",
      title: `Delete ${name}?`,
      consequence:
        "Its outputs stay as they are: whatever is on keeps running. Alarms stop for every member, and its rules, " +
        "history and readings are deleted. This can’t be undone.",
      confirmLabel: "Delete for everyone",
      successMessage: `${name} deleted`,
    };
  }
  return {
    label: "Leave device",
    title: `Leave ${name}?`,
    consequence: "You’ll no longer see it or get its alarms. To come back, you’ll need a new invitation.",
    confirmLabel: "Leave",
    successMessage: `You left ${name}`,
  };
}
