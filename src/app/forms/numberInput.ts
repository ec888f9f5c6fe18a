import { formatNumber } from "../format/numbers";

/** The server's limit for a threshold, a deadband or the end of a scale. */
export const MAX_MAGNITUDE = 1e9;

const DECIMAL_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)$/;
// The comma of "1,500" can separate thousands or decimals.
const AMBIGUOUS_COMMA_PATTERN = /^\D*[1-9]\d{0,2},\d{3}\s*$/;
// The true minus that the app displays, and the dashes that smart punctuation makes of a hyphen.
const LEADING_MINUS_PATTERN = /^[-\u2212\u2013\u2014]\s*/;

export interface NumberConstraints {
  readonly min?: number;
  readonly max?: number;
  readonly isInteger?: boolean;
}

/** Parses a typed number with a decimal point or comma. Returns null for anything else. */
export function parseNumberInput(text: string): number | null {
  const normalizedText = text.trim().replace(LEADING_MINUS_PATTERN, "-").replace(",", ".");
  if (!DECIMAL_PATTERN.test(normalizedText)) return null;
  const value = Number(normalizedText);
  return Number.isFinite(value) ? value : null;
}

/** Parses text that `validateNumber` has accepted. */
export function parseValidNumber(text: string): number {
  const value = parseNumberInput(text);
  if (value === null) throw new Error("text must pass validateNumber before parseValidNumber");
  return value;
}

/** Returns the initial text of a number field. */
export function formatNumberInput(value: number | null | undefined): string {
  return value === null || value === undefined ? "" : String(value);
}

/** Returns the message to show under the field, or undefined if `text` is valid. */
export function validateNumber(
  text: string,
  { min = -Infinity, max = Infinity, isInteger = false }: NumberConstraints = {},
): string | undefined {
  const value = parseNumberInput(text);
  if (value !== null && AMBIGUOUS_COMMA_PATTERN.test(text)) return formatAmbiguityMessage(text, value);
  if (isInteger && !Number.isInteger(value)) return "Enter a whole number.";
  if (value === null) return "Enter a number.";
  if (value >= min && value <= max) return undefined;
  if (max === Infinity) return `Enter ${formatNumber(min)} or more.`;
  if (min === -Infinity) return `Enter ${formatNumber(max)} or less.`;
  return `Enter a number from ${formatNumber(min)} to ${formatNumber(max)}.`;
}

function formatAmbiguityMessage(text: string, decimalValue: number): string {
  const shortestText = formatNumber(decimalValue).replace(".", ",");
  // Some keypads have no decimal point, so a fourth decimal marks the comma as a decimal separator.
  const decimalText = AMBIGUOUS_COMMA_PATTERN.test(shortestText) ? `${shortestText}0` : shortestText;
  return `“${text.trim()}” has two meanings. Enter ${formatNumber(decimalValue * 1000)} or ${decimalText}.`;
}
