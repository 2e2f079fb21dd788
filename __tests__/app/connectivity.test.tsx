import NetInfo from '@react-native-community/netinfo';

import {API_URL} from '../../test/api/ApiStandIn';
import {
  advanceTime,
  api,
  buildAsset,
  buildClosedQuote,
  buildKoreanAsset,
  buildQuote,
  device,
  getAlerts,
  getDecision,
  getFavoriteRows,
  hasText,
  HOUR_MS,
  MINUTE_MS,
  NOW,
  openTab,
  openVerdict,
  pressButton,
  pressLink,
  renderApp,
  restartApp,
  setAppState,
  setConnected,
} from '../../test';

const POLL_INTERVAL_MS = 30_000;
const FAVORITES = {favorites: [buildAsset()]};

test('the reachability check points at our own server', async () => {
  await renderApp();

  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({reachabilityUrl: `${API_URL}/status`}),
  );
});

describe('after a cold start while offline', () => {
  beforeEach(async () => {
    await renderApp({...FAVORITES, recentSearches: [buildKoreanAsset()]});
    await restartApp({elapsedMs: 2 * HOUR_MS, isConnected: false});
  });

  test('Move Detail shows the last quote with its age', async () => {
    await pressButton(/Apple/);

    expect(hasText('$200.00')).toBe(true);
    expect(getAlerts()).toEqual([
      'You’re offline | Showing prices from 2 hours ago',
    ]);
  });

  test('a cached verdict opens with its age', async () => {
    await pressButton(/Apple/);
    await pressButton('Buy or pass?');

    expect(getDecision()).toBe('Buy');
    expect(getAlerts()).toEqual([
      'You’re offline | Showing the verdict from 2 hours ago',
    ]);
  });

  test('a verdict without a cache is disabled until the connection returns', async () => {
    api.setAssets([buildKoreanAsset()]);
    await pressButton('Samsung Electronics');
    expect(hasText(/^There is no saved verdict for Samsung/)).toBe(true);

    await setConnected(true);

    expect(getDecision()).toBe('Buy');
  });

  test('reconnecting refreshes prices, verdicts and the market trend', async () => {
    api.setAsset(buildQuote({price: 210}));

    await setConnected(true);

    expect(getFavoriteRows()).toEqual([
      'Apple | AAPL | Buy | $210.00 | +1.24%',
    ]);
    expect([hasText('Supportive'), getAlerts()]).toEqual([true, []]);
  });
});

test('losing the connection marks the prices on screen at once', async () => {
  await renderApp(FAVORITES);

  await setConnected(false);

  expect(getAlerts()).toEqual([
    'You’re offline | Showing prices from just now',
  ]);
});

test('successful requests show no banner, although NetInfo reports offline', async () => {
  device.setConnected(false);
  api.requiresConnection = false;

  await renderApp(FAVORITES);

  expect([hasText('$200.00'), getAlerts()]).toEqual([true, []]);
});

describe('a request that takes over 8 s', () => {
  const BANNER = 'The connection is slow | Showing prices from 1 hour ago';

  beforeEach(async () => {
    await renderApp(FAVORITES);
    api.delayResponses('/quote', 9_000);
    await restartApp({elapsedMs: HOUR_MS});
    await advanceTime(8_000);
  });

  test('leaves the saved prices under a banner', () => {
    expect([hasText('$200.00'), getAlerts()]).toEqual([true, [BANNER]]);
  });

  test('keeps the banner while the next attempt runs', async () => {
    await advanceTime(POLL_INTERVAL_MS + 1_000);

    expect(api.getRequests('/quotes')).toHaveLength(2);
    expect(getAlerts()).toEqual([BANNER]);
  });

  test('is retried at once from the banner', async () => {
    api.clearFaultsAndDelays();

    await pressButton('Refresh');

    expect(getAlerts()).toEqual([]);
  });

  test('is retried until it succeeds', async () => {
    api.clearFaultsAndDelays();

    await advanceTime(POLL_INTERVAL_MS);

    expect(getAlerts()).toEqual([]);
  });
});

describe.each([
  {
    name: 'the watchlist',
    urlPart: '/quotes',
    openScreen: () => openTab('Watchlist'),
  },
  {name: 'Movers', urlPart: '/movers', openScreen: () => openTab('Movers')},
  {
    name: 'Move Detail',
    urlPart: '/quote/',
    openScreen: () => pressButton(/Apple/),
  },
  {name: 'Verdict Result', urlPart: '/quote/', openScreen: () => openVerdict()},
])('$name', ({urlPart, openScreen}) => {
  function setQuote(quote) {
    api.setAsset(quote);
    api.movers['NASDAQ gainers'] = [quote];
  }

  async function showScreen(quote) {
    setQuote(quote);
    await renderApp(FAVORITES);
    await openScreen();
    api.clearRequests();
  }

  test('refreshes its price while the market is open', async () => {
    await showScreen(buildQuote());
    setQuote(buildQuote({price: 210}));

    await advanceTime(POLL_INTERVAL_MS);

    expect(hasText('$210.00')).toBe(true);
    expect(api.getRequests(urlPart)).toHaveLength(1);
  });

  test('waits for the open while the market is closed', async () => {
    const nextOpenAt = new Date(NOW + 2 * MINUTE_MS).toISOString();
    await showScreen(buildClosedQuote({nextOpenAt}));
    setQuote(buildQuote({price: 210}));

    await advanceTime(2 * MINUTE_MS - 1_000);
    expect(api.getRequests(urlPart)).toEqual([]);
    await advanceTime(POLL_INTERVAL_MS);

    expect(hasText('$210.00')).toBe(true);
  });

  test('requests nothing in the background, and refreshes on return', async () => {
    await showScreen(buildQuote());
    setQuote(buildQuote({price: 210}));

    await setAppState('background');
    jest.setSystemTime(NOW + HOUR_MS);
    await advanceTime(2 * MINUTE_MS);
    expect(api.getRequests()).toEqual([]);
    await setAppState('active');

    expect(hasText('$210.00')).toBe(true);
  });
});

test('tabs that are out of view request nothing', async () => {
  await renderApp(FAVORITES);
  await openTab('Movers');
  await openTab('Watchlist');
  await openTab('Settings');
  api.clearRequests();

  await advanceTime(6 * MINUTE_MS);

  expect(api.getRequests()).toEqual([]);
});

test('screens under the in-app browser request nothing', async () => {
  await renderApp(FAVORITES);
  await openVerdict();
  await pressButton('Why is it moving?');
  await pressLink(/Example Wire/);
  api.clearRequests();

  await advanceTime(3 * MINUTE_MS);

  expect(api.getRequests()).toEqual([]);
});
