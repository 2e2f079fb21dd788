import type {DailyClose} from '../../api/types';
import {
  countRowsBefore,
  countRowsThrough,
  subtractMonths,
} from '../../utils/calendarDate';
import {calculateMean} from '../../utils/math';

/** One year of closes. `latest` is the current price, dated with the trading date. */
export interface CloseSeries {
  /** Oldest first. The last row is `latest`. */
  rows: readonly DailyClose[];
  earliest: DailyClose;
  latest: DailyClose;
}

/**
 * Returns the `closes` dated after `tradingDate` minus one year and before
 * `tradingDate`, followed by `price` as the close of `tradingDate`.
 */
export function buildCloseSeries(
  closes: readonly DailyClose[],
  tradingDate: string,
  price: number,
): CloseSeries {
  const latest = {date: tradingDate, close: price};
  const previousRows = closes.slice(
    countRowsThrough(closes, subtractMonths(tradingDate, 12)),
    countRowsBefore(closes, tradingDate),
  );
  return {
    rows: previousRows.concat(latest),
    earliest: previousRows[0] ?? latest,
    latest,
  };
}

/** Returns the mean of the last `period` closes of `rows`. */
export function calculateSma(
  rows: readonly DailyClose[],
  period: number,
): number {
  return calculateMean(rows.slice(-period).map(row => row.close));
}
