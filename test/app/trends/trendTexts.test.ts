import { buildTrend } from "../../../src/app/trends/buildTrend";
import { describeGaps, formatStatistics, formatTimeSpan } from "../../../src/app/trends/trendTexts";
import { getTrendWindow } from "../../../src/app/trends/trendWindows";
import { buildChannel, buildReading, buildReadingList } from "../../support/factories";

const NOW = Date.parse("2027-01-08T14:32:00");

/** Builds 73 five-minute intervals from 08:30 on. */
function buildTrendWithout(missingIndexes: number[]) {
  const window = getTrendWindow({ rangeId: "6h" }, NOW);
  const items = Array.from({ length: 73 }, (_, index) => window.startTime + index * window.intervalMs)
    .filter((_, index) => !missingIndexes.includes(index))
    .map((time) => buildReading(new Date(time).toISOString()));
  return buildTrend(window, buildReadingList(items));
}

it.each([
  [[], undefined],
  [[72], undefined],
  [[6, 7], "No data from 09:00 to 09:10."],
  [[71, 72], "No data since 14:25."],
  [[0, 2, 4, 6], "No data from 08:40 to 08:45; from 08:50 to 08:55; from 09:00 to 09:05; and in 1 earlier gap."],
])("describes the missing intervals %j as %p", (missingIndexes, expected) => {
  expect(describeGaps(buildTrendWithout(missingIndexes), NOW)).toBe(expected);
});

it.each([
  ["2027-01-06T22:30", "2027-01-07T00:00", "6 Jan, 22:30 – 00:00"],
  ["2027-01-07T22:30", "2027-01-08T01:00", "7 Jan, 22:30 – 8 Jan, 01:00"],
  ["2027-01-04T00:00", "2027-01-11T00:00", "4 Jan – 10 Jan"],
  ["2026-07-06T01:00", "2026-07-13T01:00", "6 Jul – 12 Jul 2026"],
])("formats the span from %s to %s as %p", (start, end, expected) => {
  expect(formatTimeSpan({ startTime: Date.parse(start), endTime: Date.parse(end) }, NOW)).toBe(expected);
});

it.each([
  ["temp", 1.8, 9.6, "1.8 4.1 9.6"],
  ["temp", 2.084721, 108.510543, "2.08 4.13 108.51"],
  ["adc", 1.001221, 41.318681, "1 4 41"],
] as const)("formats %s statistics from %d to %d as %p", (kind, minimum, maximum, expected) => {
  const texts = formatStatistics(buildChannel({ kind }), { minimum, average: 4.127, maximum, unit: "" });

  expect(Object.values(texts).join(" ")).toBe(expected);
});
