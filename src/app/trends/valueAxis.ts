import { formatFixedNumber } from "../format/numbers";

const MAX_STEP_COUNT = 6;
const STEP_MULTIPLIERS = [1, 2, 5];
// A threshold further than this many data spans from the data would flatten the bars.
const MAX_THRESHOLD_DISTANCE = 4;

export interface ValueRange {
  readonly minimum: number;
  readonly maximum: number;
}

export interface ValueAxis extends ValueRange {
  /** Evenly spaced, from `maximum` down to `minimum`. */
  readonly labels: readonly string[];
}

/** Returns round bounds around `data` and the nearby `thresholds`. No step is finer than `decimalCount` decimals. */
export function buildValueAxis(data: ValueRange, thresholds: readonly number[], decimalCount: number): ValueAxis {
  const minimumSpan = MAX_STEP_COUNT / 10 ** decimalCount;
  const maxDistance = MAX_THRESHOLD_DISTANCE * Math.max(data.maximum - data.minimum, minimumSpan);
  const nearThresholds = thresholds.filter(
    (value) => value >= data.minimum - maxDistance && value <= data.maximum + maxDistance,
  );
  const lowestValue = Math.min(data.minimum, ...nearThresholds);
  const highestValue = Math.max(data.maximum, ...nearThresholds);
  const step = roundUpStep(Math.max(highestValue - lowestValue, minimumSpan) / MAX_STEP_COUNT);

  let lowestIndex = Math.floor(divideAndRound(lowestValue, step));
  let highestIndex = Math.ceil(divideAndRound(highestValue, step));
  if (highestIndex - lowestIndex < 2) {
    highestIndex += 1;
    // A current of 0 A gets no negative axis.
    if (lowestIndex !== 0) lowestIndex -= 1;
  }
  const labelDecimalCount = Math.max(0, -Math.floor(Math.log10(step)));
  const labels = Array.from({ length: highestIndex - lowestIndex + 1 }, (_, index) =>
    formatFixedNumber((highestIndex - index) * step, labelDecimalCount),
  );
  return { minimum: lowestIndex * step, maximum: highestIndex * step, labels };
}

/** Returns 0 at the bottom of the axis and 1 at its top. */
export function getValueFraction({ minimum, maximum }: ValueRange, value: number): number {
  return divideAndRound(value - minimum, maximum - minimum);
}

function roundUpStep(step: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(step));
  return magnitude * (STEP_MULTIPLIERS.find((multiplier) => multiplier >= divideAndRound(step, magnitude)) ?? 10);
}

// In floating point, 0.3 / 0.1 is just below 3.
function divideAndRound(dividend: number, divisor: number): number {
  return Number((dividend / divisor).toFixed(9));
}
