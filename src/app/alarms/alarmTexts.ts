import type { Alarm, Schemas } from "../../protocol/api/types";
import { attachUnits } from "../format/attachUnits";
import { formatRecordedValue } from "../format/recordedValues";
import { formatDateTime, formatElapsedTime, formatTimePhrase, type Timestamp } from "../format/times";
import { formatAlarmTitle } from "./alarmTitles";

const RECOVERY_TEXTS: Record<Alarm["kind"], string> = {
  rule: "Back to normal",
  deviceOffline: "Back online",
  sensorFault: "Reading again",
};

const RULE_CHANGE_TEXTS: Record<Exclude<Schemas["AlarmClearReason"], "normal">, string> = {
  ruleChanged: "Rule changed",
  ruleDisabled: "Rule turned off",
  ruleShelved: "Rule paused",
  ruleDeleted: "Rule deleted",
};

/** "Room temp above 8 °C, Cold room 2", which tells apart the equal rules of several devices. */
export function formatAlarmName(alarm: Alarm): string {
  return `${formatAlarmTitle(alarm)}, ${alarm.deviceName}`;
}

/** "Cold room 2 · since 14:20 (12 min)", or "Cold room 2 · 03:12" once the alarm has cleared. */
export function formatAlarmSubtitle({ deviceName, startedAt, clearedAt }: Alarm, now: Timestamp): string {
  const start = formatDateTime(startedAt, now);
  if (clearedAt !== null) return attachUnits(`${deviceName} · ${start}`);
  return attachUnits(`${deviceName} · since ${start} (${formatElapsedTime(startedAt, now)})`);
}

/** "Back to normal after 7 min · peak 9.6 °C". Null while the alarm is active. */
export function formatAlarmOutcome(alarm: Alarm): string | null {
  if (alarm.clearedAt === null) return null;
  const ending = `${formatClearReason(alarm)} after ${formatElapsedTime(alarm.startedAt, alarm.clearedAt)}`;
  const peakText = formatPeakValue(alarm);
  return attachUnits(peakText ? `${ending} · ${getPeakLabel(alarm).toLowerCase()} ${peakText}` : ending);
}

/** "Acknowledged by Night shift at 14:16". Null if nobody has acknowledged the alarm. */
export function formatAcknowledgement({ ackAt, ackByName }: Alarm, now: Timestamp): string | null {
  if (ackAt === null) return null;
  return `Acknowledged by ${ackByName} ${formatTimePhrase(ackAt, now)}`;
}

export function getPeakLabel({ condition }: Alarm): string {
  return condition === "below" ? "Lowest" : "Peak";
}

/** Null for an alarm without a threshold. */
function formatPeakValue({ channel, threshold, peakValue, unit }: Alarm): string | null {
  return channel && threshold !== null && peakValue !== null ? formatRecordedValue(channel, peakValue, unit) : null;
}

function formatClearReason({ kind, clearReason, clearedByName }: Alarm): string {
  if (clearReason === "normal") return RECOVERY_TEXTS[kind];
  // A newer server can send a reason that this version does not know.
  const text = (clearReason && RULE_CHANGE_TEXTS[clearReason]) ?? "Ended";
  return clearedByName ? `${text} by ${clearedByName}` : text;
}
