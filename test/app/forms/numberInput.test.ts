import { parseNumberInput, validateNumber } from "../../../src/app/forms/numberInput";

describe("parseNumberInput", () => {
  it.each([
    ["-18", -18],
    ["7,5", 7.5],
    ["-18,5", -18.5],
    ["\u221218.5", -18.5],
    [" +4 ", 4],
    [",5", 0.5],
    ["8.", 8],
  ])("parses %p as %p", (text, expected) => {
    expect(parseNumberInput(text)).toBe(expected);
  });

  it.each(["", " ", "-", ",", "1,2,3", "1,000.5", "1e3", "0x10", "8 °C", "Infinity"])("rejects %p", (text) => {
    expect(parseNumberInput(text)).toBeNull();
  });
});

describe("validateNumber", () => {
  it.each(["0", "3600"])("accepts the limit %p", (text) => {
    expect(validateNumber(text, { min: 0, max: 3600 })).toBeUndefined();
  });

  it.each(["-1", "3601"])("names the range for %p", (text) => {
    expect(validateNumber(text, { min: 0, max: 3600 })).toBe("Enter a number from 0 to 3600.");
  });

  it("rejects a fraction where an integer is required", () => {
    expect(validateNumber("1,5", { isInteger: true })).toBe("Enter a whole number.");
  });

  it.each([
    ["1,500", "“1,500” has two meanings. Enter 1500 or 1,5."],
    ["4,095", "“4,095” has two meanings. Enter 4095 or 4,0950."],
    [" -10,000 ", "“-10,000” has two meanings. Enter −10000 or −10."],
  ])("does not read the possible thousands separator in %p as a decimal comma", (text, expected) => {
    expect(validateNumber(text)).toBe(expected);
  });

  it.each(["0,500", "1,50", "4,0950", "1000,500"])("accepts the decimal comma in %p", (text) => {
    expect(validateNumber(text)).toBeUndefined();
  });

  it("rejects empty text", () => {
    expect(validateNumber("")).toBe("Enter a number.");
  });
});
