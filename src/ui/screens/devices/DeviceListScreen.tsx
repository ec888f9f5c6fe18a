import { useCallback, useMemo, useState } from "react";

import {
  buildDeviceListItems,
  countMemberDevices,
  type DeviceListItem,
  MIN_SEARCHABLE_DEVICE_COUNT,
} from "../../../app/devices/deviceList";
import { useDevices } from "../../../app/devices/deviceQueries";
import { useIsFresh } from "../../../app/live/useConnection";
import { queryKeys } from "../../../app/query/queryKeys";
import { refreshQueries } from "../../../app/query/refreshQueries";
import { useServices } from "../../../app/services/ServicesProvider";
import { useCurrentTime } from "../../../app/time/useCurrentTime";
import { useTemperatureSparklines } from "../../../app/trends/sparklineQueries";
import { EmptyListMessage } from "../../components/EmptyListMessage";
import { SectionHeader } from "../../components/SectionHeader";
import { SkeletonList } from "../../components/SkeletonList";
import { StableList } from "../../components/StableList";
import { QueryPlaceholder } from "../../editors/QueryPlaceholder";
import type { HomeTabProps } from "../../navigation/routes";
import { ReceivedInvitationsSection } from "../members/ReceivedInvitationsSection";
import { NotificationPermissionBanner } from "../NotificationPermissionBanner";
import { EmailConfirmationBanner } from "../settings/EmailConfirmationBanner";
import { StaleDataBanner } from "../StaleDataBanner";
import { DeviceCard } from "./DeviceCard";
import { DeviceSearchField } from "./DeviceSearchField";
import { TestDeviceCard } from "./TestDeviceCard";

const SHOWN_QUERY_KEYS = [queryKeys.devices, queryKeys.sparklines, queryKeys.receivedInvitations];

export function DeviceListScreen({ navigation }: HomeTabProps<"Devices">) {
  const { queryClient } = useServices();
  const devicesQuery = useDevices();
  const { data: barsByDeviceId } = useTemperatureSparklines();
  const isFresh = useIsFresh(devicesQuery);
  const now = useCurrentTime();
  const [searchText, setSearchText] = useState("");
  const devices = devicesQuery.data;
  const items = useMemo(() => buildDeviceListItems(devices ?? [], searchText), [devices, searchText]);
  const openDevice = useCallback((deviceId: string) => navigation.navigate("Device", { deviceId }), [navigation]);
  const deviceCount = countMemberDevices(devices);

  function renderItem(item: DeviceListItem) {
    if (item.type === "header") return <SectionHeader title={item.title} />;
    const cardProps = { device: item.device, isFresh, now, onOpen: openDevice };
    if (item.type === "testDevice") return <TestDeviceCard {...cardProps} />;
    return <DeviceCard {...cardProps} bars={barsByDeviceId?.[item.device.id]} />;
  }

  function renderFooter() {
    if (!devices) {
      const skeleton = <SkeletonList variant="cards" label="Loading devices" />;
      return <QueryPlaceholder query={devicesQuery} errorTitle="Couldn’t load your devices" skeleton={skeleton} />;
    }
    if (deviceCount === 0) {
      return (
        <EmptyListMessage
          icon="router"
          title="No devices yet"
          message="You need the serial and the pairing code printed on your module."
          action={{ label: "Add device", icon: "add", onPress: () => navigation.navigate("AddDevice") }}
        />
      );
    }
    if (items.length > 0) return null;
    return <EmptyListMessage icon="search" title="No matching devices" message="Try another name or serial." />;
  }

  return (
    <>
      {(deviceCount >= MIN_SEARCHABLE_DEVICE_COUNT || searchText !== "") && (
        <DeviceSearchField deviceCount={deviceCount} value={searchText} onChangeText={setSearchText} />
      )}
      <StableList
        label="Device list"
        items={items}
        renderItem={renderItem}
        header={
          <>
            <StaleDataBanner query={devicesQuery} />
            <NotificationPermissionBanner />
            <EmailConfirmationBanner />
            <ReceivedInvitationsSection />
          </>
        }
        footer={renderFooter()}
        onRefresh={() => refreshQueries(queryClient, ...SHOWN_QUERY_KEYS)}
      />
    </>
  );
}
