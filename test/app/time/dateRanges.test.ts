import { convertToTimeRange, formatDateRange } from "../../../src/app/time/dateRanges";

// Jest runs in the time zone Europe/Berlin.
describe("convertToTimeRange", () => {
  it.each([
    [24, "2027-01-08", "2027-01-07T23:00:00.000Z", "2027-01-08T23:00:00.000Z"],
    [23, "2026-03-29", "2026-03-28T23:00:00.000Z", "2026-03-29T22:00:00.000Z"],
    [25, "2026-10-25", "2026-10-24T22:00:00.000Z", "2026-10-25T23:00:00.000Z"],
  ])("covers the %d-hour day %s from midnight to midnight", (_hourCount, date, from, to) => {
    expect(convertToTimeRange({ startDate: date, endDate: date })).toEqual({ from, to });
  });

  it("includes the whole last day of a longer range", () => {
    expect(convertToTimeRange({ startDate: "2026-10-01", endDate: "2026-10-31" }).to).toBe("2026-10-31T23:00:00.000Z");
  });
});

describe("formatDateRange", () => {
  it.each([
    ["2027-01-08", "2027-01-08", "Today"],
    ["2026-12-30", "2027-01-02", "30 Dec 2026 – 2 Jan"],
  ])("formats %s to %s as %p", (startDate, endDate, expected) => {
    expect(formatDateRange({ startDate, endDate }, "2027-01-08T14:32:00")).toBe(expected);
  });
});
