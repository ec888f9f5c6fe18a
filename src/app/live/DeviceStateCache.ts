import type { QueryClient, QueryKey } from "@tanstack/react-query";

import type { Device, DeviceSummary } from "../../protocol/api/types";
import { queryKeys } from "../query/queryKeys";
import type { Store } from "../services/Store";
import { applyDeviceState, applyDeviceStatus, type DeviceStateEvent } from "./applyDeviceState";
import { type Connection, isFresh } from "./Connection";

// An account with hundreds of devices gets tens of events per second, and each update renders the list.
export const LIST_UPDATE_DELAY_MS = 250;

/** Keeps the newest event of each device, and writes it into the query cache. */
export class DeviceStateCache {
  private readonly latestEvents = new Map<string, DeviceStateEvent>();
  private listUpdateTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly queryClient: QueryClient,
    private readonly connection: Store<Connection>,
  ) {}

  addEvent(event: DeviceStateEvent): void {
    const latestEvent = this.latestEvents.get(event.deviceId);
    if (latestEvent && latestEvent.status.revision > event.status.revision) return;
    this.latestEvents.set(event.deviceId, event);
    this.updateQuery(queryKeys.device(event.deviceId), this.mergeDevice);
    this.listUpdateTimer ??= setTimeout(() => {
      this.listUpdateTimer = undefined;
      this.updateQuery(queryKeys.devices, this.mergeDevices);
    }, LIST_UPDATE_DELAY_MS);
  }

  /** An event can overtake a response, so every device response passes through this or `mergeDevices`. */
  readonly mergeDevice = (device: Device): Device => applyDeviceState(device, this.latestEvents.get(device.id));

  readonly mergeDevices = (devices: DeviceSummary[]): DeviceSummary[] =>
    devices.map((device) => applyDeviceStatus(device, this.latestEvents.get(device.id)));

  clear(): void {
    this.latestEvents.clear();
    clearTimeout(this.listUpdateTimer);
    this.listUpdateTimer = undefined;
  }

  private updateQuery<Data>(queryKey: QueryKey, update: (data: Data) => Data): void {
    const state = this.queryClient.getQueryState<Data>(queryKey);
    // An event holds neither settings nor other devices, so only a response can make a query fresh.
    if (state?.data === undefined || !isFresh(this.connection.get(), state)) return;
    this.queryClient.setQueryData(queryKey, update(state.data));
    // setQueryData clears the flag, but the query is still due for a refetch.
    if (state.isInvalidated) void this.queryClient.invalidateQueries({ queryKey, refetchType: "none" });
  }
}
