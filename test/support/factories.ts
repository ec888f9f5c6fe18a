import type {
  Alarm,
  AlarmRule,
  Channel,
  ChannelState,
  Command,
  Credentials,
  Device,
  HistoryEntry,
  Schemas,
} from "../../src/protocol/api/types";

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

export function buildCooler(slots: Schemas["IrSlot"][], overrides: Parameters<typeof buildChannel>[0] = {}) {
  const irCodes = slots.map((slot) => ({ slot, learnedAt: TIMESTAMP }));
  return buildChannel({ kind: "ir", name: "Cooler", onText: "Cooling", irCodes, ...overrides });
}

export function buildCommand(overrides: Partial<Command> = {}): Command {
  return {
    id: "command-1",
    deviceId: "device-1",
    channelId: "channel-1",
    userId: "user-1",
    type: "set",
    value: 1,
    connType: null,
    ssid: null,
    status: "pending",
    skipReason: null,
    error: null,
    payload: null,
    createdAt: "2020-01-08T14:32:00Z",
    expiresAt: "2020-01-08T14:32:10Z",
    doneAt: null,
    ...overrides,
  };
}

export const ROOM_TEMP = buildChannel({
  id: "temp",
  kind: "temp",
  name: "Room temp",
  unit: "°C",
  state: { value: 9.2 },
});
export const DOOR = buildChannel({ id: "door", kind: "voltIn", name: "Door", onText: "Open", offText: "Closed" });

export const CLEARED = { clearedAt: "2027-01-08T14:27:00+01:00", clearReason: "normal" } as const;
export const ACKNOWLEDGED = { ackAt: "2027-01-08T14:25:00+01:00", ackBy: "user-2", ackByName: "Night shift" };

const TERMS = { deviceId: "device-1", condition: "above", threshold: 8, holdSec: 60 } as const;

export function buildAlarmRule(overrides: Partial<AlarmRule> = {}): AlarmRule {
  return {
    ...TERMS,
    id: "rule-1",
    channelId: ROOM_TEMP.id,
    deadband: 0,
    repeatMin: 15,
    enabled: true,
    shelvedUntil: null,
    ...overrides,
  };
}

export function buildAlarm(overrides: Partial<Alarm> = {}): Alarm {
  return {
    ...TERMS,
    id: "alarm-1",
    kind: "rule",
    ruleId: "rule-1",
    deviceName: "Cold room 2",
    channel: ROOM_TEMP,
    unit: "°C",
    startedAt: "2027-01-08T14:20:00+01:00",
    peakValue: 9.6,
    clearedAt: null,
    clearReason: null,
    clearedByName: null,
    ackAt: null,
    ackBy: null,
    ackByName: null,
    note: null,
    ...overrides,
  };
}

export function buildHistoryEntry(overrides: Partial<HistoryEntry> = {}): HistoryEntry {
  return {
    id: 1,
    createdAt: "2027-01-08T14:05:00+01:00",
    type: "deviceAdded",
    userId: null,
    userName: null,
    targetUserName: null,
    channel: null,
    command: null,
    details: {},
    ...overrides,
  };
}

export function buildReading(startedAt: string, overrides: Partial<Schemas["ReadingResponse"]> = {}) {
  return { startedAt, minimum: 2, average: 4, maximum: 6, unit: "°C", ...overrides };
}

/** The newest reading serves as the summary. */
export function buildReadingList(items: Schemas["ReadingResponse"][]): Schemas["ReadingListResponse"] {
  return { items, summary: items.at(-1) ?? null, intervalSec: 1800, nextCursor: null };
}

export function buildExportJob(overrides: Partial<Schemas["ExportResponse"]> = {}): Schemas["ExportResponse"] {
  return {
    id: "export-1",
    deviceId: "device-1",
    kind: "readings",
    status: "pending",
    progress: 0,
    rowCount: 0,
    fileName: "Cold room 2 readings.csv",
    downloadUrl: null,
    expiresAt: "2027-01-09T14:32:00Z",
    ...overrides,
  };
}
