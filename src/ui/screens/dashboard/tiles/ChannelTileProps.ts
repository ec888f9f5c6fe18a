import type { Availability } from "../../../../app/dashboard/availability";
import type { Channel } from "../../../../protocol/api/types";

/** Tiles are memoized on these props, and take no device object, so that a report renders only the changed ones. */
export interface ChannelTileProps {
  readonly channel: Channel;
  readonly availability: Availability;
}
