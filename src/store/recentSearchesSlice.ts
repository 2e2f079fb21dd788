import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Asset} from '../api/types';

export const MAX_RECENT_SEARCH_COUNT = 20;

export interface RecentSearch {
  asset: Asset;
  /** RFC 3339. */
  searchedAt: string;
}

const initialState: RecentSearch[] = [];

/** The opened search results, newest first. */
export const recentSearchesSlice = createSlice({
  name: 'recentSearches',
  initialState,
  reducers: {
    addRecentSearch: {
      prepare(asset: Asset): {payload: RecentSearch} {
        return {payload: {asset, searchedAt: new Date().toISOString()}};
      },
      reducer(searches, action: PayloadAction<RecentSearch>): RecentSearch[] {
        const otherSearches = searches.filter(
          ({asset}) => asset.symbol !== action.payload.asset.symbol,
        );
        return [action.payload, ...otherSearches].slice(
          0,
          MAX_RECENT_SEARCH_COUNT,
        );
      },
    },
    clearRecentSearches(): RecentSearch[] {
      return [];
    },
  },
});

export const {addRecentSearch, clearRecentSearches} =
  recentSearchesSlice.actions;
