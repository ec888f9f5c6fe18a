import type { AlarmRule, Channel, ChannelKind } from "../../protocol/api/types";
import { listChannelsByKind } from "../channels/listChannelsByKind";
import { isBinaryKind } from "../format/channelValues";
import {
  formatNumberInput,
  MAX_MAGNITUDE,
  type NumberConstraints,
  parseValidNumber,
  validateNumber,
} from "../forms/numberInput";
import type { FieldErrors } from "../forms/submitErrors";
import type { RuleSettings } from "./alarmRuleQueries";

export const MAX_RULE_COUNT = 20;

const NEW_RULE_TIMING = { holdSec: 60, repeatMin: 15 };
// Most rules watch a sensor, so sensors come first.
const KIND_ORDER: readonly ChannelKind[] = ["temp", "hum", "ct", "adc", "voltIn", "relay", "ir", "dac"];

export const NUMBER_CONSTRAINTS = {
  threshold: { min: -MAX_MAGNITUDE, max: MAX_MAGNITUDE },
  deadband: { min: 0, max: MAX_MAGNITUDE },
  holdSec: { min: 0, max: 3600, isInteger: true },
  repeatMin: { min: 0, max: 1440, isInteger: true },
} satisfies Record<string, NumberConstraints>;

type NumberFieldName = keyof typeof NUMBER_CONSTRAINTS;
type Condition = AlarmRule["condition"];

/** Numbers stay text until submit. */
export type RuleFormValues = Pick<AlarmRule, "channelId" | "condition"> & Record<NumberFieldName, string>;

export function sortRuleChannels(channels: readonly Channel[]): Channel[] {
  return listChannelsByKind(channels, KIND_ORDER);
}

export function hasThreshold(condition: Condition): boolean {
  return condition === "above" || condition === "below";
}

/** Returns `condition` if it applies to `channel`, and otherwise the channel's default condition. */
export function getApplicableCondition(channel: Channel, condition: Condition = "above"): Condition {
  if (isBinaryKind(channel.kind)) return hasThreshold(condition) ? "on" : condition;
  return hasThreshold(condition) ? condition : "above";
}

export function getInitialRuleValues(channel: Channel, rule?: AlarmRule): RuleFormValues {
  const { holdSec, repeatMin } = rule ?? NEW_RULE_TIMING;
  return {
    channelId: channel.id,
    condition: getApplicableCondition(channel, rule?.condition),
    threshold: formatNumberInput(rule?.threshold),
    deadband: rule?.deadband ? formatNumberInput(rule.deadband) : "",
    holdSec: formatNumberInput(holdSec),
    repeatMin: formatNumberInput(repeatMin),
  };
}

export function validateRuleValues(values: RuleFormValues): FieldErrors<RuleFormValues> {
  const names: NumberFieldName[] = ["holdSec", "repeatMin"];
  if (hasThreshold(values.condition)) names.push("threshold", "deadband");
  return Object.fromEntries(names.map((name) => [name, validateField(values, name)]));
}

/** `values` must have passed `validateRuleValues`. */
export function parseRuleValues(values: RuleFormValues): RuleSettings {
  const { channelId, condition } = values;
  const parseField = (name: NumberFieldName) => parseValidNumber(getFieldText(values, name));
  return {
    channelId,
    condition,
    threshold: hasThreshold(condition) ? parseField("threshold") : null,
    deadband: hasThreshold(condition) ? parseField("deadband") : 0,
    holdSec: parseField("holdSec"),
    repeatMin: parseField("repeatMin"),
  };
}

/** Null while the text of the field is invalid. */
export function getFieldNumber(values: RuleFormValues, name: NumberFieldName): number | null {
  return validateField(values, name) ? null : parseValidNumber(getFieldText(values, name));
}

function validateField(values: RuleFormValues, name: NumberFieldName): string | undefined {
  return validateNumber(getFieldText(values, name), NUMBER_CONSTRAINTS[name]);
}

/** The deadband is optional. */
function getFieldText(values: RuleFormValues, name: NumberFieldName): string {
  return name === "deadband" && values.deadband.trim() === "" ? "0" : values[name];
}

export function isRuleLimitReached(rules: readonly AlarmRule[]): boolean {
  return rules.length >= MAX_RULE_COUNT;
}
