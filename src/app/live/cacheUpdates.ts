import type { QueryClient, QueryKey } from "@tanstack/react-query";

import type { Device, DeviceSummary, LiveEvents } from "../../protocol/api/types";
import { queryKeys } from "../query/queryKeys";
import { queueRefresh } from "../query/queueRefresh";
import { refreshQueries } from "../query/refreshQueries";
import { applyDeviceState, applyDeviceStatus, type DeviceStateEvent } from "./applyDeviceState";

type InvalidateEvent = LiveEvents["invalidate"];

const ALL_QUERIES: QueryKey = [];

export function cacheDeviceState(queryClient: QueryClient, event: DeviceStateEvent): void {
  updateQueryData<Device>(queryClient, queryKeys.device(event.deviceId), (device) => applyDeviceState(device, event));
  updateQueryData<DeviceSummary[]>(queryClient, queryKeys.devices, (devices) =>
    devices.map((device) => applyDeviceStatus(device, event)),
  );
}

export function refreshResource(queryClient: QueryClient, { resource, deviceId }: InvalidateEvent): void {
  // Each new peak value is an event, so a failure of a whole site sends several per second.
  const refresh = resource === "alarms" ? queueRefresh : refreshQueries;
  for (const queryKey of getResourceKeys(resource, deviceId ?? "")) void refresh(queryClient, queryKey);
}

function getResourceKeys(resource: InvalidateEvent["resource"], deviceId: string): QueryKey[] {
  const keysByResource: Record<typeof resource, QueryKey[]> = {
    all: [ALL_QUERIES],
    account: [queryKeys.currentUser],
    favorites: [queryKeys.favorites],
    invitations: [queryKeys.receivedInvitations],
    // History rows and alarms embed the names of their device and channel.
    device: [queryKeys.devices, queryKeys.device(deviceId), queryKeys.history(deviceId), queryKeys.alarms],
    alarms: [queryKeys.alarms],
    alarmRules: [queryKeys.alarmRules(deviceId)],
    history: [queryKeys.history(deviceId)],
    members: [queryKeys.members(deviceId), queryKeys.deviceInvitations(deviceId), queryKeys.ownedDevices],
  };
  // A newer server can name a resource that this version does not know.
  return keysByResource[resource] ?? [];
}

function updateQueryData<Data>(queryClient: QueryClient, queryKey: QueryKey, update: (data: Data) => Data): void {
  const state = queryClient.getQueryState<Data>(queryKey);
  if (state?.data === undefined) return;
  queryClient.setQueryData(queryKey, update(state.data));
  // setQueryData clears the flag, but an event holds no settings, so the query is still due for a refetch.
  if (state.isInvalidated) void queryClient.invalidateQueries({ queryKey, refetchType: "none" });
}
