import {
  formatDateTime,
  formatDay,
  formatDuration,
  formatElapsedTime,
  formatRelativeTime,
} from "../../../src/app/format/times";

// With no offset, these are local times in any time zone.
const NOW = "2027-01-08T14:32:00";

describe("formatDateTime", () => {
  it.each([
    ["2027-01-08T00:05:00", "00:05"],
    ["2027-01-07T23:59:00", "7 Jan, 23:59"],
    ["2026-12-31T05:40:00", "31 Dec 2026, 05:40"],
  ])("formats %s as %p", (timestamp, expected) => {
    expect(formatDateTime(timestamp, NOW)).toBe(expected);
  });
});

describe("formatDay", () => {
  it.each([
    ["2027-01-08T00:00:00", "Today"],
    ["2027-01-07T00:00:00", "Yesterday"],
    ["2027-01-06T23:59:59", "Wed 6 Jan"],
  ])("formats %s as %p", (timestamp, expected) => {
    expect(formatDay(timestamp, NOW)).toBe(expected);
  });
});

describe("formatRelativeTime", () => {
  it.each([
    ["2027-01-08T14:31:01", "just now"],
    ["2027-01-08T14:31:00", "1 min ago"],
    ["2027-01-08T13:32:00", "13:32"],
  ])("formats %s as %p", (timestamp, expected) => {
    expect(formatRelativeTime(timestamp, NOW)).toBe(expected);
  });

  it("treats a time ahead of the phone's clock as now", () => {
    expect(formatRelativeTime("2027-01-08T14:35:00", NOW)).toBe("just now");
  });
});

describe("formatDuration", () => {
  it.each([
    [-5, "0 s"],
    [45, "45 s"],
    [90, "1 min 30 s"],
    [3605, "1 h"],
    [7500, "2 h 5 min"],
    [93_600, "1 d 2 h"],
  ])("formats %p seconds as %p", (seconds, expected) => {
    expect(formatDuration(seconds)).toBe(expected);
  });
});

describe("formatElapsedTime", () => {
  it("drops the seconds from one minute on", () => {
    expect(formatElapsedTime("2027-01-08T14:19:20", NOW)).toBe("12 min");
  });
});
