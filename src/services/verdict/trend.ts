import {countRowsThrough, subtractMonths} from '../../utils/calendarDate';
import {calculateChangePct, clampValue, roundHalfUp} from '../../utils/math';
import {buildCloseSeries, calculateSma, type CloseSeries} from './closeSeries';
import {
  MAX_TREND_TARGET_RISE_PCT,
  MIN_TREND_SCORE,
  SMA200_PERIOD,
  SMA50_PERIOD,
} from './thresholds';
import {roundDownToTick} from './ticks';
import type {Listing, Verdict} from './types';

const PRICE_ABOVE_SMA50_POINTS = 40;
const SMA50_ABOVE_SMA200_POINTS = 30;
const MAX_RETURN_POINTS = 30;
const RETURN_MONTH_COUNT = 3;
const RETURN_FOR_MAX_POINTS_PCT = 20;

/** Narrows the search interval to about 3e-13 of the price, far below any tick. */
const BISECTION_STEP_COUNT = 40;

type Trend = Pick<Verdict, 'trendScore' | 'isShortHistory' | 'sma50'>;

function calculateReturnPoints({rows, earliest, latest}: CloseSeries): number {
  const baseDate = subtractMonths(latest.date, RETURN_MONTH_COUNT);
  const base = rows[countRowsThrough(rows, baseDate) - 1] ?? earliest;
  const returnPct = calculateChangePct(base.close, latest.close);
  return (
    MAX_RETURN_POINTS * clampValue(returnPct / RETURN_FOR_MAX_POINTS_PCT, 0, 1)
  );
}

/** Scores the trend from 0 to 100. Without an SMA200, the other points are scaled to 100. */
export function evaluateTrend(series: CloseSeries): Trend {
  const sma50 = calculateSma(series.rows, SMA50_PERIOD);
  const isShortHistory = series.rows.length < SMA200_PERIOD;

  let points = calculateReturnPoints(series);
  if (series.latest.close > sma50) {
    points += PRICE_ABOVE_SMA50_POINTS;
  }
  if (isShortHistory) {
    points = (points * 100) / (100 - SMA50_ABOVE_SMA200_POINTS);
  } else if (sma50 > calculateSma(series.rows, SMA200_PERIOD)) {
    points += SMA50_ABOVE_SMA200_POINTS;
  }
  return {trendScore: roundHalfUp(points, 0), isShortHistory, sma50};
}

/**
 * For a `series` that fails the trend condition, returns the lowest price on the
 * tick that meets it, or null when none up to `MAX_TREND_TARGET_RISE_PCT` does.
 * Bisection applies because the score never decreases as the price increases.
 */
export function findTrendTargetPrice(
  {rows, latest}: CloseSeries,
  asset: Listing,
): number | null {
  function isTrendMet(price: number): boolean {
    const tickPrice = roundDownToTick(price, asset);
    const series = buildCloseSeries(rows, latest.date, tickPrice);
    return evaluateTrend(series).trendScore >= MIN_TREND_SCORE;
  }

  let low = latest.close;
  let high = latest.close * (1 + MAX_TREND_TARGET_RISE_PCT / 100);
  if (!isTrendMet(high)) {
    return null;
  }
  for (let step = 0; step < BISECTION_STEP_COUNT; step += 1) {
    const middle = (low + high) / 2;
    if (isTrendMet(middle)) {
      high = middle;
    } else {
      low = middle;
    }
  }
  return roundDownToTick(high, asset);
}
