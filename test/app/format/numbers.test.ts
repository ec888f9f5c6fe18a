import { formatCount, formatFixedNumber, formatNumber } from "../../../src/app/format/numbers";

describe("formatFixedNumber", () => {
  it("writes a negative value with a true minus sign", () => {
    expect(formatFixedNumber(-18, 1)).toBe("\u221218.0");
  });

  it("drops the sign of a value that rounds to zero", () => {
    expect(formatFixedNumber(-0.04, 1)).toBe("0.0");
  });
});

describe("formatNumber", () => {
  it.each([
    [8, "8"],
    [100, "100"],
    [0, "0"],
    [-18.5, "\u221218.5"],
    [0.1 + 0.2, "0.3"],
  ])("formats %p as %p", (value, expected) => {
    expect(formatNumber(value)).toBe(expected);
  });
});

describe("formatCount", () => {
  it.each([
    [0, "0 alarms"],
    [1, "1 alarm"],
    [2, "2 alarms"],
  ])("formats %p as %p", (count, expected) => {
    expect(formatCount(count, "alarm")).toBe(expected);
  });
});
