import dayjs from "dayjs";

const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
const READING_INTERVAL_MS = 5 * MINUTE_MS;
const RETENTION_PERIOD_MS = 3 * 366 * DAY_MS;
// The first Monday after the epoch, so that weekly intervals start on Mondays.
const INTERVAL_ORIGIN_MS = 4 * DAY_MS;

export const TREND_RANGES = {
  "6h": { label: "6 h", name: "6 hours", durationMs: 6 * HOUR_MS, intervalMs: READING_INTERVAL_MS },
  "24h": { label: "24 h", name: "24 hours", durationMs: DAY_MS, intervalMs: 30 * MINUTE_MS },
  "7d": { label: "7 d", name: "7 days", durationMs: 7 * DAY_MS, intervalMs: 3 * HOUR_MS },
  "30d": { label: "30 d", name: "30 days", durationMs: 30 * DAY_MS, intervalMs: 12 * HOUR_MS },
  "1y": { label: "1 y", name: "12 months", durationMs: 365 * DAY_MS, intervalMs: 7 * DAY_MS },
} as const;

export type TrendRangeId = keyof typeof TREND_RANGES;

/** Milliseconds since the epoch. Includes `startTime` and excludes `endTime`. */
export interface TimeSpan {
  readonly startTime: number;
  readonly endTime: number;
}

export interface TrendPeriod {
  readonly rangeId: TrendRangeId;
  /** Without it, the period follows the current time. */
  readonly centerTime?: number;
}

/** The whole intervals that cover a period. */
export interface TrendWindow extends TimeSpan {
  readonly rangeId: TrendRangeId;
  readonly intervalMs: number;
  /** The exact end of the period, which lies in the last interval. */
  readonly anchorTime: number;
}

export function getTrendWindow({ rangeId, centerTime = Infinity }: TrendPeriod, now: number): TrendWindow {
  const { durationMs, intervalMs } = TREND_RANGES[rangeId];
  const anchorTime = Math.min(now, centerTime + durationMs / 2);
  const localOrigin = INTERVAL_ORIGIN_MS - dayjs(anchorTime).utcOffset() * MINUTE_MS;
  const floorTime = (time: number): number => time - ((time - localOrigin) % intervalMs);
  const startTime = floorTime(anchorTime - durationMs);
  return { rangeId, intervalMs, anchorTime, startTime, endTime: floorTime(anchorTime) + intervalMs };
}

export function isCurrentWindow({ anchorTime }: TrendWindow, now: number): boolean {
  return now - anchorTime < READING_INTERVAL_MS;
}

export function isOldestWindow({ startTime }: TrendWindow, now: number): boolean {
  return startTime <= now - RETENTION_PERIOD_MS;
}

/** Returns the adjacent period. One that reaches `now` follows the current time again. */
export function shiftPeriod(period: TrendPeriod, direction: -1 | 1, now: number): TrendPeriod {
  const { rangeId } = period;
  const { durationMs } = TREND_RANGES[rangeId];
  const centerTime = getTrendWindow(period, now).anchorTime - durationMs / 2 + direction * durationMs;
  return isCurrentWindow(getTrendWindow({ rangeId, centerTime }, now), now) ? { rangeId } : { rangeId, centerTime };
}
