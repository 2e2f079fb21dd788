import type {Candle, CandlesResponse, DailyClose} from '../../src/api/types';
import {TRADING_DATE} from './assets';

const MILLISECONDS_PER_DAY = 86_400_000;

interface SeriesOptions {
  symbol?: string;
  endDate?: string;
  /** Coins trade on every calendar day. */
  includesWeekends?: boolean;
}

interface CandleOptions extends SeriesOptions {
  /** The last close. Pass the quote's price. */
  price?: number;
}

export function addDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * MILLISECONDS_PER_DAY)
    .toISOString()
    .slice(0, 10);
}

/** Dates `values` (oldest first) with consecutive trading days that end on `endDate`. */
export function buildDailyCloses(
  values: readonly number[],
  {endDate = TRADING_DATE, includesWeekends = false}: SeriesOptions = {},
): DailyClose[] {
  const dates = [endDate];
  for (let offset = 1; dates.length < values.length; offset += 1) {
    const date = addDays(endDate, -offset);
    const isWeekend = [0, 6].includes(new Date(date).getUTCDay());
    if (includesWeekends || !isWeekend) {
      dates.push(date);
    }
  }
  dates.reverse();
  return values.map((close, index) => ({date: dates[index] ?? endDate, close}));
}

export function buildCandles(
  values: readonly number[],
  options: SeriesOptions = {},
): Candle[] {
  return buildDailyCloses(values, options).map(({date, close}) => ({
    symbol: options.symbol ?? 'AAPL',
    date,
    open: close,
    high: close,
    low: close,
    close,
    volume: 1_000,
  }));
}

export function repeatValue(value: number, count: number): number[] {
  return Array.from({length: count}, () => value);
}

/** Returns `count` values that alternate between `first` and `second`. */
export function alternateValues(
  first: number,
  second: number,
  count: number,
): number[] {
  return Array.from({length: count}, (_, index) =>
    index % 2 === 0 ? first : second,
  );
}

/** Returns `count` evenly spaced values from `start` to `end`, both included. */
export function interpolateValues(
  start: number,
  end: number,
  count: number,
): number[] {
  return Array.from(
    {length: count},
    (_, index) => start + ((end - start) * index) / (count - 1),
  );
}

function buildScaledCandles(
  ratios: readonly number[],
  {price = 200, ...options}: CandleOptions,
): Candle[] {
  return buildCandles(
    ratios.map(ratio => ratio * price),
    options,
  );
}

/**
 * A year of weekdays with trend score 70 and a 20% drawdown: the price is above its
 * SMA50, which is above its SMA200, and the 3-month return is zero.
 */
export function buildBuyCandles(options: CandleOptions = {}): Candle[] {
  return buildScaledCandles(
    [
      ...interpolateValues(0.9, 0.72, 60),
      ...interpolateValues(0.72, 1, 120),
      ...repeatValue(1, 20),
      ...alternateValues(0.97, 0.99, 58),
      1,
    ],
    options,
  );
}

/** A year of weekdays that falls 60%: trend score 0, so the trend and drawdown conditions fail. */
export function buildPassCandles(options: CandleOptions = {}): Candle[] {
  return buildScaledCandles(
    [
      ...interpolateValues(2.5, 1.1, 198),
      ...alternateValues(1.02, 1.06, 60),
      1,
    ],
    options,
  );
}

/** A deterministic history of `closeCount` closes that rises and falls in cycles, with buy and pass days. */
export function buildCyclicalCandles(
  closeCount: number,
  options: CandleOptions = {},
): Candle[] {
  const ratios = Array.from({length: closeCount}, (_, index) => {
    const age = closeCount - 1 - index;
    return Math.exp(
      -0.0004 * age - 0.15 * Math.sin(age / 40) + 0.012 * Math.sin(age * 1.7),
    );
  });
  return buildScaledCandles(ratios, options);
}

export function buildCandlesResponse(
  overrides: Partial<CandlesResponse> = {},
): CandlesResponse {
  return {
    candles: overrides.candles ?? buildBuyCandles(),
    isStale: overrides.isStale ?? false,
  };
}
