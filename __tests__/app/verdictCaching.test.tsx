import {screen} from '@testing-library/react-native';

import {
  advanceTime,
  alternateValues,
  api,
  buildAsset,
  buildCandles,
  buildClosedQuote,
  buildHaltedQuote,
  buildMacroResponse,
  buildQuote,
  getAlerts,
  getDecision,
  getShareCard,
  getText,
  hasText,
  HOUR_MS,
  isLoading,
  MINUTE_MS,
  NOW,
  openVerdict,
  pressButton,
  pullToRefresh,
  renderApp,
  restartApp,
  services,
  suspendApp,
} from '../../test';

const PASS_MACRO = buildMacroResponse({vix: 30, us10yChange20d: 0.3});

/** Loads AAPL's verdict, then restarts the app after `elapsedMs`. */
async function cacheVerdict(elapsedMs) {
  await renderApp();
  await openVerdict();
  await restartApp({elapsedMs});
}

test('an uncached verdict takes one round trip', async () => {
  await renderApp({recentSearches: [buildAsset()]});
  api.clearRequests();
  api.delayResponses('/', 500);

  await pressButton('Apple');
  expect(api.getRequests()).toEqual(['/quote/AAPL', '/candles/AAPL?range=1y']);
  await advanceTime(500);

  expect(getDecision()).toBe('Buy');
});

test('the verdict waits for neither the news nor the track record', async () => {
  api.delayResponses('/sources', 5_000);
  api.delayResponses('range=5y', 5_000);
  await renderApp();

  await openVerdict();

  expect(getDecision()).toBe('Buy');
});

test.each([
  {market: 'open', quote: buildQuote(), minuteCount: 14, requestCount: 0},
  {market: 'open', quote: buildQuote(), minuteCount: 15, requestCount: 1},
  {
    market: 'closed',
    quote: buildClosedQuote(),
    minuteCount: 119,
    requestCount: 0,
  },
  {
    market: 'closed',
    quote: buildClosedQuote(),
    minuteCount: 120,
    requestCount: 1,
  },
])(
  'after $minuteCount minutes, a verdict cached while $market costs $requestCount quote requests',
  async ({quote, minuteCount, requestCount}) => {
    api.setAsset(quote);
    await cacheVerdict(minuteCount * MINUTE_MS);

    await pressButton('Apple');

    expect(getDecision()).toBe('Buy');
    expect(api.getRequests('/quote/')).toHaveLength(requestCount);
    expect(api.getRequests('range=1y')).toHaveLength(requestCount);
  },
);

test('pull to refresh recomputes from new market data', async () => {
  await renderApp();
  await openVerdict();
  api.macro = PASS_MACRO;

  await pullToRefresh();

  expect(getDecision()).toBe('Pass');
});

test('a slow reply does not replace that of a later refresh', async () => {
  await renderApp();
  await openVerdict();
  api.delayResponses('/quote/', 3_000);
  await pullToRefresh();
  api.clearFaultsAndDelays();
  api.setAsset(buildQuote({price: 210}));
  await pullToRefresh();

  await advanceTime(3_000);

  expect(hasText('$210.00')).toBe(true);
});

describe('an expired verdict', () => {
  test('is hidden while a fresh one loads', async () => {
    await cacheVerdict(HOUR_MS);
    api.delayResponses('/quote/', 1_000);

    await pressButton('Apple');

    expect([isLoading(), getDecision()]).toEqual([true, null]);
  });

  test('is hidden on return to the foreground, until a fresh one arrives', async () => {
    await renderApp();
    await openVerdict();
    api.macro = PASS_MACRO;
    api.delayResponses('/quote/', 1_000);

    await suspendApp(HOUR_MS);
    expect(getDecision()).toBeNull();
    await advanceTime(1_000);

    expect(getDecision()).toBe('Pass');
  });

  test('is replaced on return from Move Detail', async () => {
    await renderApp();
    await openVerdict();
    await pressButton('Why is it moving?');
    api.macro = PASS_MACRO;
    await suspendApp(HOUR_MS);

    await pressButton('Back');

    expect(getDecision()).toBe('Pass');
  });

  describe('when the request fails', () => {
    beforeEach(async () => {
      await cacheVerdict(HOUR_MS);
      api.failRequests('/quote/', 503);
      await pressButton('Apple');
    });

    test('is marked with its age', () => {
      expect(getDecision()).toBe('Buy');
      expect(hasText('Expired · 1 hour ago')).toBe(true);
      expect(getAlerts()).toEqual([
        'Can’t get current data | Showing the verdict from 1 hour ago',
      ]);
    });

    test('plays no reaction or haptic', () => {
      expect(screen.queryAllByLabelText(/^The mascot/)).toHaveLength(0);
      expect(services.triggerHaptic).not.toHaveBeenCalled();
    });

    test('is marked on the share card', async () => {
      await pressButton('Share');

      expect(getText(getShareCard())).toContain('Expired · 1 hour ago');
    });

    test('keeps its banner during a retry', async () => {
      api.delayResponses('/quote/', 5_000);

      await pullToRefresh();

      expect(getAlerts()).toHaveLength(1);
    });
  });
});

test('a verdict from a stale quote is expired at once, with the quote’s age', async () => {
  const asOf = new Date(NOW - 3 * HOUR_MS).toISOString();
  api.setAsset(buildQuote({isStale: true, asOf}));
  await renderApp();

  await openVerdict();

  expect(hasText('Expired · 3 hours ago')).toBe(true);
  expect(api.getRequests('/quote/')).toHaveLength(1);
});

test('a verdict from stale macro data recovers while the market is closed', async () => {
  api.setAsset(buildClosedQuote());
  api.macro = buildMacroResponse({isStale: true});
  await renderApp();
  await openVerdict();
  expect(hasText(/^Expired/)).toBe(true);
  api.macro = buildMacroResponse();

  await advanceTime(30_000);

  expect([getDecision(), hasText(/^Expired/)]).toEqual(['Buy', false]);
});

test('a phone whose clock is past the next open shows the verdict as expired, without a request loop', async () => {
  api.setAsset(
    buildClosedQuote({nextOpenAt: new Date(NOW - HOUR_MS).toISOString()}),
  );
  await renderApp();

  await openVerdict();
  await advanceTime(5_000);

  expect(hasText(/^Expired/)).toBe(true);
  expect(api.getRequests('/quote/')).toHaveLength(1);
});

test('a halt seen on Move Detail hides the cached verdict', async () => {
  await renderApp();
  await openVerdict();
  api.setAsset(buildHaltedQuote());

  await pressButton('Why is it moving?');
  await pressButton('Back');

  expect([getDecision(), hasText('Trading is halted')]).toEqual([null, true]);
});

test('a saved halt is not shown while the request that ends it is running', async () => {
  api.setAsset(buildHaltedQuote());
  await cacheVerdict(HOUR_MS);
  api.setAsset(buildQuote());
  api.delayResponses('/quote/', 1_000);

  await pressButton('Apple');
  expect(hasText('Trading is halted')).toBe(false);
  await advanceTime(1_000);

  expect(getDecision()).toBe('Buy');
});

test('a halt that ended while Move Detail was open is gone on return', async () => {
  api.setAsset(buildHaltedQuote());
  await renderApp();
  await openVerdict();
  api.setAsset(buildQuote());

  await pressButton('Why is it moving?');
  await pressButton('Back');

  expect(getDecision()).toBe('Buy');
});

test('a cached buy does not come back after a refresh that gave no verdict', async () => {
  await renderApp();
  await openVerdict();
  api.setAsset(buildQuote(), {
    candles: buildCandles(alternateValues(20, 200, 250)),
  });
  await pullToRefresh();
  await pressButton('Back');

  await pressButton('Apple');

  expect(hasText('Too volatile to price')).toBe(true);
});
