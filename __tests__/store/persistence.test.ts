import {
  addFavorite,
  addRecentSearch,
  completeOnboarding,
  createAppStore,
  removeFavorite,
  saveQuotes,
  saveVerdict,
  selectFavoriteSymbols,
  selectIsRehydrated,
  selectStorageError,
  setLevel,
  type AppStore,
} from '../../src/store';
import {
  buildAsset,
  buildCachedVerdict,
  buildCandlesResponse,
  buildCoinAsset,
  buildCyclicalCandles,
  buildQuote,
  buildStore,
  buildSymbols,
  flushStorageWrites,
  MemoryStorage,
} from '../../test/builders';

const WATCHLIST_KEY = 'stock-advisor/watchlist';
const VERDICTS_KEY = 'stock-advisor/verdicts';

let storage: MemoryStorage;
let store: AppStore;

async function restartApp() {
  await flushStorageWrites();
  store = await buildStore(storage);
}

async function addFavoriteAndFlush(symbol: string) {
  store.dispatch(addFavorite(buildAsset({symbol})));
  await flushStorageWrites();
}

function setStoredVersion(key: string, version: number) {
  storage.items.set(
    key,
    JSON.stringify({...JSON.parse(storage.items.get(key)!), version}),
  );
}

beforeEach(async () => {
  storage = new MemoryStorage();
  store = await buildStore(storage);
  store.dispatch(completeOnboarding('expert'));
  store.dispatch(addFavorite(buildAsset()));
  store.dispatch(addRecentSearch(buildAsset()));
  store.dispatch(saveQuotes([buildQuote()]));
  store.dispatch(saveVerdict(buildCachedVerdict()));
  await flushStorageWrites();
});

test('every slice survives a restart', async () => {
  const expected = store.getState();

  await restartApp();

  expect(store.getState()).toEqual(expected);
});

test('each slice has its own versioned key', () => {
  const versions = Object.fromEntries(
    [...storage.items].map(([key, json]) => [key, JSON.parse(json).version]),
  );

  expect(versions).toEqual({
    'stock-advisor/settings': 1,
    'stock-advisor/watchlist': 1,
    'stock-advisor/recentSearches': 1,
    'stock-advisor/quotes': 1,
    'stock-advisor/verdicts': 1,
  });
});

test('only a changed slice is written', async () => {
  await restartApp();
  const setItem = jest.spyOn(storage, 'setItem');

  await addFavoriteAndFlush('KO');

  expect(setItem.mock.calls.map(([key]) => key)).toEqual([WATCHLIST_KEY]);
});

test('nothing is written before loading ends', async () => {
  jest.spyOn(storage, 'getItem').mockReturnValue(new Promise(() => {}));
  const setItem = jest.spyOn(storage, 'setItem');
  store = createAppStore(storage);

  await addFavoriteAndFlush('KO');

  expect(selectIsRehydrated(store.getState())).toBe(false);
  expect(setItem).not.toHaveBeenCalled();
});

test('a change undone during a slow write is not left on disk', async () => {
  const setItem = storage.setItem.bind(storage);
  jest.spyOn(storage, 'setItem').mockImplementationOnce(async (key, value) => {
    await new Promise<void>(resolve => setTimeout(resolve, 1_500));
    await setItem(key, value);
  });
  await addFavoriteAndFlush('KO');

  store.dispatch(removeFavorite('KO'));
  await restartApp();

  expect(selectFavoriteSymbols(store.getState())).toEqual(['AAPL']);
});

test('full lists and caches of coins total under 2 MB', async () => {
  const candles = buildCyclicalCandles(400, {includesWeekends: true});
  const storedVerdict = buildCachedVerdict({
    candlesResponse: buildCandlesResponse({candles}),
  });
  const recentCloses = candles.slice(-31).map(({close}) => close);
  for (const symbol of buildSymbols(160)) {
    const asset = buildCoinAsset({
      symbol,
      name: 'N'.repeat(100),
      nameKo: '가'.repeat(50),
    });
    const quote = buildQuote({asset, recentCloses});
    store.dispatch(addFavorite(asset));
    store.dispatch(addRecentSearch(asset));
    store.dispatch(saveQuotes([quote]));
    store.dispatch(saveVerdict({...storedVerdict, quote}));
  }

  await flushStorageWrites();

  const byteCount = Buffer.byteLength([...storage.items.values()].join(''));
  expect(byteCount).toBeGreaterThan(1_500_000);
  expect(byteCount).toBeLessThan(2_000_000);
});

describe('after a failed read of the watchlist', () => {
  beforeEach(async () => {
    storage.unreadableKeys.add(WATCHLIST_KEY);
    await restartApp();
  });

  test('the error is load_failed', () => {
    expect(selectStorageError(store.getState())).toBe('load_failed');
  });

  test('the stored favorites are not overwritten', async () => {
    await addFavoriteAndFlush('KO');

    storage.unreadableKeys.clear();
    await restartApp();

    expect(selectFavoriteSymbols(store.getState())).toEqual(['AAPL']);
  });

  test('the settings still load and save', async () => {
    store.dispatch(setLevel('intermediate'));

    await restartApp();

    expect(store.getState().settings).toMatchObject({
      onboarded: true,
      level: 'intermediate',
    });
  });
});

test('a failed read of a cache is no error and costs no favorite', async () => {
  storage.unreadableKeys.add(VERDICTS_KEY);

  await restartApp();

  expect(selectStorageError(store.getState())).toBeNull();
  expect(selectFavoriteSymbols(store.getState())).toEqual(['AAPL']);
});

describe('a watchlist written by a newer version', () => {
  beforeEach(async () => {
    setStoredVersion(WATCHLIST_KEY, 2);
    await restartApp();
  });

  test('shows its readable favorites', () => {
    expect(selectFavoriteSymbols(store.getState())).toEqual(['AAPL']);
  });

  test('gives the error newer_version', () => {
    expect(selectStorageError(store.getState())).toBe('newer_version');
  });

  test('is not overwritten', async () => {
    const expected = storage.items.get(WATCHLIST_KEY);

    await addFavoriteAndFlush('KO');

    expect(storage.items.get(WATCHLIST_KEY)).toBe(expected);
  });
});

describe('on a full disk', () => {
  test('the caches are dropped to save a favorite', async () => {
    storage.capacity = storage.getTotalLength();

    await addFavoriteAndFlush('KO');

    expect(selectStorageError(store.getState())).toBeNull();
    await restartApp();
    expect(selectFavoriteSymbols(store.getState())).toEqual(['AAPL', 'KO']);
    expect(store.getState().verdicts).toEqual([]);
  });

  test('a cache that cannot be saved is no error and stays in memory', async () => {
    storage.capacity = storage.getTotalLength();

    store.dispatch(
      saveVerdict(buildCachedVerdict({quote: buildQuote({symbol: 'KO'})})),
    );
    await flushStorageWrites();

    expect(selectStorageError(store.getState())).toBeNull();
    expect(store.getState().verdicts).toHaveLength(2);
  });

  test('a verdict removed by a halt does not return after a restart', async () => {
    storage.capacity = 0;

    store.dispatch(saveQuotes([buildQuote({status: 'halted'})]));
    await restartApp();

    expect(store.getState().verdicts).toEqual([]);
  });

  test('a favorite that cannot be saved gives save_failed and stays in memory', async () => {
    storage.capacity = 0;

    await addFavoriteAndFlush('KO');

    expect(selectStorageError(store.getState())).toBe('save_failed');
    expect(selectFavoriteSymbols(store.getState())).toEqual(['AAPL', 'KO']);
  });

  test('a failed save keeps the stored favorites', async () => {
    storage.capacity = 0;

    await addFavoriteAndFlush('KO');
    await restartApp();

    expect(selectFavoriteSymbols(store.getState())).toEqual(['AAPL']);
  });

  test('a failed save is retried with the next write of any slice', async () => {
    storage.capacity = 0;
    await addFavoriteAndFlush('KO');
    storage.capacity = Infinity;

    store.dispatch(saveQuotes([buildQuote({price: 201})]));
    await flushStorageWrites();

    expect(selectStorageError(store.getState())).toBeNull();
    await restartApp();
    expect(selectFavoriteSymbols(store.getState())).toEqual(['AAPL', 'KO']);
  });
});
