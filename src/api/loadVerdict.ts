import type {QueryClient} from '@tanstack/react-query';

import {buildStoredVerdict, type UnavailableReason} from '../services/verdict';
import {removeVerdict, saveVerdict} from '../store';
import {loadQuote, type QuoteLoadContext} from './loadQuote';
import {buildMacroQuery} from './macroQuery';
import {getCandles} from './requests';
import type {Quote} from './types';
import {buildStatusQuery} from './useServerStatus';

export type VerdictLoadResult = {
  quote: Quote;
  /** Null when a verdict was saved to the store. */
  unavailableReason: UnavailableReason | null;
};

type VerdictLoadContext = QuoteLoadContext & {queryClient: QueryClient};

/** Requests every input of the verdict for `symbol` in one round trip, and saves the result. */
export async function loadVerdict(
  symbol: string,
  context: VerdictLoadContext,
): Promise<VerdictLoadResult> {
  const {httpClient, queryClient, dispatch, signal} = context;
  const [quoteResult, inputsResult] = await Promise.allSettled([
    loadQuote(symbol, context),
    Promise.all([
      getCandles(httpClient, symbol, '1y', signal),
      queryClient.fetchQuery(buildMacroQuery(httpClient)),
      queryClient.fetchQuery(buildStatusQuery(httpClient)),
    ]),
  ]);
  if (quoteResult.status === 'rejected') {
    throw quoteResult.reason;
  }
  const quote = quoteResult.value;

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
    dispatch(removeVerdict(symbol));
    return {quote, unavailableReason: result.unavailableReason};
  }
  dispatch(saveVerdict(result.storedVerdict));
  return {quote, unavailableReason: null};
}
