import dayjs from "dayjs";

import type { ChannelSummary } from "../../protocol/api/types";
import { appendUnit, formatCount, formatFixedNumber, formatNumber } from "../format/numbers";
import { getRecordedDecimalCount } from "../format/recordedValues";
import { formatDate, formatDateTime, formatTime } from "../format/times";
import type { ReadingStatistics, Trend } from "./buildTrend";
import type { Threshold } from "./thresholds";
import { DAY_MS, HOUR_MS, isCurrentWindow, type TimeSpan, TREND_RANGES, type TrendWindow } from "./trendWindows";

const MAX_NAMED_GAP_COUNT = 3;

/** Returns the numbers without their unit, all with the same decimals. */
export function formatStatistics(
  channel: ChannelSummary,
  { minimum, average, maximum, unit }: ReadingStatistics,
): Record<"low" | "average" | "high", string> {
  const usualCount = getRecordedDecimalCount(channel, Math.max(-minimum, maximum), unit);
  // An extreme keeps the extra digit that a sensor reported. The extra digits of a scaled ADC value are noise.
  const hasExtraDigit =
    channel.kind !== "adc" && [minimum, maximum].some((value) => !value.toFixed(usualCount + 1).endsWith("0"));
  const formatValue = (value: number): string => formatFixedNumber(value, hasExtraDigit ? usualCount + 1 : usualCount);
  return { low: formatValue(minimum), average: formatValue(average), high: formatValue(maximum) };
}

/** "low 1.8 °C, average 4.1 °C, high 9.6 °C", or "no data". */
export function describeStatistics(channel: ChannelSummary, statistics: ReadingStatistics | null): string {
  if (!statistics) return "no data";
  return Object.entries(formatStatistics(channel, statistics))
    .map(([name, text]) => `${name} ${appendUnit(text, statistics.unit)}`)
    .join(", ");
}

/** "14:00 – 14:30", "6 Jan, 22:30 – 7 Jan, 01:00", or "4 Jan – 10 Jan" from a week on. */
export function formatTimeSpan({ startTime, endTime }: TimeSpan, now: number, separator = "–"): string {
  if (endTime - startTime >= 7 * DAY_MS) {
    // Across a clock change, fixed intervals miss midnight by an hour, which does not count as a day.
    const [firstDay, lastDay] = [startTime + HOUR_MS, endTime - HOUR_MS - 1];
    const isWithinOneYear = dayjs(firstDay).isSame(lastDay, "year");
    return `${formatDate(firstDay, isWithinOneYear ? lastDay : now)} ${separator} ${formatDate(lastDay, now)}`;
  }
  const isWithinOneDay = dayjs(endTime - 1).isSame(startTime, "day") && endTime - startTime < DAY_MS;
  const endText = isWithinOneDay ? formatTime(endTime) : `${formatDate(endTime, now)}, ${formatTime(endTime)}`;
  return `${formatDateTime(startTime, now)} ${separator} ${endText}`;
}

export function formatWindow(window: TrendWindow, now: number): string {
  return isCurrentWindow(window, now) ? `Last ${TREND_RANGES[window.rangeId].name}` : formatTimeSpan(window, now);
}

/** "No data from 22:30 to 00:00." Of many gaps, it names the newest. */
export function describeGaps({ gaps, window }: Trend, now: number): string | undefined {
  if (gaps.length === 0) return undefined;
  const gapTexts = gaps.slice(-MAX_NAMED_GAP_COUNT).map((gap) => {
    const isOngoing = gap.endTime === window.endTime && isCurrentWindow(window, now);
    return isOngoing ? `since ${formatDateTime(gap.startTime, now)}` : `from ${formatTimeSpan(gap, now, "to")}`;
  });
  const unnamedCount = gaps.length - gapTexts.length;
  if (unnamedCount > 0) gapTexts.push(`and in ${formatCount(unnamedCount, "earlier gap")}`);
  return `No data ${gapTexts.join("; ")}.`;
}

export function describeOtherUnits({ otherUnits }: Trend): string | undefined {
  if (otherUnits.length === 0) return undefined;
  const unitsText = otherUnits.map((unit) => (unit ? `in ${unit}` : "without a unit")).join(" or ");
  return `The unit was changed. Readings ${unitsText} are left out of the bars and the figures above.`;
}

/** "Alarm limits: above 8 °C, below 0 °C." */
export function describeThresholds(thresholds: readonly Threshold[], unit: string): string | undefined {
  if (thresholds.length === 0) return undefined;
  const texts = thresholds.map(({ condition, value }) => `${condition} ${appendUnit(formatNumber(value), unit)}`);
  return `${thresholds.length === 1 ? "Alarm limit" : "Alarm limits"}: ${texts.join(", ")}.`;
}
