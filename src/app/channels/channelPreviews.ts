import { formatChannelNumber } from "../format/channelValues";
import { parseValidNumber } from "../forms/numberInput";
import { type ChannelFormValues, validateChannelForm } from "./channelFormValues";

const MAX_RAW_VALUE = 4095;

/** From 0 to 1. */
export function getSignalFraction(rawValue: number): number {
  return rawValue / MAX_RAW_VALUE;
}

/** The number that an ADC tile would show with the typed scale. Null while that scale is invalid. */
export function formatScaledPreview(values: ChannelFormValues, rawValue: number): string | null {
  const errors = validateChannelForm(values);
  if (errors.scaleMin || errors.scaleMax) return null;
  const scaleMin = parseValidNumber(values.scaleMin);
  const scaleMax = parseValidNumber(values.scaleMax);
  const value = scaleMin + getSignalFraction(rawValue) * (scaleMax - scaleMin);
  return formatChannelNumber({ kind: "adc", scaleMin, scaleMax }, value);
}

/** The state that an IR entry would settle in with the typed threshold. */
export function formatDetectionPreview(values: ChannelFormValues, currentAmperes: number | null): string {
  if (currentAmperes === null || validateChannelForm(values).ctThreshold) return "Unknown";
  const isOn = currentAmperes >= parseValidNumber(values.ctThreshold);
  return isOn ? values.onText.trim() || "On" : values.offText.trim() || "Off";
}
