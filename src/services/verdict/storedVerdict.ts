import type {CandlesResponse, MacroResponse, Quote} from '../../api/types';
import {calculateVerdict} from './calculateVerdict';
import {buildCloseSeries} from './closeSeries';
import {findTrendTargetPrice} from './trend';
import type {StoredVerdict, StoredVerdictResult} from './types';

const OPEN_SESSION_TTL_MS = 15 * 60_000;

export interface StoredVerdictInput {
  quote: Quote;
  candlesResponse: CandlesResponse;
  macroResponse: MacroResponse;
  isSampleData: boolean;
  /** Epoch milliseconds. */
  now: number;
}

function calculateExpiry(quote: Quote, isStale: boolean, now: number): number {
  if (isStale) {
    return now;
  }
  if (quote.session === 'closed' && quote.nextOpenAt !== null) {
    return Date.parse(quote.nextOpenAt);
  }
  return now + OPEN_SESSION_TTL_MS;
}

/** Builds the record that is cached and shown, or returns why there is no verdict. */
export function buildStoredVerdict({
  quote,
  candlesResponse,
  macroResponse,
  isSampleData,
  now,
}: StoredVerdictInput): StoredVerdictResult {
  const {asset, status, tradingDate, price} = quote;
  const result = calculateVerdict({
    asset,
    status,
    tradingDate,
    price,
    closes: candlesResponse.candles,
    benchmarks: macroResponse.benchmarks,
    macroPoints: macroResponse.macroPoints,
  });
  if (!result.isAvailable) {
    return result;
  }

  const series = buildCloseSeries(candlesResponse.candles, tradingDate, price);
  const trendTargetPrice = result.verdict.conditions.trend
    ? null
    : findTrendTargetPrice(series, asset);
  const isStale =
    quote.isStale || candlesResponse.isStale || macroResponse.isStale;

  return {
    isAvailable: true,
    storedVerdict: {
      quote,
      verdict: {...result.verdict, trendTargetPrice},
      closes: series.rows.map(({date, close}) => ({date, close})),
      usdKrw: macroResponse.usdKrw,
      isSampleData,
      isStale,
      createdAt: new Date(now).toISOString(),
      expiresAt: new Date(calculateExpiry(quote, isStale, now)).toISOString(),
    },
  };
}

/** `now` is in epoch milliseconds. A verdict from stale inputs is expired at any time. */
export function isVerdictExpired(
  storedVerdict: StoredVerdict,
  now: number,
): boolean {
  return storedVerdict.isStale || now >= Date.parse(storedVerdict.expiresAt);
}

/** Returns when the price of `storedVerdict` was last known to be current, in RFC 3339. */
export function getVerdictCurrentAt({quote, createdAt}: StoredVerdict): string {
  return quote.isStale ? quote.asOf : createdAt;
}
