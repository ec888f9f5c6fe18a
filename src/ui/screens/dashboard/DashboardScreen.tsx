import { getAvailability } from "../../../app/dashboard/availability";
import { useDevice } from "../../../app/devices/deviceQueries";
import { useDeviceConnection } from "../../../app/live/useConnection";
import { useDeviceSparklines } from "../../../app/trends/sparklineQueries";
import { Banner } from "../../components/Banner";
import { LayoutShiftGuard } from "../../components/LayoutShiftGuard";
import { ScrollContainer } from "../../components/ScrollContainer";
import { SectionHeader } from "../../components/SectionHeader";
import { QueryPlaceholder } from "../../editors/QueryPlaceholder";
import type { DeviceTabProps } from "../../navigation/routes";
import { ActiveAlarmBanner } from "./ActiveAlarmBanner";
import { AnalogOutputGroup, TileGroup } from "./channelGroups";
import { ControllerBanner } from "./ControllerBanner";
import { ControlsOfflineBanner } from "./ControlsOfflineBanner";
import { DashboardSkeleton } from "./DashboardSkeleton";
import { DeviceOfflineBanner } from "./DeviceOfflineBanner";
import { IrRemoteSection } from "./IrRemoteSection";
import { UpdatingBanner } from "./UpdatingBanner";

export function DashboardScreen({ deviceId }: Pick<DeviceTabProps<"Dashboard">, "deviceId">) {
  const deviceQuery = useDevice(deviceId);
  const sparklineQuery = useDeviceSparklines(deviceId);
  const connection = useDeviceConnection(deviceId);
  const { data: device, refetch } = deviceQuery;

  if (!device) {
    return (
      <ScrollContainer>
        <QueryPlaceholder query={deviceQuery} errorTitle="Couldn’t load this device" skeleton={<DashboardSkeleton />} />
      </ScrollContainer>
    );
  }

  const availability = getAvailability(connection);
  const groupProps = { channels: device.channels, availability };
  return (
    <ScrollContainer onRefresh={() => Promise.all([refetch(), sparklineQuery.refetch()])}>
      <LayoutShiftGuard>
        <ControlsOfflineBanner lastUpdatedAt={connection.lastUpdatedAt} />
        {!device.online && availability !== "phoneOffline" && <DeviceOfflineBanner device={device} />}
        {device.activeAlarmCount > 0 && <ActiveAlarmBanner device={device} />}
        {device.isShared && (
          <Banner icon="public" message="Everyone shares this test device, so another person may override you." />
        )}
        {/* One replaces the other, so that the tiles do not move at the moment when they start to accept taps. */}
        {availability === "updating" ? (
          <UpdatingBanner deviceQuery={deviceQuery} />
        ) : (
          <ControllerBanner device={device} />
        )}
        <SectionHeader title="Outputs" />
        <TileGroup {...groupProps} kinds={["relay"]} tileSize="narrow" />
        <SectionHeader title="Analog out" />
        <AnalogOutputGroup {...groupProps} />
        <IrRemoteSection device={device} availability={availability} />
      </LayoutShiftGuard>
      <SectionHeader title="Inputs" />
      <TileGroup {...groupProps} kinds={["voltIn", "adc"]} barsByChannelId={sparklineQuery.data} />
      <SectionHeader title="Sensors" />
      <TileGroup {...groupProps} kinds={["temp", "hum", "ct"]} barsByChannelId={sparklineQuery.data} />
    </ScrollContainer>
  );
}
