import type { Channel, ChannelState, Credentials, Device, Schemas } from "../../src/protocol/api/types";

const TIMESTAMP = "2027-01-08T14:32:00Z";

export function buildChannel({
  state,
  ...overrides
}: Partial<Omit<Channel, "state">> & { state?: Partial<ChannelState> } = {}): Channel {
  const id = overrides.id ?? "channel-1";
  return {
    id,
    deviceId: "device-1",
    kind: "relay",
    index: 0,
    name: "Relay 1",
    onText: "On",
    offText: "Off",
    unit: "",
    scaleMin: 0,
    scaleMax: 100,
    linkedCtIndex: null,
    ctThreshold: 0.1,
    confirmBeforeSwitching: false,
    irCodes: [],
    ...overrides,
    state: {
      channelId: id,
      value: 0,
      on: false,
      rawValue: null,
      linkedCurrent: null,
      inAlarm: false,
      updatedAt: TIMESTAMP,
      ...state,
    },
  };
}

export function buildDeviceStatus(
  overrides: Partial<Schemas["DeviceStatusResponse"]> = {},
): Schemas["DeviceStatusResponse"] {
  return {
    revision: 1,
    online: true,
    lastSeen: TIMESTAMP,
    lastOperatorId: null,
    lastOperatorName: null,
    lastOperatedAt: null,
    temperature: 4,
    temperatureInAlarm: false,
    humidity: 80,
    humidityInAlarm: false,
    activeAlarmCount: 0,
    ...overrides,
  };
}

export function buildDevice(overrides: Partial<Device> = {}): Device {
  return {
    ...buildDeviceStatus(),
    id: "device-1",
    serial: "A4CF12B03E7D",
    name: "Cold room 2",
    ownerId: "user-1",
    isShared: false,
    connType: "ap",
    firmware: "1.0.0",
    role: "owner",
    wifiConfig: { ssid: null, pending: false, pendingCommandId: null, appliedAt: null },
    channels: [buildChannel()],
    ...overrides,
  };
}

export function buildCredentials(userId = "user-1"): Credentials {
  return {
    token: `token-of-${userId}`,
    user: {
      id: userId,
      email: `${userId}@example.com`,
      displayName: "Site manager",
      guestLabel: "Guest 4F2A",
      isGuest: false,
      hasPassword: true,
      emailVerified: true,
      alarmEmailsEnabled: true,
      createdAt: TIMESTAMP,
    },
  };
}
