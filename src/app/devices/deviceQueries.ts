import { useQueries, useQuery, type UseQueryOptions, type UseQueryResult } from "@tanstack/react-query";
import { useCallback } from "react";

import { unwrapResponse } from "../../protocol/api/apiClient";
import type { Device, DeviceSummary } from "../../protocol/api/types";
import { queryKeys } from "../query/queryKeys";
import type { Services } from "../services/createServices";
import { useServices } from "../services/ServicesProvider";
import { useApplyLocalTexts } from "./useApplyLocalTexts";

/** The user's devices and the test device, kept current by live events. */
export function useDevices(): UseQueryResult<DeviceSummary[]> {
  const services = useServices();
  return useQuery({ queryKey: queryKeys.devices, queryFn: () => fetchDevices(services) });
}

/** One device with its channels, kept current by live events. */
export function useDevice(deviceId: string): UseQueryResult<Device> {
  const getQueryOptions = useDeviceQueryOptions();
  return useQuery(getQueryOptions(deviceId));
}

/** The result of `useDevice` for each id. */
export function useDeviceQueries(deviceIds: readonly string[]): UseQueryResult<Device>[] {
  const getQueryOptions = useDeviceQueryOptions();
  return useQueries({ queries: deviceIds.map(getQueryOptions) });
}

export async function fetchDevices({ api, liveConnection }: Services): Promise<DeviceSummary[]> {
  const { items } = await unwrapResponse(api.GET("/api/v1/devices"));
  return liveConnection.deviceStates.mergeDevices(items);
}

async function fetchDevice({ api, liveConnection }: Services, deviceId: string): Promise<Device> {
  const device = await unwrapResponse(api.GET("/api/v1/devices/{id}", { params: { path: { id: deviceId } } }));
  return liveConnection.deviceStates.mergeDevice(device);
}

function useDeviceQueryOptions(): (deviceId: string) => UseQueryOptions<Device> {
  const services = useServices();
  const applyLocalTexts = useApplyLocalTexts();
  const select = useCallback(
    (device: Device) => (device.isShared ? { ...device, channels: device.channels.map(applyLocalTexts) } : device),
    [applyLocalTexts],
  );
  return (deviceId) => ({
    queryKey: queryKeys.device(deviceId),
    queryFn: () => fetchDevice(services, deviceId),
    select,
  });
}
