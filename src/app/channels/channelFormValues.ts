import {
  formatNumberInput,
  MAX_MAGNITUDE,
  parseNumberInput,
  parseValidNumber,
  validateNumber,
} from "../forms/numberInput";
import type { FieldErrors } from "../forms/submitErrors";
import { normalizeText, validateText } from "../forms/textInput";
import type { ChannelSettings, SettingName } from "./channelSettings";

export const MAX_CHANNEL_NAME_LENGTH = 20;
export const MAX_STATE_TEXT_LENGTH = 12;
export const MAX_UNIT_LENGTH = 8;
const MAX_CT_THRESHOLD_AMPERES = 1000;
const SCALE_RANGE = { min: -MAX_MAGNITUDE, max: MAX_MAGNITUDE };

/** A number field holds its text as typed. */
export type ChannelFormValues = {
  readonly [Name in SettingName]: ChannelSettings[Name] extends number ? string : ChannelSettings[Name];
};

export function createFormValues(settings: ChannelSettings): ChannelFormValues {
  const { name, onText, offText, unit, linkedCtIndex, confirmBeforeSwitching } = settings;
  return {
    name,
    onText,
    offText,
    unit,
    linkedCtIndex,
    confirmBeforeSwitching,
    scaleMin: formatNumberInput(settings.scaleMin),
    scaleMax: formatNumberInput(settings.scaleMax),
    ctThreshold: formatNumberInput(settings.ctThreshold),
  };
}

export function validateChannelForm(values: ChannelFormValues): FieldErrors<ChannelFormValues> {
  return {
    name: validateText(values.name, { maxLength: MAX_CHANNEL_NAME_LENGTH, requiredMessage: "Enter a name." }),
    onText: validateStateText(values.onText, "On"),
    offText: validateStateText(values.offText, "Off"),
    unit: validateText(values.unit, { maxLength: MAX_UNIT_LENGTH }),
    scaleMin: validateNumber(values.scaleMin, SCALE_RANGE),
    scaleMax: validateNumber(values.scaleMax, SCALE_RANGE) ?? validateScaleSpan(values),
    ctThreshold: validateCtThreshold(values.ctThreshold),
  };
}

/** Parses values that `validateChannelForm` has accepted. */
export function parseChannelForm(values: ChannelFormValues): ChannelSettings {
  return {
    ...values,
    name: normalizeText(values.name),
    onText: normalizeText(values.onText),
    offText: normalizeText(values.offText),
    unit: normalizeText(values.unit),
    scaleMin: parseValidNumber(values.scaleMin),
    scaleMax: parseValidNumber(values.scaleMax),
    ctThreshold: parseValidNumber(values.ctThreshold),
  };
}

function validateStateText(text: string, example: string): string | undefined {
  return validateText(text, {
    maxLength: MAX_STATE_TEXT_LENGTH,
    requiredMessage: `Enter a text, such as “${example}”.`,
  });
}

function validateScaleSpan({ scaleMin, scaleMax }: ChannelFormValues): string | undefined {
  return parseNumberInput(scaleMin) === parseNumberInput(scaleMax)
    ? "The two ends of the scale must differ."
    : undefined;
}

function validateCtThreshold(text: string): string | undefined {
  const error = validateNumber(text, { max: MAX_CT_THRESHOLD_AMPERES });
  return error ?? (parseValidNumber(text) > 0 ? undefined : "Enter more than 0.");
}
