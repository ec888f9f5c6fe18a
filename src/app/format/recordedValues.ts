import type { ChannelSummary } from "../../protocol/api/types";
import { getDecimalCount } from "./channelValues";
import { appendUnit, formatFixedNumber } from "./numbers";

/** The channel's scale says nothing about a value in an earlier unit, so that value's own magnitude decides. */
export function getRecordedDecimalCount(channel: ChannelSummary, value: number, unit: string): number {
  return getDecimalCount(unit === channel.unit ? channel : { kind: channel.kind, scaleMax: value || undefined });
}

/** The number alone: "8.4". */
export function formatRecordedNumber(channel: ChannelSummary, value: number, unit: string): string {
  return formatFixedNumber(value, getRecordedDecimalCount(channel, value, unit));
}

/** A past value in the unit that the channel had at its time: "8.4 °C". */
export function formatRecordedValue(channel: ChannelSummary, value: number, unit: string): string {
  return appendUnit(formatRecordedNumber(channel, value, unit), unit);
}
