import {
  addFavorite,
  markVerdictOpened,
  removeFavorite,
  restoreFavorite,
  saveQuotes,
  saveVerdict,
  selectFavorites,
  selectFavoriteSymbols,
  selectHasVerdictChanged,
  selectIsFavorite,
  selectSortedFavorites,
  setWatchlistSort,
} from '../../src/store';
import {
  buildAsset,
  buildCachedVerdict,
  buildCoinAsset,
  buildMacroResponse,
  buildQuote,
  buildStore,
  buildSymbols,
} from '../../test/builders';

async function buildStoreWithFavorites(symbols: string[]) {
  const store = await buildStore();
  symbols.forEach(symbol => store.dispatch(addFavorite(buildAsset({symbol}))));
  return store;
}

describe('adding', () => {
  test('appends the asset', async () => {
    const store = await buildStoreWithFavorites(['KO']);

    expect(store.dispatch(addFavorite(buildAsset()))).toBe('added');
    expect(selectFavorites(store.getState())[1]?.asset).toEqual(buildAsset());
  });

  test('ignores a duplicate', async () => {
    const store = await buildStoreWithFavorites(['BRK-B']);

    expect(store.dispatch(addFavorite(buildAsset({symbol: 'BRK-B'})))).toBe(
      'duplicate',
    );
    expect(selectFavoriteSymbols(store.getState())).toEqual(['BRK-B']);
  });

  test('keeps a coin apart from a stock with the same ticker', async () => {
    const store = await buildStoreWithFavorites(['BTC']);

    expect(store.dispatch(addFavorite(buildCoinAsset()))).toBe('added');
  });

  test.each([
    [49, 'added', true],
    [50, 'limit_reached', false],
  ])('to %d favorites gives %s', async (favoriteCount, outcome, isFavorite) => {
    const store = await buildStoreWithFavorites(buildSymbols(favoriteCount));

    expect(store.dispatch(addFavorite(buildAsset()))).toBe(outcome);
    expect(selectIsFavorite(store.getState(), 'AAPL')).toBe(isFavorite);
  });

  test('reports a duplicate, not the limit, on a full watchlist', async () => {
    const store = await buildStoreWithFavorites(buildSymbols(50));

    expect(store.dispatch(addFavorite(buildAsset({symbol: 'S0'})))).toBe(
      'duplicate',
    );
  });
});

describe('removing', () => {
  test('deletes only that favorite', async () => {
    const store = await buildStoreWithFavorites(['A', 'B', 'C']);

    store.dispatch(removeFavorite('B'));

    expect(selectFavoriteSymbols(store.getState())).toEqual(['A', 'C']);
  });

  test('returns null for a symbol that is not a favorite', async () => {
    const store = await buildStoreWithFavorites(['A']);

    expect(store.dispatch(removeFavorite('B'))).toBeNull();
  });

  test('is undone to the same index', async () => {
    const store = await buildStoreWithFavorites(['A', 'B', 'C']);
    const favorites = selectFavorites(store.getState());
    const removed = store.dispatch(removeFavorite('B'));

    store.dispatch(restoreFavorite(removed!));

    expect(selectFavorites(store.getState())).toEqual(favorites);
  });

  test('is not undone past the limit', async () => {
    const store = await buildStoreWithFavorites(buildSymbols(50));
    const removed = store.dispatch(removeFavorite('S0'));
    store.dispatch(addFavorite(buildAsset()));

    expect(store.dispatch(restoreFavorite(removed!))).toBe('limit_reached');
    expect(selectFavorites(store.getState())).toHaveLength(50);
  });
});

test('a delisted asset stays a favorite', async () => {
  const store = await buildStoreWithFavorites(['AAPL']);

  store.dispatch(saveQuotes([buildQuote({status: 'delisted'})]));

  expect(selectIsFavorite(store.getState(), 'AAPL')).toBe(true);
});

describe('sorting', () => {
  test.each([
    ['added', ['NONE', 'FLAT', 'UP', 'DOWN']],
    ['change', ['DOWN', 'UP', 'FLAT', 'NONE']],
  ] as const)('by %s gives %j', async (sort, expected) => {
    const store = await buildStoreWithFavorites(['NONE', 'FLAT', 'UP', 'DOWN']);
    store.dispatch(
      saveQuotes([
        buildQuote({symbol: 'FLAT', changePct: 0}),
        buildQuote({symbol: 'UP', changePct: 2}),
        buildQuote({symbol: 'DOWN', changePct: -5}),
      ]),
    );

    store.dispatch(setWatchlistSort(sort));

    expect(
      selectSortedFavorites(store.getState()).map(({asset}) => asset.symbol),
    ).toEqual(expected);
  });

  test('keeps the same array when a refresh leaves the order unchanged', async () => {
    const store = await buildStoreWithFavorites(['AAPL', 'KO']);
    const sorted = selectSortedFavorites(store.getState());

    store.dispatch(saveQuotes([buildQuote()]));

    expect(selectSortedFavorites(store.getState())).toBe(sorted);
  });
});

describe('the changed mark', () => {
  const buy = buildCachedVerdict();
  const pass = buildCachedVerdict({
    macroResponse: buildMacroResponse({kospi: 'down'}),
  });

  async function buildStoreWithOpenedBuy() {
    const store = await buildStore();
    store.dispatch(saveVerdict(buy));
    store.dispatch(addFavorite(buildAsset()));
    return store;
  }

  test.each([
    ['buy', buy, false],
    ['pass', pass, true],
  ])(
    'after an opened buy and a new %s',
    async (_decision, storedVerdict, expected) => {
      const store = await buildStoreWithOpenedBuy();

      store.dispatch(saveVerdict(storedVerdict));

      expect(selectHasVerdictChanged(store.getState(), 'AAPL')).toBe(expected);
    },
  );

  test('is cleared by opening the verdict', async () => {
    const store = await buildStoreWithOpenedBuy();
    store.dispatch(saveVerdict(pass));

    store.dispatch(markVerdictOpened({symbol: 'AAPL', decision: 'pass'}));

    expect(selectHasVerdictChanged(store.getState(), 'AAPL')).toBe(false);
  });

  test('is absent for a verdict that was never opened', async () => {
    const store = await buildStoreWithFavorites(['AAPL']);

    store.dispatch(saveVerdict(pass));

    expect(selectHasVerdictChanged(store.getState(), 'AAPL')).toBe(false);
  });
});
