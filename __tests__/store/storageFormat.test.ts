import fc from 'fast-check';
import {
  addFavorite,
  DEFAULT_SETTINGS,
  selectFavoriteSymbols,
} from '../../src/store';
import {
  deserializeSlice,
  PERSISTED_SLICE_NAMES,
} from '../../src/store/persistence/format';
import {
  buildAsset,
  buildStore,
  buildSymbols,
  flushStorageWrites,
  MemoryStorage,
} from '../../test/builders';
import {PROPERTY_OPTIONS} from '../../test/builders/propertyTests';
import version1 from './storage-version-1.json';

const {
  'stock-advisor/settings': {data: settings},
  'stock-advisor/watchlist': {data: favorites},
  'stock-advisor/recentSearches': {data: recentSearches},
  'stock-advisor/quotes': {data: quotes},
  'stock-advisor/verdicts': {data: verdicts},
} = version1;

/** Storage with the version 1 fixture, and with `items` (raw text) replacing its keys. */
function buildStorage(items: Record<string, string> = {}) {
  const entries = Object.entries(version1).map(([key, value]) => [
    key,
    JSON.stringify(value),
  ]);
  return new MemoryStorage({...Object.fromEntries(entries), ...items});
}

async function loadState(sliceName: string, data: unknown) {
  const storage = buildStorage({
    [`stock-advisor/${sliceName}`]: JSON.stringify({version: 1, data}),
  });
  return (await buildStore(storage)).getState();
}

test('the version 1 fixture loads without loss', async () => {
  const store = await buildStore(buildStorage());

  expect(store.getState()).toEqual({
    settings,
    watchlist: favorites,
    recentSearches,
    quotes,
    verdicts,
    storage: {isRehydrated: true, error: null},
  });
});

test.each([
  '',
  '{"version":1,"data":[{"quo',
  'null',
  '[]',
  '{"version":1,"data":7}',
])('a verdict cache of %j costs no favorite or setting', async json => {
  const store = await buildStore(
    buildStorage({'stock-advisor/verdicts': json}),
  );

  expect(store.getState()).toMatchObject({
    verdicts: [],
    settings,
    watchlist: favorites,
  });
});

test.each([
  [
    'a missing figure',
    {verdict: {...verdicts[0]!.verdict, entryCeiling: undefined}},
  ],
  ['a null close', {closes: [{date: '2027-01-08', close: null}]}],
  ['a null row', {closes: [null]}],
  ['no closes', {closes: []}],
  ['an invalid expiry', {expiresAt: 'soon'}],
])('a cached verdict with %s is dropped alone', async (_fault, overrides) => {
  const state = await loadState('verdicts', [
    {...verdicts[0], ...overrides},
    ...verdicts,
  ]);

  expect(state.verdicts).toEqual(verdicts);
});

test.each([
  null,
  'AAPL',
  {},
  {asset: {...buildAsset({symbol: 'X'}), market: 'LSE'}},
])('a corrupt favorite %j is dropped alone', async corruptFavorite => {
  const state = await loadState('watchlist', [
    favorites[0],
    corruptFavorite,
    favorites[1],
  ]);

  expect(state.watchlist).toEqual(favorites);
});

test('a favorite with a valid asset survives faults in its other fields', async () => {
  const state = await loadState('watchlist', [
    {asset: buildAsset(), lastOpenedDecision: 'sell'},
  ]);

  expect(state.watchlist).toMatchObject([
    {asset: buildAsset(), lastOpenedDecision: null},
  ]);
});

test('loaded favorites obey the duplicate and 50-item rules', async () => {
  const symbols = ['S0', ...buildSymbols(60)];

  const state = await loadState(
    'watchlist',
    symbols.map(symbol => ({...favorites[0], asset: buildAsset({symbol})})),
  );

  expect(selectFavoriteSymbols(state)).toEqual(buildSymbols(50));
});

test('an unparsable watchlist accepts new favorites', async () => {
  const storage = buildStorage({'stock-advisor/watchlist': '{'});
  (await buildStore(storage)).dispatch(addFavorite(buildAsset()));
  await flushStorageWrites();

  const store = await buildStore(storage);

  expect(selectFavoriteSymbols(store.getState())).toEqual(['AAPL']);
});

test('an invalid or missing setting falls back alone', async () => {
  const state = await loadState('settings', {
    ...settings,
    appearance: 'sepia',
    cashAmount: -1,
    language: undefined,
  });

  expect(state.settings).toEqual({
    ...settings,
    appearance: 'system',
    cashAmount: null,
    language: 'system',
  });
});

test('a cash amount is dropped when its currency is invalid', async () => {
  const state = await loadState('settings', {...settings, cashCurrency: 'EUR'});

  expect(state.settings).toMatchObject({
    cashAmount: null,
    cashCurrency: DEFAULT_SETTINGS.cashCurrency,
  });
});

test('arbitrary JSON loads as the defaults', () => {
  const property = fc.property(
    fc.constantFrom(...PERSISTED_SLICE_NAMES),
    fc.jsonValue(),
    (sliceName, data) => {
      const {state} = deserializeSlice(
        sliceName,
        JSON.stringify({version: 1, data}),
      );

      expect(state).toEqual(sliceName === 'settings' ? DEFAULT_SETTINGS : []);
    },
  );

  fc.assert(property, PROPERTY_OPTIONS);
});
