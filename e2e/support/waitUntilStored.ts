import {expect, type Page} from '@playwright/test';
import {
  getStorageKey,
  type SliceName,
} from '../../src/store/persistence/format';

async function readStoredSlice(page: Page, sliceName: SliceName) {
  const {origins} = await page.context().storageState({indexedDB: true});
  // Playwright's types omit the databases that the option adds.
  const [{indexedDB}] = origins as unknown as [StoredOrigin];
  return indexedDB
    .flatMap(database => database.stores)
    .flatMap(store => store.records)
    .find(({key}) => key === getStorageKey(sliceName))?.value;
}

type StoredOrigin = {
  indexedDB: {stores: {records: {key: string; value: string}[]}[]}[];
};

/** The store writes asynchronously, so a test waits for the write before it restarts the app. */
export async function waitUntilStored(
  page: Page,
  sliceName: SliceName,
  expectedText: string,
) {
  await expect
    .poll(async () => (await readStoredSlice(page, sliceName)) ?? '')
    .toContain(expectedText);
}
