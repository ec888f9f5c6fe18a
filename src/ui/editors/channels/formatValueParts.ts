import { formatChannelNumber, formatChannelState, isBinaryKind } from "../../../app/format/channelValues";
import type { Channel } from "../../../protocol/api/types";

/** The channel's state for `ValueWithUnit`. A state text and a missing reading have no unit. */
export function formatValueParts(channel: Channel): { value: string; unit?: string } {
  const { value } = channel.state;
  if (value === null || isBinaryKind(channel.kind)) return { value: formatChannelState(channel) };
  return { value: formatChannelNumber(channel, value), unit: channel.unit };
}
