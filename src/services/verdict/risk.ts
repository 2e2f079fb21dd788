import {calculateStandardDeviation, roundForComparison} from '../../utils/math';
import type {CloseSeries} from './closeSeries';
import type {Drawdown, Listing} from './types';

const VOLATILITY_RETURN_COUNT = 60;
const STOCK_TRADING_DAYS_PER_YEAR = 252;
const COIN_TRADING_DAYS_PER_YEAR = 365;

/** Returns the sample standard deviation of the last 60 simple returns, as a fraction. */
export function calculateDailyVolatility({rows}: CloseSeries): number {
  const returns: number[] = [];
  let previousClose: number | undefined;
  for (const {close} of rows.slice(-VOLATILITY_RETURN_COUNT - 1)) {
    if (previousClose !== undefined) {
      returns.push(close / previousClose - 1);
    }
    previousClose = close;
  }
  return calculateStandardDeviation(returns);
}

/** Converts `dailyVolatility` (a fraction) to percent a year. */
export function annualizeVolatility(
  dailyVolatility: number,
  asset: Listing,
): number {
  const dayCount =
    asset.market === 'CRYPTO'
      ? COIN_TRADING_DAYS_PER_YEAR
      : STOCK_TRADING_DAYS_PER_YEAR;
  return dailyVolatility * Math.sqrt(dayCount) * 100;
}

/** Returns the largest decline from a running peak: 20 percent for closes of 100, 80, 90. */
export function calculateDrawdown({rows, earliest}: CloseSeries): Drawdown {
  let runningPeak = earliest;
  let worst = {ratio: 1, peak: earliest, trough: earliest};
  for (const row of rows) {
    if (row.close >= runningPeak.close) {
      runningPeak = row;
    }
    const ratio = row.close / runningPeak.close;
    if (ratio < worst.ratio) {
      worst = {ratio, peak: runningPeak, trough: row};
    }
  }
  return {
    maxDrawdown: roundForComparison((1 - worst.ratio) * 100),
    drawdownPeakDate: worst.peak.date,
    drawdownTroughDate: worst.trough.date,
  };
}
