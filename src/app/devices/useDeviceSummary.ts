import type { DeviceSummary } from "../../protocol/api/types";
import { queryKeys } from "../query/queryKeys";
import { useServices } from "../services/ServicesProvider";
import { useDevice } from "./deviceQueries";

/** Returns the device, or its item in the cached list while the device is loading. */
export function useDeviceSummary(deviceId: string): DeviceSummary | undefined {
  const { queryClient } = useServices();
  const { data: device } = useDevice(deviceId);
  return device ?? queryClient.getQueryData<DeviceSummary[]>(queryKeys.devices)?.find(({ id }) => id === deviceId);
}
