import type { Channel } from "../../protocol/api/types";
import { formatChannelNumber, formatChannelState } from "../format/channelValues";
import { appendUnit } from "../format/numbers";

export type SwitchDirection = "on" | "off";

export const SWITCH_VALUES: Record<SwitchDirection, number> = { on: 1, off: 0 };

/** "0.52 A". Null with no linked CT or an unreadable one. */
export function formatLinkedCurrent({ state }: Channel): string | null {
  if (state.linkedCurrent === null) return null;
  return appendUnit(formatChannelNumber({ kind: "ct" }, state.linkedCurrent), "A");
}

/** The server reports an IR entry as on only after its current has stayed at or above `ctThreshold` for 3 s. */
export function formatIrState(channel: Channel, isLive: boolean): string {
  const { ctThreshold, state } = channel;
  const isDrawing = state.linkedCurrent !== null && ctThreshold !== null && state.linkedCurrent >= ctThreshold;
  return isLive && isDrawing && !state.on ? "Checking…" : formatChannelState(channel);
}

/** What the detected state of an IR entry is based on, or why there is none. */
export function formatIrStateSource(channel: Channel): string {
  if (channel.linkedCtIndex === null) return "no sensor linked";
  const current = formatLinkedCurrent(channel);
  return current === null ? "no sensor reading" : `drawing ${current}`;
}
