import type { ReactElement } from "react";

import { useDevice } from "../../../app/devices/deviceQueries";
import type { Device } from "../../../protocol/api/types";
import { PlaceholderLayout } from "../PlaceholderLayout";
import { QueryPlaceholder } from "../QueryPlaceholder";

interface DeviceLoaderProps {
  readonly deviceId: string;
  /** The header's title until the device has loaded. */
  readonly title: string;
  readonly children: (device: Device) => ReactElement;
}

export function DeviceLoader({ deviceId, title, children }: DeviceLoaderProps) {
  const deviceQuery = useDevice(deviceId);
  if (deviceQuery.data) return children(deviceQuery.data);
  return (
    <PlaceholderLayout title={title}>
      <QueryPlaceholder query={deviceQuery} errorTitle="Couldn’t load this device" />
    </PlaceholderLayout>
  );
}
