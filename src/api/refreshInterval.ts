import type {Quote} from './types';

export const OPEN_MARKET_INTERVAL_MS = 30_000;
/** The server fills in z-scores and sparklines in the background, soon after a list's first request. */
export const INCOMPLETE_QUOTE_INTERVAL_MS = 5_000;
const MAX_INTERVAL_MS = 60 * 60_000;

function getQuoteIntervalMs(quote: Quote, now: number): number {
  if (quote.status !== 'active') {
    return MAX_INTERVAL_MS;
  }
  if (quote.recentCloses === null && !quote.isStale) {
    return INCOMPLETE_QUOTE_INTERVAL_MS;
  }
  if (quote.isStale || quote.nextOpenAt === null) {
    return OPEN_MARKET_INTERVAL_MS;
  }
  return Math.max(Date.parse(quote.nextOpenAt) - now, OPEN_MARKET_INTERVAL_MS);
}

/** Returns the delay until any of `quotes` can change. Without quotes, the request is repeated at the open-market rate. */
export function getRefreshIntervalMs(
  quotes: readonly Quote[],
  now: number,
): number {
  if (quotes.length === 0) {
    return OPEN_MARKET_INTERVAL_MS;
  }
  return Math.min(
    MAX_INTERVAL_MS,
    ...quotes.map(quote => getQuoteIntervalMs(quote, now)),
  );
}
