import type { DeviceSummary } from "../../protocol/api/types";
import { formatDateTime, type Timestamp } from "./times";

export const CONNECTION_TYPE_LABELS: Record<DeviceSummary["connType"], string> = { ap: "Wi-Fi", modem: "Mobile modem" };

/** "Online · Wi-Fi", "Offline · last seen 14:09" or "Never connected". */
export function formatDeviceStatus({ online, connType, lastSeen }: DeviceSummary, now: Timestamp): string {
  if (online) return `Online · ${CONNECTION_TYPE_LABELS[connType]}`;
  return lastSeen === null ? "Never connected" : `Offline · last seen ${formatDateTime(lastSeen, now)}`;
}

export function formatLastUpdated(updatedAt: Timestamp, now: Timestamp): string {
  return `Last updated ${formatDateTime(updatedAt, now)}`;
}
