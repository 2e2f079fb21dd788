import type {ThunkAction, UnknownAction} from '@reduxjs/toolkit';
import {replaceEqualDeep} from '@tanstack/react-query';
import type {Asset, Quote} from '../api/types';
import type {StoredVerdict} from '../services/verdict';
import {quotesSlice} from './quotesSlice';
import type {RootState} from './rootReducer';
import {
  selectFavorites,
  selectFavoriteSymbols,
  selectQuote,
  selectStoredVerdict,
} from './selectors';
import {verdictsSlice} from './verdictsSlice';
import {
  getAddFavoriteOutcome,
  watchlistSlice,
  type AddFavoriteOutcome,
  type IndexedFavorite,
} from './watchlistSlice';

type AppThunk<Result> = ThunkAction<Result, RootState, unknown, UnknownAction>;

/** Inserts a favorite at its index. It undoes `removeFavorite` when given that result. */
export function restoreFavorite(
  indexedFavorite: IndexedFavorite,
): AppThunk<AddFavoriteOutcome> {
  return (dispatch, getState) => {
    const outcome = getAddFavoriteOutcome(
      selectFavorites(getState()),
      indexedFavorite.favorite.asset.symbol,
    );
    dispatch(watchlistSlice.actions.insertFavorite(indexedFavorite));
    return outcome;
  };
}

/** Appends `asset` to the watchlist. Its cached decision counts as the last one opened. */
export function addFavorite(asset: Asset): AppThunk<AddFavoriteOutcome> {
  return (dispatch, getState) => {
    const state = getState();
    const favorite = {
      asset,
      addedAt: new Date().toISOString(),
      lastOpenedDecision:
        selectStoredVerdict(state, asset.symbol)?.verdict.decision ?? null,
    };
    const index = selectFavorites(state).length;
    return dispatch(restoreFavorite({favorite, index}));
  };
}

/** Returns the removed favorite for `restoreFavorite`, or null when `symbol` is not one. */
export function removeFavorite(
  symbol: string,
): AppThunk<IndexedFavorite | null> {
  return (dispatch, getState) => {
    const favorites = selectFavorites(getState());
    const index = favorites.findIndex(({asset}) => asset.symbol === symbol);
    const favorite = favorites[index];
    if (!favorite) {
      return null;
    }
    dispatch(watchlistSlice.actions.deleteFavorite(symbol));
    return {favorite, index};
  };
}

/** A stale quote replaces only an older one, so it never renews `savedAt` for the same price. */
function isSuperseded(state: RootState, quote: Quote): boolean {
  const saved = selectQuote(state, quote.symbol);
  return (
    quote.isStale &&
    saved?.status === quote.status &&
    Date.parse(saved.asOf) >= Date.parse(quote.asOf)
  );
}

/** Caches `quotes`, and removes the cached verdict of each halted or delisted one. */
export function saveQuotes(quotes: readonly Quote[]): AppThunk<void> {
  return (dispatch, getState) => {
    const state = getState();
    const savedAt = new Date().toISOString();
    const entries = quotes
      .filter(quote => !isSuperseded(state, quote))
      .map(quote => ({
        // An equal quote keeps its identity, so its row does not re-render.
        quote: replaceEqualDeep(selectQuote(state, quote.symbol), quote),
        savedAt,
      }));
    const favoriteSymbols = selectFavoriteSymbols(state);
    dispatch(quotesSlice.actions.cacheQuotes({entries, favoriteSymbols}));
  };
}

export function saveVerdict(storedVerdict: StoredVerdict): AppThunk<void> {
  return (dispatch, getState) => {
    dispatch(
      verdictsSlice.actions.cacheVerdicts({
        entries: [storedVerdict],
        favoriteSymbols: selectFavoriteSymbols(getState()),
      }),
    );
  };
}
