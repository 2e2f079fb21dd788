import * as v from 'valibot';
import type {Asset} from '../../api/types';
import {QUOTE_CACHE_LIMITS} from '../quotesSlice';
import {MAX_RECENT_SEARCH_COUNT} from '../recentSearchesSlice';
import type {RootState} from '../rootReducer';
import {VERDICT_CACHE_LIMITS} from '../verdictsSlice';
import {MAX_FAVORITE_COUNT} from '../watchlistSlice';
import {
  envelopeSchema,
  favoriteSchema,
  recentSearchSchema,
  savedQuoteSchema,
  settingsSchema,
  storedVerdictSchema,
} from './schemas';

export const STORAGE_DATABASE_NAME = 'stock-advisor';
const STORAGE_VERSION = 1;

/** Slices that the user owns, in the order in which they are written. */
export const USER_SLICE_NAMES = [
  'settings',
  'watchlist',
  'recentSearches',
] as const;

/** Slices that can be fetched again, and are deleted when the disk is full. */
export const CACHE_SLICE_NAMES = ['quotes', 'verdicts'] as const;

export const PERSISTED_SLICE_NAMES = [
  ...USER_SLICE_NAMES,
  ...CACHE_SLICE_NAMES,
];

export type SliceName = (typeof PERSISTED_SLICE_NAMES)[number];
export type SliceState = RootState[SliceName];

type AssetEntry = {asset: Asset} | {quote: {asset: Asset}};

/** Keeps the first `maxCount` valid entries of `data`, one per symbol. */
function parseEntries<Entry extends AssetEntry>(
  data: unknown,
  schema: v.GenericSchema<unknown, Entry>,
  maxCount: number,
): Entry[] {
  const entriesBySymbol = new Map<string, Entry>();
  for (const item of Array.isArray(data) ? data : []) {
    const {success, output} = v.safeParse(schema, item);
    if (success && !entriesBySymbol.has(getSymbol(output))) {
      entriesBySymbol.set(getSymbol(output), output);
    }
  }
  return [...entriesBySymbol.values()].slice(0, maxCount);
}

function getSymbol(entry: AssetEntry): string {
  return 'asset' in entry ? entry.asset.symbol : entry.quote.asset.symbol;
}

const SLICE_PARSERS: {[Name in SliceName]: (data: unknown) => RootState[Name]} =
  {
    settings: data => v.parse(settingsSchema, data),
    watchlist: data => parseEntries(data, favoriteSchema, MAX_FAVORITE_COUNT),
    recentSearches: data =>
      parseEntries(data, recentSearchSchema, MAX_RECENT_SEARCH_COUNT),
    quotes: data =>
      parseEntries(data, savedQuoteSchema, QUOTE_CACHE_LIMITS.maxEntryCount),
    verdicts: data =>
      parseEntries(
        data,
        storedVerdictSchema,
        VERDICT_CACHE_LIMITS.maxEntryCount,
      ),
  };

export function getStorageKey(sliceName: SliceName): string {
  return `stock-advisor/${sliceName}`;
}

export function serializeSlice(state: SliceState): string {
  return JSON.stringify({version: STORAGE_VERSION, data: state});
}

/** Returns the valid part of `json`, or the slice's defaults when it is null or corrupt. Never throws. */
export function deserializeSlice(
  sliceName: SliceName,
  json: string | null,
): {state: SliceState; isNewerVersion: boolean} {
  const {success, output} = v.safeParse(envelopeSchema, json);
  return {
    state: SLICE_PARSERS[sliceName](success ? output.data : undefined),
    isNewerVersion: success && output.version > STORAGE_VERSION,
  };
}
