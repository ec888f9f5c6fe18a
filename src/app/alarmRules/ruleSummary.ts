import type { Channel } from "../../protocol/api/types";
import { appendUnit, formatNumber } from "../format/numbers";
import { formatDuration } from "../format/times";
import { formatRepeatInterval } from "./alarmRuleTexts";
import { getFieldNumber, hasThreshold, type RuleFormValues } from "./ruleFormValues";

const MISSING_VALUE_TEXT = "…";

export type SummaryPart = string | { readonly strong: string };

/** "Alarm when Room temp stays above 8 °C for 1 min. Remind every 15 min until someone acknowledges." */
export function buildRuleSummary(values: RuleFormValues, channel: Channel): SummaryPart[] {
  const parts = [...buildTriggerSentence(values, channel), " ", ...buildRepeatSentence(values)];
  const hasDeadband = hasThreshold(values.condition) && getFieldNumber(values, "deadband") !== 0;
  const clearingText = hasDeadband && formatClearingValue(values, channel);
  return clearingText ? [...parts, ` ${clearingText}.`] : parts;
}

/** "Clears at 7.5 °C". Null until the threshold and the deadband are valid. */
export function formatClearingValue(values: RuleFormValues, { unit }: Channel): string | null {
  const threshold = getFieldNumber(values, "threshold");
  const deadband = getFieldNumber(values, "deadband");
  if (threshold === null || deadband === null) return null;
  const value = values.condition === "above" ? threshold - deadband : threshold + deadband;
  return `Clears at ${appendUnit(formatNumber(value), unit)}`;
}

/** Whether the channel's current value is already past the typed threshold. */
export function isThresholdBreached(values: RuleFormValues, { state: { value } }: Channel): boolean {
  const threshold = getFieldNumber(values, "threshold");
  if (threshold === null || value === null) return false;
  return values.condition === "above" ? value > threshold : value < threshold;
}

function buildTriggerSentence(values: RuleFormValues, channel: Channel): SummaryPart[] {
  const holdSec = getFieldNumber(values, "holdSec");
  const subject = ["Alarm when ", { strong: channel.name }];
  const condition = { strong: formatCondition(values, channel) };
  if (holdSec === 0) return [...subject, " is ", condition, "."];
  const holdText = holdSec === null ? MISSING_VALUE_TEXT : formatDuration(holdSec);
  return [...subject, " stays ", condition, " for ", { strong: holdText }, "."];
}

function buildRepeatSentence(values: RuleFormValues): SummaryPart[] {
  const repeatMin = getFieldNumber(values, "repeatMin");
  if (repeatMin === 0) return ["Notify ", { strong: "once" }, ", with no reminders."];
  const repeatText = repeatMin === null ? MISSING_VALUE_TEXT : formatRepeatInterval(repeatMin);
  return ["Remind every ", { strong: repeatText }, " until someone acknowledges."];
}

function formatCondition(values: RuleFormValues, { onText, offText, unit }: Channel): string {
  const { condition } = values;
  if (!hasThreshold(condition)) return condition === "on" ? onText : offText;
  const threshold = getFieldNumber(values, "threshold");
  return `${condition} ${appendUnit(threshold === null ? MISSING_VALUE_TEXT : formatNumber(threshold), unit)}`;
}
