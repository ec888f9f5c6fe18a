import { replaceEqualDeep } from "@tanstack/react-query";

import type { Channel, ChannelState, Device, DeviceSummary, LiveEvents } from "../../protocol/api/types";

export type DeviceStateEvent = LiveEvents["deviceState"];

/** Returns `device` itself if the event is missing, older, or for another device. */
export function applyDeviceStatus(device: DeviceSummary, event: DeviceStateEvent | undefined): DeviceSummary {
  return event && isApplicable(event, device) ? { ...device, ...event.status } : device;
}

/** Like `applyDeviceStatus`, with the channels. An unchanged channel keeps its identity. */
export function applyDeviceState(device: Device, event: DeviceStateEvent | undefined): Device {
  if (!event || !isApplicable(event, device)) return device;
  const states = new Map(event.channelStates.map((state) => [state.channelId, state]));
  const channels = device.channels.map((channel) => applyChannelState(channel, states.get(channel.id)));
  return { ...device, ...event.status, channels };
}

function isApplicable(event: DeviceStateEvent, device: DeviceSummary): boolean {
  return event.deviceId === device.id && event.status.revision >= device.revision;
}

function applyChannelState(channel: Channel, state: ChannelState | undefined): Channel {
  if (!state) return channel;
  // Every report changes updatedAt, which alone is no reason to render a channel again.
  const isUnchanged =
    replaceEqualDeep(channel.state, { ...state, updatedAt: channel.state.updatedAt }) === channel.state;
  return isUnchanged ? channel : { ...channel, state };
}
