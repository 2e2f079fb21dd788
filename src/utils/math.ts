const COMPARISON_DECIMAL_COUNT = 6;
const COMPARISON_SCALE = 10 ** COMPARISON_DECIMAL_COUNT;

export function clampValue(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

/** Rounds to 6 decimals, which removes floating-point error: 4.03 − 3.78 becomes 0.25. */
export function roundForComparison(value: number): number {
  return Math.round(value * COMPARISON_SCALE) / COMPARISON_SCALE;
}

/** Rounds to 6 decimals, then half up to `decimalCount` (at most 6) decimals. */
export function roundHalfUp(value: number, decimalCount: number): number {
  const scaled = Math.round(value * COMPARISON_SCALE);
  const divisor = 10 ** (COMPARISON_DECIMAL_COUNT - decimalCount);
  return Math.round(scaled / divisor) / 10 ** decimalCount;
}

/** Rounds down to `decimalCount` decimals without floating-point error: 1.15 stays 1.15. */
export function roundDown(value: number, decimalCount: number): number {
  const scale = 10 ** decimalCount;
  return Math.floor(roundForComparison(value * scale)) / scale;
}

/** Returns the decimals needed for `digitCount` significant digits of `value`: 5 for 3 digits of 0.00644. */
export function countSignificantDecimals(
  value: number,
  digitCount: number,
): number {
  if (value === 0) {
    return 0;
  }
  return Math.max(0, digitCount - 1 - Math.floor(Math.log10(Math.abs(value))));
}

/** Returns the percent change from `start` to `end`: −20 from 100 to 80. */
export function calculateChangePct(start: number, end: number): number {
  return (end / start - 1) * 100;
}

/**
 * Returns the mean of `values`, or NaN for none. It sums offsets from the first
 * value, so the mean of equal values is exact and never compares as below them.
 */
export function calculateMean(values: readonly number[]): number {
  const origin = values[0] ?? NaN;
  const offsetSum = values.reduce((sum, value) => sum + (value - origin), 0);
  return origin + offsetSum / values.length;
}

/** Returns the median of `values`, or NaN for none. */
export function calculateMedian(values: readonly number[]): number {
  const sorted = [...values].sort((left, right) => left - right);
  const middle = (sorted.length - 1) / 2;
  return calculateMean(sorted.slice(Math.floor(middle), Math.ceil(middle) + 1));
}

/** Returns the sample (n − 1) standard deviation of at least two `values`. */
export function calculateStandardDeviation(values: readonly number[]): number {
  const mean = calculateMean(values);
  const squareSum = values.reduce((sum, value) => sum + (value - mean) ** 2, 0);
  return Math.sqrt(squareSum / (values.length - 1));
}
