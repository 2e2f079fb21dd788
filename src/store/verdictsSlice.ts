import {createSlice, current, type PayloadAction} from '@reduxjs/toolkit';
import type {StoredVerdict} from '../services/verdict';
import {updateCache, type CacheLimits, type CacheUpdate} from './boundedCache';
import {quotesSlice} from './quotesSlice';

export const VERDICT_CACHE_LIMITS: CacheLimits = {
  maxEntryCount: 100,
  maxJsonLength: 1_500_000,
};

const initialState: StoredVerdict[] = [];

/** The last verdict of each symbol, expired or not. */
export const verdictsSlice = createSlice({
  name: 'verdicts',
  initialState,
  reducers: {
    cacheVerdicts(
      verdicts,
      action: PayloadAction<CacheUpdate<StoredVerdict>>,
    ): StoredVerdict[] {
      return updateCache(
        current(verdicts),
        action.payload,
        VERDICT_CACHE_LIMITS,
      );
    },
    removeVerdict(verdicts, action: PayloadAction<string>): void {
      const index = verdicts.findIndex(
        ({quote}) => quote.symbol === action.payload,
      );
      if (index >= 0) {
        verdicts.splice(index, 1);
      }
    },
  },
  extraReducers(builder): void {
    // A halted or delisted asset has no verdict, not even a cached one.
    builder.addCase(quotesSlice.actions.cacheQuotes, (verdicts, action) => {
      const inactiveSymbols = action.payload.entries
        .filter(({quote}) => quote.status !== 'active')
        .map(({quote}) => quote.symbol);
      const remaining = current(verdicts).filter(
        ({quote}) => !inactiveSymbols.includes(quote.symbol),
      );
      return remaining.length < verdicts.length ? remaining : verdicts;
    });
  },
});

export const {removeVerdict} = verdictsSlice.actions;
