import type { DeviceConnection } from "../live/useConnection";

/** Whether the shown state of a device is current, or why it is not. Only "live" allows commands. */
export type Availability = "live" | "updating" | "phoneOffline" | "deviceOffline";

export function getAvailability({ status, isFresh, canControl }: DeviceConnection): Availability {
  if (status === "offline") return "phoneOffline";
  if (!isFresh) return "updating";
  return canControl ? "live" : "deviceOffline";
}
