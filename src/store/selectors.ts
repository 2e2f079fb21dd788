import {createSelector} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';
import type {Quote} from '../api/types';
import type {StoredVerdict} from '../services/verdict';
import {findCacheEntry} from './boundedCache';
import {getQuoteCurrentAt, type SavedQuote} from './quotesSlice';
import type {RecentSearch} from './recentSearchesSlice';
import type {RootState} from './rootReducer';
import type {Settings} from './settingsSlice';
import type {StorageError} from './storageSlice';
import {findFavorite, type Favorite} from './watchlistSlice';

export function selectIsRehydrated(state: RootState): boolean {
  return state.storage.isRehydrated;
}

export function selectStorageError(state: RootState): StorageError | null {
  return state.storage.error;
}

export function selectSettings(state: RootState): Settings {
  return state.settings;
}

export function selectRecentSearches(state: RootState): RecentSearch[] {
  return state.recentSearches;
}

export function selectFavorites(state: RootState): Favorite[] {
  return state.watchlist;
}

export function selectIsFavorite(state: RootState, symbol: string): boolean {
  return findFavorite(state.watchlist, symbol) !== undefined;
}

export function selectSavedQuote(
  state: RootState,
  symbol: string,
): SavedQuote | undefined {
  return findCacheEntry(state.quotes, symbol);
}

/** Keeps its identity across refreshes that bring an equal quote, unlike `selectSavedQuote`. */
export function selectQuote(
  state: RootState,
  symbol: string,
): Quote | undefined {
  return selectSavedQuote(state, symbol)?.quote;
}

/** The oldest `getQuoteCurrentAt` among the favorites that still trade, or null when none has a quote. */
export function selectWatchlistCurrentAt(state: RootState): string | null {
  const timestamps = state.quotes
    .filter(
      ({quote}) =>
        quote.status === 'active' && selectIsFavorite(state, quote.symbol),
    )
    .map(getQuoteCurrentAt)
    .sort((left, right) => Date.parse(left) - Date.parse(right));
  return timestamps[0] ?? null;
}

/** The result may be expired; see `isVerdictExpired`. */
export function selectStoredVerdict(
  state: RootState,
  symbol: string,
): StoredVerdict | undefined {
  return findCacheEntry(state.verdicts, symbol);
}

/** Whether the cached decision of a favorite differs from the one that the user last opened. */
export function selectHasVerdictChanged(
  state: RootState,
  symbol: string,
): boolean {
  const opened = findFavorite(state.watchlist, symbol)?.lastOpenedDecision;
  const cached = selectStoredVerdict(state, symbol)?.verdict.decision;
  return Boolean(opened && cached && opened !== cached);
}

/** Keeps the previous array while its items are equal, so that lists do not re-render. */
const STABLE_ARRAY_OPTIONS = {
  memoizeOptions: {resultEqualityCheck: shallowEqual},
};

export const selectFavoriteSymbols = createSelector(
  [selectFavorites],
  (favorites): string[] => favorites.map(({asset}) => asset.symbol),
  STABLE_ARRAY_OPTIONS,
);

/** The favorites in the `watchlistSort` order. Those without a saved change sort last. */
export const selectSortedFavorites = createSelector(
  [
    selectFavorites,
    (state: RootState) => state.settings.watchlistSort,
    (state: RootState) => state.quotes,
  ],
  (favorites, watchlistSort, quotes): Favorite[] => {
    if (watchlistSort === 'added') {
      return [...favorites];
    }
    return favorites
      .map(favorite => {
        const changePct =
          findCacheEntry(quotes, favorite.asset.symbol)?.quote.changePct ??
          null;
        return {favorite, size: changePct === null ? -1 : Math.abs(changePct)};
      })
      .sort((left, right) => right.size - left.size)
      .map(({favorite}) => favorite);
  },
  STABLE_ARRAY_OPTIONS,
);
