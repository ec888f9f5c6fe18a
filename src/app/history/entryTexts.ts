import type { HistoryEntry, Schemas } from "../../protocol/api/types";
import { formatAlarmTitle } from "../alarms/alarmTitles";
import { IR_SLOT_LABELS } from "../channels/irCodes";
import { formatRecordedValue } from "../format/recordedValues";
import { formatDateTime, formatElapsedTime } from "../format/times";
import { formatCommandAction, formatCommandResult } from "./commandTexts";

export interface EntryTexts {
  /** The channel and the action: "Compressor: Running". */
  readonly title: string;
  /** The user and the result: "Night shift · Done". */
  readonly subtitle: string;
}

type TextParts = readonly [title: string, detail?: string | null];

const CLEAR_REASON_TEXTS: Record<Schemas["AlarmClearReason"], string> = {
  normal: "Back to normal",
  ruleChanged: "Alarm ended: rule changed",
  ruleDisabled: "Alarm ended: rule turned off",
  ruleShelved: "Alarm ended: rule paused",
  ruleDeleted: "Alarm ended: rule deleted",
};

const FORMATTERS: Record<HistoryEntry["type"], (entry: HistoryEntry) => TextParts> = {
  command: (entry) => [formatCommandAction(entry), entry.command && formatCommandResult(entry.command)],
  lateAck: (entry) => [formatCommandAction(entry), "The device answered late"],
  alarmRaised: (entry) => [formatTerms(entry), formatRaisedDetail(entry)],
  alarmAcknowledged: (entry) => [formatTerms(entry), "Alarm acknowledged"],
  alarmNoteSaved: (entry) => [formatTerms(entry), entry.details.note ? `Note: ${entry.details.note}` : "Note removed"],
  alarmCleared: (entry) => [formatTerms(entry), formatClearedDetail(entry)],
  deviceAdded: () => ["Device added"],
  deviceRenamed: ({ details }) => [`${details.oldName} renamed to ${details.newName}`],
  deviceOffline: () => ["Went offline", "Contact with the device was lost"],
  deviceOnline: ({ details: { durationSec } }) =>
    typeof durationSec === "number"
      ? ["Back online", `After ${formatSeconds(durationSec)}`]
      : ["Online", "First contact"],
  channelAdded: (entry) => [`${getChannelName(entry)} added`],
  channelEdited: formatChannelEdit,
  channelDeleted: (entry) => [`${getChannelName(entry)} deleted`],
  irCodeSaved: (entry) => [`${formatCodeName(entry)} saved`],
  irCodeRemoved: (entry) => [`${formatCodeName(entry)} removed`],
  ruleAdded: (entry) => [formatTerms(entry), "Rule added"],
  ruleEdited: (entry) => [formatTerms(entry), "Rule edited"],
  ruleEnabled: (entry) => [formatTerms(entry), "Rule turned on"],
  ruleDisabled: (entry) => [formatTerms(entry), "Rule turned off"],
  ruleShelved: (entry) => [formatTerms(entry), formatShelvedDetail(entry)],
  ruleResumed: (entry) => [formatTerms(entry), "Rule resumed"],
  ruleDeleted: (entry) => [formatTerms(entry), "Rule deleted"],
  memberInvited: () => ["Invitation sent"],
  memberJoined: () => ["Joined as an operator"],
  memberLeft: () => ["Left this device"],
  memberRemoved: ({ targetUserName }) => [`Removed ${targetUserName}`],
  ownershipTransferred: ({ targetUserName }) => [`Made ${targetUserName} the owner`],
};

export function formatEntryTexts(entry: HistoryEntry, currentUserId: string): EntryTexts {
  // A newer server can send a type that this version does not know.
  const [title, detail] = FORMATTERS[entry.type]?.(entry) ?? ["Other activity"];
  const userName = entry.userId === currentUserId ? "You" : entry.userName;
  return { title, subtitle: joinTexts([userName, detail]) };
}

function joinTexts(texts: readonly (string | null | undefined)[]): string {
  return texts.filter(Boolean).join(" · ");
}

function getChannelName({ channel }: HistoryEntry): string {
  return channel?.name ?? "Channel";
}

function formatSeconds(durationSec: number): string {
  return formatElapsedTime(0, durationSec * 1000);
}

function formatCodeName(entry: HistoryEntry): string {
  const { slot } = entry.details;
  return `${getChannelName(entry)}: ${slot ? IR_SLOT_LABELS[slot] : "Remote"} code`;
}

function formatTerms({ channel, details }: HistoryEntry): string {
  const { alarmKind, condition = null, threshold = null, unit } = details;
  return formatAlarmTitle({ kind: alarmKind ?? "rule", channel, condition, threshold, unit: unit ?? "" });
}

function formatRaisedDetail({ channel, details: { threshold, value, unit } }: HistoryEntry): string {
  if (!channel || typeof threshold !== "number" || typeof value !== "number") return "Alarm raised";
  return `Alarm raised at ${formatRecordedValue(channel, value, unit ?? "")}`;
}

function formatClearedDetail({ details: { clearReason, durationSec } }: HistoryEntry): string {
  const text = (clearReason && CLEAR_REASON_TEXTS[clearReason]) ?? "Alarm ended";
  return clearReason === "normal" && durationSec ? `${text} after ${formatSeconds(durationSec)}` : text;
}

function formatShelvedDetail({ createdAt, details: { shelvedUntil } }: HistoryEntry): string {
  return shelvedUntil ? `Rule paused until ${formatDateTime(shelvedUntil, createdAt)}` : "Rule paused";
}

function formatChannelEdit(entry: HistoryEntry): TextParts {
  const { oldName, newName, oldOnText, newOnText, oldOffText, newOffText } = entry.details;
  const textChanges = [
    newOnText && `“${oldOnText}” is now “${newOnText}”`,
    newOffText && `“${oldOffText}” is now “${newOffText}”`,
  ];
  const title = newName ? `${oldName} renamed to ${newName}` : `${getChannelName(entry)} edited`;
  return [title, joinTexts(textChanges)];
}
