import {roundForComparison} from '../../utils/math';
import type {CloseSeries} from './closeSeries';
import {
  MODERATE_DISCOUNT_MAX_PCT,
  MODERATE_DISCOUNT_MIN_PCT,
} from './thresholds';
import type {ValueBand, Verdict} from './types';

function getValueBand(belowHighPct: number): ValueBand {
  if (belowHighPct > MODERATE_DISCOUNT_MAX_PCT) {
    return 'high_discount';
  }
  return belowHighPct >= MODERATE_DISCOUNT_MIN_PCT
    ? 'moderate_discount'
    : 'low_discount';
}

/** Measures the price against the highest close of the series. */
export function evaluateValue({
  rows,
  latest,
}: CloseSeries): Pick<Verdict, 'valueBand' | 'belowHighPct'> {
  const highestClose = Math.max(...rows.map(row => row.close));
  const belowHighPct = roundForComparison(
    (1 - latest.close / highestClose) * 100,
  );
  return {valueBand: getValueBand(belowHighPct), belowHighPct};
}
