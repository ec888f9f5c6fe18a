import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { useDevice } from "../../../app/devices/deviceQueries";
import type { Device } from "../../../protocol/api/types";
import { ScreenHeader } from "../../components/ScreenHeader";
import { ScreenLayout } from "../../components/ScreenLayout";
import { ScrollContainer } from "../../components/ScrollContainer";
import { QueryPlaceholder } from "../QueryPlaceholder";

interface DeviceLoaderProps {
  readonly deviceId: string;
  /** The header's title until the device has loaded. */
  readonly title: string;
  readonly children: (device: Device) => ReactElement;
}

export function DeviceLoader({ deviceId, title, children }: DeviceLoaderProps) {
  const navigation = useNavigation();
  const deviceQuery = useDevice(deviceId);
  if (deviceQuery.data) return children(deviceQuery.data);
  return (
    <ScreenLayout header={<ScreenHeader title={title} onBack={navigation.goBack} />}>
      <ScrollContainer>
        <QueryPlaceholder query={deviceQuery} errorTitle="Couldn’t load this device" />
      </ScrollContainer>
    </ScreenLayout>
  );
}
