import type {QueryClient} from '@tanstack/react-query';
import type {AxiosInstance} from 'axios';

import {buildStoredVerdict, type UnavailableReason} from '../services/verdict';
import {saveQuotes, saveVerdict, type AppDispatch} from '../store';
import {getCandles, getQuote} from './requests';
import type {Quote} from './types';
import {buildMacroQuery} from './macroQuery';
import {buildStatusQuery} from './useServerStatus';

export type VerdictLoadResult = {
  quote: Quote;
  /** Null when a verdict was saved to the store. */
  unavailableReason: UnavailableReason | null;
};

type VerdictLoadContext = {
  httpClient: AxiosInstance;
  queryClient: QueryClient;
  dispatch: AppDispatch;
};

/** Requests every input of the verdict for `symbol` in one round trip, and saves the result. */
export async function loadVerdict(
  symbol: string,
  {httpClient, queryClient, dispatch}: VerdictLoadContext,
): Promise<VerdictLoadResult> {
  const [quoteResult, inputsResult] = await Promise.allSettled([
    getQuote(httpClient, symbol),
    Promise.all([
      getCandles(httpClient, symbol, '1y'),
      queryClient.fetchQuery(buildMacroQuery(httpClient)),
      queryClient.fetchQuery(buildStatusQuery(httpClient)),
    ]),
  ]);
  if (quoteResult.status === 'rejected') {
    throw quoteResult.reason;
  }
  const quote = quoteResult.value;
  dispatch(saveQuotes([quote]));

  // A halted or delisted asset shows its last close even when its candles fail.
  if (quote.status !== 'active') {
    return {quote, unavailableReason: 'not_trading'};
  }
  if (inputsResult.status === 'rejected') {
    throw inputsResult.reason;
  }

  const [candlesResponse, macroResponse, {isSampleData}] = inputsResult.value;
  const result = buildStoredVerdict({
    quote,
    candlesResponse,
    macroResponse,
    isSampleData,
    now: Date.now(),
  });
  if (!result.isAvailable) {
    return {quote, unavailableReason: result.unavailableReason};
  }
  dispatch(saveVerdict(result.storedVerdict));
  return {quote, unavailableReason: null};
}
