import type { Alarm, AlarmRule } from "../../src/protocol/api/types";
import { buildChannel } from "./factories";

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
