import dayjs from "dayjs";

import { buildTimeTicks } from "../../../src/app/trends/timeAxis";
import { getTrendWindow, shiftPeriod, type TrendPeriod } from "../../../src/app/trends/trendWindows";

const NOW = Date.parse("2027-01-08T14:32:00");

function getBounds(period: TrendPeriod) {
  const { startTime, endTime } = getTrendWindow(period, NOW);
  return [startTime, endTime].map((time) => dayjs(time).format("YYYY-MM-DD HH:mm"));
}

it.each([
  ["6h", "2027-01-08 08:30", "2027-01-08 14:35"],
  ["24h", "2027-01-07 14:30", "2027-01-08 15:00"],
  ["7d", "2027-01-01 12:00", "2027-01-08 15:00"],
  ["30d", "2026-12-09 12:00", "2027-01-09 00:00"],
  ["1y", "2026-01-05 00:00", "2027-01-11 00:00"],
] as const)("covers all of the last %s with intervals at round local times", (rangeId, start, end) => {
  expect(getBounds({ rangeId })).toEqual([start, end]);
});

it("centers a window on a time months ago", () => {
  const centerTime = Date.parse("2026-07-14T03:10:00");

  expect(getBounds({ rangeId: "24h", centerTime })).toEqual(["2026-07-13 15:00", "2026-07-14 15:30"]);
});

it("does not extend a window into the future to center a recent time", () => {
  expect(getBounds({ rangeId: "24h", centerTime: NOW - 60_000 })).toEqual(getBounds({ rangeId: "24h" }));
});

it("steps back without skipping an interval", () => {
  expect(getBounds(shiftPeriod({ rangeId: "24h" }, -1, NOW))).toEqual(["2027-01-06 14:30", "2027-01-07 15:00"]);
});

it("follows the current time again after a step back and a step forward", () => {
  expect(shiftPeriod(shiftPeriod({ rangeId: "7d" }, -1, NOW), 1, NOW + 60_000)).toEqual({ rangeId: "7d" });
});

it.each([
  ["6h", ["09:00", "11:00", "13:00"]],
  ["24h", ["18:00", "00:00", "06:00", "12:00"]],
  ["7d", ["Sat 2", "Mon 4", "Wed 6", "Fri 8"]],
  ["30d", ["14 Dec", "21 Dec", "28 Dec", "4 Jan"]],
  ["1y", ["Mar", "May", "Jul", "Sep", "Nov", "Jan"]],
] as const)("labels the time axis of %s with %j", (rangeId, expected) => {
  expect(buildTimeTicks(getTrendWindow({ rangeId }, NOW)).map(({ label }) => label)).toEqual(expected);
});
