import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Asset} from '../api/types';
import type {Decision} from '../services/verdict';

export const MAX_FAVORITE_COUNT = 50;

export interface Favorite {
  asset: Asset;
  /** RFC 3339. */
  addedAt: string;
  /** The decision on the verdict screen when the user last opened it. */
  lastOpenedDecision: Decision | null;
}

export interface IndexedFavorite {
  favorite: Favorite;
  index: number;
}

export type AddFavoriteOutcome = 'added' | 'duplicate' | 'limit_reached';

export function findFavorite(
  favorites: readonly Favorite[],
  symbol: string,
): Favorite | undefined {
  return favorites.find(favorite => favorite.asset.symbol === symbol);
}

/** Returns what adding `symbol` to `favorites` would do. */
export function getAddFavoriteOutcome(
  favorites: readonly Favorite[],
  symbol: string,
): AddFavoriteOutcome {
  if (findFavorite(favorites, symbol)) {
    return 'duplicate';
  }
  return favorites.length >= MAX_FAVORITE_COUNT ? 'limit_reached' : 'added';
}

const initialState: Favorite[] = [];

/** The favorites, in the order in which they were added. */
export const watchlistSlice = createSlice({
  name: 'watchlist',
  initialState,
  reducers: {
    insertFavorite(favorites, action: PayloadAction<IndexedFavorite>): void {
      const {favorite, index} = action.payload;
      if (getAddFavoriteOutcome(favorites, favorite.asset.symbol) === 'added') {
        favorites.splice(index, 0, favorite);
      }
    },
    deleteFavorite(favorites, action: PayloadAction<string>): Favorite[] {
      return favorites.filter(({asset}) => asset.symbol !== action.payload);
    },
    /** Does nothing when `symbol` is not a favorite. */
    markVerdictOpened(
      favorites,
      action: PayloadAction<{symbol: string; decision: Decision}>,
    ): void {
      const favorite = findFavorite(favorites, action.payload.symbol);
      if (favorite) {
        favorite.lastOpenedDecision = action.payload.decision;
      }
    },
  },
});

export const {markVerdictOpened} = watchlistSlice.actions;
