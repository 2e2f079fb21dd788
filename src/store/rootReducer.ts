import {combineSlices} from '@reduxjs/toolkit';
import {quotesSlice} from './quotesSlice';
import {recentSearchesSlice} from './recentSearchesSlice';
import {settingsSlice} from './settingsSlice';
import {storageSlice} from './storageSlice';
import {verdictsSlice} from './verdictsSlice';
import {watchlistSlice} from './watchlistSlice';

export const rootReducer = combineSlices(
  settingsSlice,
  watchlistSlice,
  recentSearchesSlice,
  verdictsSlice,
  quotesSlice,
  storageSlice,
);

export type RootState = ReturnType<typeof rootReducer>;
