import { type CommandResultCode, getResultCode } from "../../../app/history/commandTexts";
import type { HistoryEntry } from "../../../protocol/api/types";
import type { Tone } from "../../theme/colors";
import type { IconName } from "../../theme/icons";

type EntryIcon = readonly [name: IconName, tone: Tone];

const COMMAND_ICONS: Record<CommandResultCode, EntryIcon> = {
  pending: ["hourglass_top", "accent"],
  done: ["check_circle", "success"],
  failed: ["cancel", "danger"],
  timeout: ["timer_off", "warning"],
  alreadyOn: ["do_not_disturb_on", "secondary"],
  alreadyOff: ["do_not_disturb_on", "secondary"],
};

const DEFAULT_ICON: EntryIcon = ["history", "secondary"];

const ENTRY_ICONS: Record<HistoryEntry["type"], EntryIcon> = {
  command: DEFAULT_ICON,
  lateAck: ["schedule", "warning"],
  alarmRaised: ["warning", "danger"],
  alarmAcknowledged: ["visibility", "secondary"],
  alarmNoteSaved: ["description", "secondary"],
  alarmCleared: ["notifications_off", "secondary"],
  deviceAdded: ["router", "link"],
  deviceRenamed: ["edit", "link"],
  deviceOffline: ["cloud_off", "warning"],
  deviceOnline: ["cloud_done", "secondary"],
  channelAdded: ["settings_remote", "link"],
  channelEdited: ["edit", "link"],
  channelDeleted: ["delete", "secondary"],
  irCodeSaved: ["settings_remote", "link"],
  irCodeRemoved: ["delete", "secondary"],
  ruleAdded: ["add_alert", "link"],
  ruleEdited: ["edit", "link"],
  ruleEnabled: ["notifications", "link"],
  ruleDisabled: ["notifications_off", "link"],
  ruleShelved: ["notifications_paused", "link"],
  ruleResumed: ["notifications", "link"],
  ruleDeleted: ["delete", "secondary"],
  memberInvited: ["mail", "secondary"],
  memberJoined: ["person_add", "secondary"],
  memberLeft: ["logout", "secondary"],
  memberRemoved: ["person_remove", "secondary"],
  ownershipTransferred: ["crown", "accent"],
};

export function getEntryIcon({ type, command, details }: HistoryEntry): EntryIcon {
  if (details.clearReason === "normal") return ["verified", "success"];
  const icon = type === "command" && command ? COMMAND_ICONS[getResultCode(command)] : ENTRY_ICONS[type];
  // A newer server can send a type or a result that this version does not know.
  return icon ?? DEFAULT_ICON;
}
