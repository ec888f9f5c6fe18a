import type { AlarmRule, Channel, Device } from "../../protocol/api/types";
import { formatAlarmTitle } from "../alarms/alarmTitles";
import { formatDateTime, formatDuration, type Timestamp } from "../format/times";

/** The title of the alarms that the rule raises. */
export function formatRuleTitle({ condition, threshold }: AlarmRule, channel: Channel): string {
  return formatAlarmTitle({ kind: "rule", channel, condition, threshold, unit: channel.unit });
}

/** "For 1 min · repeats every 15 min". */
export function formatRuleTiming({ holdSec, repeatMin }: AlarmRule): string {
  const holdText = holdSec === 0 ? "At once" : `For ${formatDuration(holdSec)}`;
  return `${holdText} · ${repeatMin === 0 ? "no repeat" : `repeats every ${formatRepeatInterval(repeatMin)}`}`;
}

/** The words after "every": "15 min", "hour" or "day". */
export function formatRepeatInterval(repeatMin: number): string {
  if (repeatMin === 60) return "hour";
  return repeatMin === 1440 ? "day" : formatDuration(repeatMin * 60);
}

export function formatShelvingEnd(shelvedUntil: string, now: Timestamp): string {
  return `Paused until ${formatDateTime(shelvedUntil, now)}`;
}

export function getReadOnlyMessage({ isShared }: Device): string {
  return isShared
    ? "Everyone shares the test device, so its rules can’t be changed and it sends no notifications."
    : "Only the owner can change alarm rules.";
}
