export const MAX_DECIMAL_COUNT = 6;

const MINUS_SIGN = "\u2212";

/** Formats `value` with exactly `decimalCount` decimals: "−18.0". Zero never has a sign. */
export function formatFixedNumber(value: number, decimalCount: number): string {
  const digits = Math.abs(value).toFixed(decimalCount);
  return value < 0 && Number(digits) !== 0 ? `${MINUS_SIGN}${digits}` : digits;
}

/** Formats `value` without trailing zeros, as a user would type a limit: "8", "−18.5". */
export function formatNumber(value: number): string {
  const text = formatFixedNumber(value, MAX_DECIMAL_COUNT);
  return text.replace(/(\.\d*?)0+$/, "$1").replace(/\.$/, "");
}

export function appendUnit(text: string, unit: string): string {
  return unit === "" ? text : `${text} ${unit}`;
}

/** "1 alarm", "2 alarms". */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? "" : "s"}`;
}
