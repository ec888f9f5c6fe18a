import type { Channel, ChannelKind, ChannelSummary } from "../../protocol/api/types";
import { appendUnit, formatFixedNumber, MAX_DECIMAL_COUNT } from "./numbers";

export const NO_READING_TEXT = "No reading";

/** The scale matters only for the kind "adc". */
type ChannelScale = Pick<ChannelSummary, "kind"> & Partial<Pick<ChannelSummary, "scaleMin" | "scaleMax">>;

export function isBinaryKind(kind: ChannelKind): boolean {
  return kind === "relay" || kind === "voltIn" || kind === "ir";
}

export function getDecimalCount({ kind, scaleMin = 0, scaleMax = 100 }: ChannelScale): number {
  if (kind === "temp") return 1;
  if (kind === "ct") return 2;
  if (kind !== "adc") return 0;
  // About three significant digits at full scale: 41 %, 12.5 m, 2.35 bar.
  const span = Math.abs(scaleMax - scaleMin);
  if (span >= 100) return 0;
  return Math.min(MAX_DECIMAL_COUNT, 3 - Math.ceil(Math.log10(span)));
}

/** The number alone, with the channel's decimals: "9.2". */
export function formatChannelNumber(channel: ChannelScale, value: number): string {
  return formatFixedNumber(value, getDecimalCount(channel));
}

/** "9.2 °C", the channel's on-text or off-text, or "No reading". */
export function formatChannelValue(channel: ChannelSummary, value: number | null): string {
  if (value === null) return channel.kind === "ir" ? "Unknown" : NO_READING_TEXT;
  if (isBinaryKind(channel.kind)) return value === 0 ? channel.offText : channel.onText;
  return appendUnit(formatChannelNumber(channel, value), channel.unit);
}

export function formatChannelState(channel: Channel): string {
  return formatChannelValue(channel, channel.state.value);
}

export function getValueCaption(isLive: boolean): string {
  return isLive ? "Now" : "Last known";
}
