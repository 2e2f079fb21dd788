import {createSlice, current, type PayloadAction} from '@reduxjs/toolkit';
import type {Quote} from '../api/types';
import {updateCache, type CacheLimits, type CacheUpdate} from './boundedCache';

export const QUOTE_CACHE_LIMITS: CacheLimits = {
  maxEntryCount: 150,
  maxJsonLength: 200_000,
};

export interface SavedQuote {
  quote: Quote;
  /** RFC 3339. */
  savedAt: string;
}

/** Returns when the saved price was last known to be current (RFC 3339). */
export function getQuoteCurrentAt({quote, savedAt}: SavedQuote): string {
  return quote.isStale ? quote.asOf : savedAt;
}

const initialState: SavedQuote[] = [];

/** The last quote of each symbol, for use offline. */
export const quotesSlice = createSlice({
  name: 'quotes',
  initialState,
  reducers: {
    cacheQuotes(
      quotes,
      action: PayloadAction<CacheUpdate<SavedQuote>>,
    ): SavedQuote[] {
      return updateCache(current(quotes), action.payload, QUOTE_CACHE_LIMITS);
    },
  },
});
