import type { Schemas } from "../../protocol/api/types";
import type { TimeSpan, TrendWindow } from "./trendWindows";

export type ReadingStatistics = Schemas["ReadingStatisticsResponse"];

export interface TrendInterval extends TimeSpan {
  /** Null in a gap. The unit can differ from the summary's, after the channel was rescaled. */
  readonly statistics: ReadingStatistics | null;
}

export interface Trend {
  readonly window: TrendWindow;
  /** Every interval of the window, oldest first. */
  readonly intervals: readonly TrendInterval[];
  /** Covers the readings in the newest unit, which is the unit of the chart. Null without readings. */
  readonly summary: ReadingStatistics | null;
  readonly gaps: readonly TimeSpan[];
  /** The units of the readings that the summary leaves out. */
  readonly otherUnits: readonly string[];
}

export function buildTrend(window: TrendWindow, { items, summary }: Schemas["ReadingListResponse"]): Trend {
  const intervalCount = (window.endTime - window.startTime) / window.intervalMs;
  const otherUnitItems = items.filter(({ unit }) => unit !== summary?.unit);
  // Of two items in one interval, the map keeps the later one, which has the chart's unit.
  const orderedItems = [...otherUnitItems, ...items.filter(({ unit }) => unit === summary?.unit)];
  const itemsByStartTime = new Map(orderedItems.map((item) => [Date.parse(item.startedAt), item]));
  const intervals = Array.from({ length: intervalCount }, (_, index) => {
    const startTime = window.startTime + index * window.intervalMs;
    return { startTime, endTime: startTime + window.intervalMs, statistics: itemsByStartTime.get(startTime) ?? null };
  });
  // The last interval alone is no gap, because it may have only just begun.
  const gaps = findGaps(intervals).filter(({ startTime }) => startTime < window.endTime - window.intervalMs);
  return { window, intervals, summary, gaps, otherUnits: [...new Set(otherUnitItems.map(({ unit }) => unit))] };
}

export function findInterval({ intervals }: Trend, time: number | undefined): TrendInterval | undefined {
  if (time === undefined) return undefined;
  return intervals.find(({ startTime, endTime }) => startTime <= time && time < endTime);
}

function findGaps(intervals: readonly TrendInterval[]): TimeSpan[] {
  const gaps: { startTime: number; endTime: number }[] = [];
  for (const { startTime, endTime } of intervals.filter(({ statistics }) => !statistics)) {
    const previousGap = gaps.at(-1);
    if (previousGap?.endTime === startTime) previousGap.endTime = endTime;
    else gaps.push({ startTime, endTime });
  }
  return gaps;
}
