import type { DeviceSummary } from "../../protocol/api/types";
import { formatChannelNumber, NO_READING_TEXT } from "../format/channelValues";
import { formatDeviceStatus } from "../format/deviceStatus";
import { appendUnit } from "../format/numbers";
import { formatDateTime, formatRelativeTime, type Timestamp } from "../format/times";

export interface DeviceMeasurement {
  readonly label: string;
  /** Null if the sensor is unreadable. */
  readonly numberText: string | null;
  readonly unit: string;
  readonly inAlarm: boolean;
}

/** "Online · seen just now". Cached state never claims that the device is online. */
export function formatCardStatus(device: DeviceSummary, isFresh: boolean, now: Timestamp): string {
  if (!device.online || device.lastSeen === null) return formatDeviceStatus(device, now);
  if (!isFresh) return `Last seen ${formatDateTime(device.lastSeen, now)}`;
  return `Online · seen ${formatRelativeTime(device.lastSeen, now)}`;
}

/** "Online · 22.1 °C · 45 %RH". */
export function formatTestDeviceStatus(device: DeviceSummary, isFresh: boolean, now: Timestamp): string {
  if (!device.online || !isFresh) return formatCardStatus(device, isFresh, now);
  return ["Online", ...getDeviceMeasurements(device).map(formatMeasurement)].join(" · ");
}

export function getDeviceMeasurements(device: DeviceSummary): DeviceMeasurement[] {
  const { temperature, humidity } = device;
  return [
    {
      label: "Temperature",
      numberText: temperature === null ? null : formatChannelNumber({ kind: "temp" }, temperature),
      unit: "°C",
      inAlarm: device.temperatureInAlarm,
    },
    {
      label: "Humidity",
      numberText: humidity === null ? null : formatChannelNumber({ kind: "hum" }, humidity),
      unit: "%RH",
      inAlarm: device.humidityInAlarm,
    },
  ];
}

export function formatMeasurement({ numberText, unit }: DeviceMeasurement): string {
  return numberText === null ? NO_READING_TEXT : appendUnit(numberText, unit);
}
