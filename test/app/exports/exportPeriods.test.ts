import { resolveDateRange } from "../../../src/app/exports/exportPeriods";

it.each([
  ["last7Days", "2028-03-25", "2028-03-31"],
  ["last30Days", "2028-03-02", "2028-03-31"],
  ["lastMonth", "2028-02-01", "2028-02-29"],
  ["thisYear", "2028-01-01", "2028-03-31"],
  ["lastYear", "2027-01-01", "2027-12-31"],
] as const)("resolves %s on 31 March 2028 to the days from %s to %s", (preset, startDate, endDate) => {
  expect(resolveDateRange(preset, Date.parse("2028-03-31T00:30:00"))).toEqual({ startDate, endDate });
});
