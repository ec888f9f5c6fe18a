import type { AlarmRule } from "../../protocol/api/types";
import type { ValueRange } from "./valueAxis";

export interface Threshold {
  readonly condition: AlarmRule["condition"];
  readonly value: number;
}

/** Returns the distinct thresholds of the enabled `rules`, highest first. */
export function listThresholds(rules: readonly AlarmRule[]): Threshold[] {
  const thresholds = new Map<string, Threshold>();
  for (const { condition, threshold, enabled } of rules) {
    if (enabled && threshold !== null) thresholds.set(`${condition} ${threshold}`, { condition, value: threshold });
  }
  return [...thresholds.values()].sort((first, second) => second.value - first.value);
}

export function exceedsThreshold({ minimum, maximum }: ValueRange, thresholds: readonly Threshold[]): boolean {
  return thresholds.some(({ condition, value }) => (condition === "above" ? maximum > value : minimum < value));
}
