import type {DailyClose} from '../../api/types';
import {
  calculateSma,
  SMA50_PERIOD,
  type Decision,
  type StoredVerdict,
} from '../verdict';
import type {DailyRating} from './types';

export interface ChartPoint extends DailyClose {
  sma50: number | null;
  decision: Decision | null;
}

/** Inclusive indexes into `ChartSeries.points`. */
interface IndexRange {
  startIndex: number;
  endIndex: number;
}

export interface ChartSeries {
  /** One point per stored close. */
  points: ChartPoint[];
  buyRanges: IndexRange[];
}

function findBuyRanges(points: readonly ChartPoint[]): IndexRange[] {
  const ranges: IndexRange[] = [];
  points.forEach(({decision}, index) => {
    if (decision !== 'buy') {
      return;
    }
    const lastRange = ranges[ranges.length - 1];
    if (lastRange?.endIndex === index - 1) {
      lastRange.endIndex = index;
    } else {
      ranges.push({startIndex: index, endIndex: index});
    }
  });
  return ranges;
}

/**
 * Joins the stored year of closes with `ratings`. The last point has the live verdict.
 * With no ratings (the backtest is not loaded), the SMA50 starts at the 50th point.
 */
export function buildChartSeries(
  {closes, verdict}: StoredVerdict,
  ratings: readonly DailyRating[] = [],
): ChartSeries {
  const ratingsByDate = new Map(ratings.map(rating => [rating.date, rating]));
  const points = closes.map(({date, close}, index): ChartPoint => {
    const rating = ratingsByDate.get(date);
    const closeCount = index + 1;
    const sma50 =
      closeCount >= SMA50_PERIOD
        ? calculateSma(closes.slice(0, closeCount), SMA50_PERIOD)
        : rating?.sma50;
    const decision =
      closeCount === closes.length ? verdict.decision : rating?.decision;
    return {date, close, sma50: sma50 ?? null, decision: decision ?? null};
  });
  return {points, buyRanges: findBuyRanges(points)};
}
