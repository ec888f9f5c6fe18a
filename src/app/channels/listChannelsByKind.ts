import type { Channel, ChannelKind } from "../../protocol/api/types";

/** Returns the channels of `kinds`, in the order of `kinds`. */
export function listChannelsByKind(channels: readonly Channel[], kinds: readonly ChannelKind[]): Channel[] {
  return kinds.flatMap((kind) => channels.filter((channel) => channel.kind === kind));
}
