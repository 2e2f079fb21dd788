import {weakMapMemoize} from '@reduxjs/toolkit';
import type {Quote} from '../api/types';

/** Both caches, verdicts and quotes, are arrays of such entries, most recently saved first. */
interface CacheEntry {
  quote: Quote;
}

export interface CacheLimits {
  maxEntryCount: number;
  /** The limit on the entries' total JSON length, in UTF-16 code units. */
  maxJsonLength: number;
}

export interface CacheUpdate<Entry> {
  entries: Entry[];
  favoriteSymbols: string[];
}

const getJsonLength = weakMapMemoize(
  (entry: CacheEntry): number => JSON.stringify(entry).length,
);

export function findCacheEntry<Entry extends CacheEntry>(
  cache: readonly Entry[],
  symbol: string,
): Entry | undefined {
  return cache.find(entry => entry.quote.symbol === symbol);
}

/** Adds or replaces entries by symbol, then evicts the oldest beyond `limits`, favorites last. */
export function updateCache<Entry extends CacheEntry>(
  cache: readonly Entry[],
  {entries, favoriteSymbols}: CacheUpdate<Entry>,
  limits: CacheLimits,
): Entry[] {
  const updatedSymbols = new Set(entries.map(entry => entry.quote.symbol));
  const merged = [
    ...entries,
    ...cache.filter(entry => !updatedSymbols.has(entry.quote.symbol)),
  ];
  const favorites = new Set(favoriteSymbols);
  const byPriority = [
    ...merged.filter(entry => favorites.has(entry.quote.symbol)),
    ...merged.filter(entry => !favorites.has(entry.quote.symbol)),
  ];

  const retained = new Set<Entry>();
  let jsonLength = 0;
  for (const entry of byPriority.slice(0, limits.maxEntryCount)) {
    jsonLength += getJsonLength(entry);
    if (jsonLength > limits.maxJsonLength) {
      break;
    }
    retained.add(entry);
  }
  return merged.filter(entry => retained.has(entry));
}
