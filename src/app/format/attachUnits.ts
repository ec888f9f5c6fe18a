/** Replaces the space after each number with a no-break space, so that "8 °C" and "15 min" stay on one line. */
export function attachUnits(text: string): string {
  return text.replace(/([\d…]) (?![·(])/g, "$1\u00a0");
}
