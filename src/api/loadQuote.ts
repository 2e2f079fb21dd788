import type {AxiosInstance} from 'axios';

import {saveQuotes, type AppDispatch} from '../store';
import {getQuote} from './requests';
import type {Quote} from './types';

export type QuoteLoadContext = {
  httpClient: AxiosInstance;
  dispatch: AppDispatch;
  /** Aborted when a newer request replaces this one, so that a late reply is never saved. */
  signal: AbortSignal;
};

/** Requests the quote of `symbol` and saves it. */
export async function loadQuote(
  symbol: string,
  {httpClient, dispatch, signal}: QuoteLoadContext,
): Promise<Quote> {
  const quote = await getQuote(httpClient, symbol, signal);
  dispatch(saveQuotes([quote]));
  return quote;
}
