import { StyleSheet } from "react-native";

import { getAvailability } from "../../../app/dashboard/availability";
import { useDevice } from "../../../app/devices/deviceQueries";
import { useDeviceSummary } from "../../../app/devices/useDeviceSummary";
import type { FavoriteChannel } from "../../../app/favorites/favoriteQueries";
import { useDeviceConnection } from "../../../app/live/useConnection";
import type { BarsByChannelId } from "../../../app/trends/sparklineQueries";
import { hasErrorCode } from "../../../protocol/api/ApiError";
import { LayoutShiftGuard } from "../../components/LayoutShiftGuard";
import { SkeletonList } from "../../components/SkeletonList";
import { SPACING } from "../../theme/metrics";
import { AnalogOutputGroup, IrEntryGroup, TileGroup } from "../dashboard/channelGroups";
import { UpdatingBanner } from "../dashboard/UpdatingBanner";
import { FavoriteDeviceHeader } from "./FavoriteDeviceHeader";

// Relays come last, next to the failure notes that follow the grid.
const TILE_KINDS = ["temp", "hum", "ct", "adc", "voltIn", "relay"] as const;

interface FavoriteDeviceSectionProps {
  readonly deviceId: string;
  readonly favorites: readonly FavoriteChannel[];
  readonly barsByChannelId: BarsByChannelId | undefined;
}

export function FavoriteDeviceSection({ deviceId, favorites, barsByChannelId }: FavoriteDeviceSectionProps) {
  const deviceQuery = useDevice(deviceId);
  const summary = useDeviceSummary(deviceId);
  const availability = getAvailability(useDeviceConnection(deviceId));
  const { data: device, error } = deviceQuery;
  if (hasErrorCode(error, "notFound")) return null;

  const channels = device?.channels.filter(({ id }) => favorites.some(({ channelId }) => channelId === id)) ?? [];
  const groupProps = { channels, availability };
  return (
    <LayoutShiftGuard style={styles.section}>
      {summary && <FavoriteDeviceHeader device={summary} />}
      {!device && !error && <SkeletonList variant="cards" count={1} />}
      {error && (!device || availability === "updating") && <UpdatingBanner deviceQuery={deviceQuery} />}
      <TileGroup {...groupProps} kinds={TILE_KINDS} barsByChannelId={barsByChannelId} />
      <AnalogOutputGroup {...groupProps} />
      <IrEntryGroup {...groupProps} canLearnCodes={!device?.isShared} />
    </LayoutShiftGuard>
  );
}

const styles = StyleSheet.create({
  section: { marginBottom: SPACING.gap },
});
