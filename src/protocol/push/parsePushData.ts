import type { PushData } from "./PushGateway";

/** An unknown `type` counts as an alarm, so that a tap on it still opens Alarms. */
export function parsePushData(payload: Readonly<Record<string, unknown>> | null | undefined): PushData {
  // iOS passes null for a push with no data.
  const { type, deviceId, alarmId } = payload ?? {};
  return {
    type: type === "test" || type === "notice" ? type : "alarm",
    ...(typeof deviceId === "string" && { deviceId }),
    ...(typeof alarmId === "string" && { alarmId }),
  };
}
