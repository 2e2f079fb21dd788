import type {Page} from '@playwright/test';
import {
  getStorageKey,
  serializeSlice,
  STORAGE_DATABASE_NAME,
} from '../../src/store/persistence/format';
import type {RootState} from '../../src/store/rootReducer';

type SeededState = Partial<
  Pick<RootState, 'settings' | 'watchlist' | 'recentSearches'>
>;

/** Writes raw values where AsyncStorage's web build reads them, before the app starts. */
export async function writeStorage(
  page: Page,
  entries: [key: string, value: string][],
) {
  await page.goto('/api/status');
  await page.evaluate(
    ([databaseName, values]) =>
      new Promise((resolve, reject) => {
        const request = indexedDB.open(databaseName, 1);
        request.onerror = () => reject(request.error);
        request.onupgradeneeded = () =>
          request.result.createObjectStore('entries');
        request.onsuccess = () => {
          const transaction = request.result.transaction(
            'entries',
            'readwrite',
          );
          for (const [key, value] of values) {
            transaction.objectStore('entries').put(value, key);
          }
          transaction.oncomplete = () => resolve(request.result.close());
        };
      }),
    [STORAGE_DATABASE_NAME, entries] as const,
  );
}

export function seedStorage(page: Page, state: SeededState) {
  return writeStorage(
    page,
    Object.entries(state).map(([sliceName, value]) => [
      getStorageKey(sliceName as keyof SeededState),
      serializeSlice(value),
    ]),
  );
}
