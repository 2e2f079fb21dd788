import {
  addRecentSearch,
  clearRecentSearches,
  selectRecentSearches,
} from '../../src/store';
import {buildAsset, buildStore, buildSymbols} from '../../test/builders';

async function searchSymbols(symbols: string[]) {
  const store = await buildStore();
  symbols.forEach(symbol =>
    store.dispatch(addRecentSearch(buildAsset({symbol}))),
  );
  return selectRecentSearches(store.getState()).map(({asset}) => asset.symbol);
}

test('a repeated search moves to the front', async () => {
  expect(await searchSymbols(['AAPL', 'KO', 'AAPL'])).toEqual(['AAPL', 'KO']);
});

test('keeps the last 20 searches, newest first', async () => {
  const symbols = buildSymbols(21);

  expect(await searchSymbols(symbols)).toEqual(symbols.slice(1).reverse());
});

test('clearing removes every search', async () => {
  const store = await buildStore();
  store.dispatch(addRecentSearch(buildAsset()));

  store.dispatch(clearRecentSearches());

  expect(selectRecentSearches(store.getState())).toEqual([]);
});
