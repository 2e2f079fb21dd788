import {
  addFavorite,
  saveQuotes,
  saveVerdict,
  selectQuote,
  selectSavedQuote,
  selectStoredVerdict,
  selectWatchlistCurrentAt,
  type AppStore,
} from '../../src/store';
import {updateCache} from '../../src/store/boundedCache';
import {
  buildAsset,
  buildCachedVerdict,
  buildCoinAsset,
  buildQuote,
  buildStore,
  buildSymbols,
  NOW,
} from '../../test/builders';

const storedVerdict = buildCachedVerdict();
let store: AppStore;

function saveVerdicts(symbols: string[]) {
  symbols.forEach(symbol =>
    store.dispatch(
      saveVerdict({...storedVerdict, quote: buildQuote({symbol})}),
    ),
  );
}

beforeEach(async () => {
  jest.setSystemTime(NOW);
  store = await buildStore();
});

describe('verdict cache', () => {
  test("replaces a symbol's verdict", () => {
    const newer = buildCachedVerdict({now: NOW + 1});
    store.dispatch(saveVerdict(storedVerdict));

    store.dispatch(saveVerdict(newer));

    expect(store.getState().verdicts).toEqual([newer]);
  });

  test('keeps a coin apart from a stock with the same ticker', () => {
    saveVerdicts(['BTC', buildCoinAsset().symbol]);

    expect(store.getState().verdicts).toHaveLength(2);
  });

  test('evicts the oldest beyond 100', () => {
    saveVerdicts(buildSymbols(101));

    expect(store.getState().verdicts).toHaveLength(100);
    expect(selectStoredVerdict(store.getState(), 'S0')).toBeUndefined();
  });

  test("keeps a favorite's verdict while older than the evicted ones", () => {
    store.dispatch(addFavorite(buildAsset({symbol: 'S0'})));

    saveVerdicts(buildSymbols(110));

    expect(selectStoredVerdict(store.getState(), 'S0')).toBeDefined();
  });

  test.each(['halted', 'delisted'] as const)(
    'drops only the verdict of a %s quote',
    status => {
      saveVerdicts(['AAPL', 'KO']);

      store.dispatch(
        saveQuotes([buildQuote({status}), buildQuote({symbol: 'KO'})]),
      );

      expect(store.getState().verdicts.map(({quote}) => quote.symbol)).toEqual([
        'KO',
      ]);
    },
  );

  test('is untouched by an active quote', () => {
    saveVerdicts(['AAPL']);
    const {verdicts} = store.getState();

    store.dispatch(saveQuotes([buildQuote()]));

    expect(store.getState().verdicts).toBe(verdicts);
  });
});

describe('quote cache', () => {
  test('holds the quote with the time saved', () => {
    store.dispatch(saveQuotes([buildQuote()]));

    expect(selectSavedQuote(store.getState(), 'AAPL')).toEqual({
      quote: buildQuote(),
      savedAt: '2027-01-08T15:42:00.000Z',
    });
  });

  test('keeps the same quote object when a refresh brings an equal one', () => {
    const quote = buildQuote();
    store.dispatch(saveQuotes([quote]));

    store.dispatch(saveQuotes([buildQuote()]));

    expect(selectQuote(store.getState(), 'AAPL')).toBe(quote);
  });

  test.each([
    ['2027-01-08T15:41:00Z', 200],
    ['2027-01-08T15:43:00Z', 190],
  ])('after a stale quote of %s has price %d', (asOf, expected) => {
    store.dispatch(
      saveQuotes([buildQuote({price: 200, asOf: '2027-01-08T15:42:00Z'})]),
    );

    store.dispatch(saveQuotes([buildQuote({price: 190, asOf, isStale: true})]));

    expect(selectQuote(store.getState(), 'AAPL')?.price).toBe(expected);
  });

  test("is bounded and never evicts a favorite's quote", () => {
    store.dispatch(addFavorite(buildAsset()));
    store.dispatch(saveQuotes([buildQuote()]));

    store.dispatch(
      saveQuotes(buildSymbols(300).map(symbol => buildQuote({symbol}))),
    );

    expect(store.getState().quotes).toHaveLength(150);
    expect(selectQuote(store.getState(), 'AAPL')).toBeDefined();
  });
});

describe("the time of the watchlist's prices", () => {
  const OLD_TIME = '2027-01-07T21:00:00Z';

  beforeEach(() => {
    store.dispatch(addFavorite(buildAsset()));
    store.dispatch(addFavorite(buildAsset({symbol: 'KO'})));
  });

  test('is null without quotes', () => {
    expect(selectWatchlistCurrentAt(store.getState())).toBeNull();
  });

  test('is the time of its oldest stale quote', () => {
    store.dispatch(
      saveQuotes([
        buildQuote(),
        buildQuote({symbol: 'KO', asOf: OLD_TIME, isStale: true}),
      ]),
    );

    expect(selectWatchlistCurrentAt(store.getState())).toBe(OLD_TIME);
  });

  test.each([
    ['a fresh closing price', {symbol: 'KO'}],
    ['a halted favorite', {symbol: 'KO', isStale: true, status: 'halted'}],
    ['an asset that is not a favorite', {symbol: 'TSLA', isStale: true}],
  ] as const)('is the time saved despite the age of %s', (_name, overrides) => {
    store.dispatch(
      saveQuotes([buildQuote(), buildQuote({...overrides, asOf: OLD_TIME})]),
    );

    expect(selectWatchlistCurrentAt(store.getState())).toBe(
      '2027-01-08T15:42:00.000Z',
    );
  });
});

test('a cache evicts the oldest entries beyond its JSON length limit', () => {
  const [newest, ...older] = buildSymbols(3).map(symbol => ({
    quote: buildQuote({symbol}),
  }));
  const limits = {
    maxEntryCount: 100,
    maxJsonLength: 2 * JSON.stringify(newest).length,
  };

  const cache = updateCache(
    older,
    {entries: [newest!], favoriteSymbols: []},
    limits,
  );

  expect(cache.map(({quote}) => quote.symbol)).toEqual(['S0', 'S1']);
});
