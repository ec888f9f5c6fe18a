import type { Alarm } from "../../protocol/api/types";
import { appendUnit, formatNumber } from "../format/numbers";

type AlarmTerms = Pick<Alarm, "kind" | "channel" | "condition" | "threshold" | "unit">;

/** "Room temp above 8 °C", "Door is Open" or "Device offline". */
export function formatAlarmTitle({ kind, channel, condition, threshold, unit }: AlarmTerms): string {
  if (kind === "deviceOffline") return "Device offline";
  const { name = "Deleted channel", onText = "On", offText = "Off" } = channel ?? {};
  if (kind === "sensorFault") return `${name} has no reading`;
  if (threshold === null) return `${name} is ${condition === "on" ? onText : offText}`;
  return `${name} ${condition} ${appendUnit(formatNumber(threshold), unit)}`;
}
