import type { ReadingStatistics, Trend } from "../../../app/trends/buildTrend";
import type { Threshold } from "../../../app/trends/thresholds";
import type { ChannelSummary } from "../../../protocol/api/types";

/** A trend that has readings, with what is needed to draw and describe it. */
export interface ChartData {
  readonly channel: ChannelSummary;
  readonly trend: Trend;
  readonly summary: ReadingStatistics;
  readonly thresholds: readonly Threshold[];
  readonly now: number;
}
