import {classifyRequestError} from './failure';
import type {Quote} from './types';

const OPEN_MARKET_INTERVAL_MS = 30_000;
/** The server fills in z-scores and sparklines in the background, soon after a list's first request. */
const INCOMPLETE_QUOTE_INTERVAL_MS = 5_000;
/** A quote that is still incomplete after this many responses may never be completed. */
const MAX_INCOMPLETE_RESPONSE_COUNT = 6;
const MAX_INTERVAL_MS = 60 * 60_000;

function getQuoteIntervalMs(
  quote: Quote,
  now: number,
  responseCount: number,
): number {
  if (quote.status !== 'active') {
    return MAX_INTERVAL_MS;
  }
  if (quote.isStale) {
    return OPEN_MARKET_INTERVAL_MS;
  }
  if (
    quote.recentCloses === null &&
    responseCount < MAX_INCOMPLETE_RESPONSE_COUNT
  ) {
    return INCOMPLETE_QUOTE_INTERVAL_MS;
  }
  if (quote.nextOpenAt === null) {
    return OPEN_MARKET_INTERVAL_MS;
  }
  return Math.max(Date.parse(quote.nextOpenAt) - now, OPEN_MARKET_INTERVAL_MS);
}

/** Returns the delay until any of `quotes` can change. Without quotes, the request is repeated at the open-market rate. */
export function getRefreshIntervalMs(
  quotes: readonly Quote[],
  now: number,
  responseCount: number,
): number {
  if (quotes.length === 0) {
    return OPEN_MARKET_INTERVAL_MS;
  }
  return Math.min(
    MAX_INTERVAL_MS,
    ...quotes.map(quote => getQuoteIntervalMs(quote, now, responseCount)),
  );
}

type QueryWithData<Data> = {
  state: {data: Data | undefined; error: Error | null; dataUpdateCount: number};
};

/**
 * Returns a `refetchInterval` that keeps a query's quotes current. TanStack Query pauses
 * it while the query is disabled and while the app is in the background.
 */
export function buildRefetchInterval<Data>(
  selectQuotes: (data: Data) => readonly Quote[],
): (query: QueryWithData<Data>) => number | false {
  return ({state: {data, error, dataUpdateCount}}) => {
    // Without data, each attempt would replace the error message with a skeleton.
    if (data === undefined) {
      return false;
    }
    if (error) {
      return (
        classifyRequestError(error) !== 'notFound' && OPEN_MARKET_INTERVAL_MS
      );
    }
    return getRefreshIntervalMs(
      selectQuotes(data),
      Date.now(),
      dataUpdateCount,
    );
  };
}
