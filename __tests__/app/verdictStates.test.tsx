import {screen} from '@testing-library/react-native';

import {
  advanceTime,
  alternateValues,
  api,
  buildAsset,
  buildBuyCandles,
  buildCandles,
  buildCoinAsset,
  buildHaltedQuote,
  buildMacroPoints,
  buildMacroResponse,
  buildQuote,
  buildSources,
  getAlerts,
  getButton,
  getDecision,
  getHeading,
  hasText,
  isLoading,
  MINUTE_MS,
  openVerdict,
  pressButton,
  renderApp,
  repeatValue,
  services,
} from '../../test';

const DISCLAIMER = /^For reference only\. This is not investment advice/;

async function showVerdict() {
  await renderApp();
  await openVerdict();
}

test('a skeleton is shown until the inputs arrive', async () => {
  api.delayResponses('/quote/', 1_000);
  await showVerdict();
  expect([isLoading(), getDecision()]).toEqual([true, null]);

  await advanceTime(1_000);

  expect([isLoading(), getDecision()]).toEqual([false, 'Buy']);
});

test('a buy gives the gap to the ceiling, the value line and the disclaimer', async () => {
  await showVerdict();

  expect(
    getButton('Pay no more than, $191.80, 4.1% below the price'),
  ).toBeOnTheScreen();
  expect(hasText(/^No margin of safety/)).toBe(true);
  expect(hasText(DISCLAIMER)).toBe(true);
});

test('a pass gives a price to check again, and is no signal to sell', async () => {
  api.macro = buildMacroResponse({kospi: 'down'});

  await showVerdict();

  expect(getButton(/^Wait below, \$191\.80/)).toBeOnTheScreen();
  expect(hasText(/^\$191\.80 is a price at which to check again/)).toBe(true);
  expect(hasText(/A pass is not a signal to sell/)).toBe(true);
});

test('under 200 closes, the verdict is labelled "Short history"', async () => {
  api.setAsset(buildQuote(), {candles: buildBuyCandles().slice(-140)});

  await showVerdict();

  expect(hasText('Short history')).toBe(true);
  expect(getHeading(/^Since Jun \d+, 2026$/)).toBeOnTheScreen();
});

test.each([
  {zScore: 2.99, alerts: []},
  {
    zScore: -3,
    alerts: [
      'The latest move is extreme | It is 3.0× the usual daily move. Find out why first.',
    ],
  },
])('the extreme warning at z = $zScore', async ({zScore, alerts}) => {
  api.setAsset(buildQuote({zScore}));

  await showVerdict();

  expect(getAlerts()).toEqual(alerts);
});

test('at most three headlines are listed', async () => {
  api.setAsset(buildQuote(), {sources: buildSources(8)});

  await showVerdict();

  expect(screen.getAllByRole('link')).toHaveLength(3);
});

test('a price of 0.00000644 keeps its significant digits', async () => {
  const asset = buildCoinAsset({symbol: 'SHIB-USD', currency: 'USD'});
  api.setAsset(buildQuote({asset, price: 0.00000644}));
  await renderApp();

  await openVerdict('SHIB-USD');

  expect(hasText('$0.00000644')).toBe(true);
  expect(getButton(/^Pay no more than, \$0\.000006176,/)).toBeOnTheScreen();
});

describe('no verdict', () => {
  test.each([
    {title: 'Trading is halted', quote: buildHaltedQuote()},
    {title: 'No longer listed', quote: buildHaltedQuote({status: 'delisted'})},
    {title: 'Too new to judge', candles: buildBuyCandles().slice(-60)},
    {
      title: 'The price barely moves',
      candles: buildCandles(repeatValue(200, 250)),
    },
    {
      title: 'Too volatile to price',
      candles: buildCandles(alternateValues(20, 200, 250)),
    },
  ])(
    '"$title" shows the price and no decision',
    async ({title, quote = buildQuote(), candles = buildBuyCandles()}) => {
      api.setAsset(quote, {candles});

      await showVerdict();

      expect(getHeading('No verdict')).toBeOnTheScreen();
      expect([hasText(title), hasText('$200.00')]).toEqual([true, true]);
      expect(services.triggerHaptic).not.toHaveBeenCalled();
    },
  );

  test('a halted asset shows its last close even when its candles fail', async () => {
    api.setAsset(buildHaltedQuote());
    api.failRequests('/candles', 503);

    await showVerdict();

    expect(hasText('Last close')).toBe(true);
    expect(hasText('Jan 7, 2027 · as of close')).toBe(true);
  });

  test('a missing macro series never counts as zero', async () => {
    api.macro = buildMacroResponse({macroPoints: buildMacroPoints().slice(1)});

    await showVerdict();

    expect(hasText('Market data is missing')).toBe(true);
  });

  test('Retry requests outdated market data again', async () => {
    api.macro = buildMacroResponse({endDate: '2026-12-01'});
    await showVerdict();
    api.macro = buildMacroResponse();

    await pressButton('Retry');

    expect(getDecision()).toBe('Buy');
  });
});

describe('failures with nothing saved', () => {
  test.each([
    {urlPart: '/quote/', fault: 503, heading: 'Can’t get current data'},
    {urlPart: '/candles', fault: 503, heading: 'Can’t get current data'},
    {urlPart: '/macro', fault: 503, heading: 'Can’t get current data'},
    {urlPart: '/quote/', fault: 'html', heading: 'Can’t get current data'},
    {urlPart: '/quote/', fault: 429, heading: 'Too many requests'},
    {
      urlPart: '/quote/',
      fault: 'unreachable',
      heading: 'Can’t reach the server',
    },
  ])(
    '$fault on $urlPart gives "$heading"',
    async ({urlPart, fault, heading}) => {
      api.failRequests(urlPart, fault);

      await showVerdict();

      expect(getHeading(heading)).toBeOnTheScreen();
    },
  );

  test('"Try again" loads the verdict', async () => {
    api.failRequests('/quote/', 503);
    await showVerdict();
    api.clearFaultsAndDelays();

    await pressButton('Try again');

    expect(getDecision()).toBe('Buy');
  });

  test('the message stays on screen during an automatic retry', async () => {
    api.failRequests('/quote/', 503);
    await showVerdict();
    api.delayResponses('/quote/', 5_000);

    await advanceTime(31_000);

    expect(api.getRequests('/quote/')).toHaveLength(2);
    expect(getHeading('Can’t get current data')).toBeOnTheScreen();
  });
});

describe('an unknown symbol', () => {
  beforeEach(async () => {
    await renderApp({recentSearches: [buildAsset({symbol: 'GONE'})]});
    await pressButton('Apple');
  });

  test('gives "Not found", with a suggestion that opens its verdict', async () => {
    expect(hasText('Not found')).toBe(true);

    await pressButton('Apple, AAPL, NASDAQ');

    expect(getDecision()).toBe('Buy');
  });

  test('is not requested again', async () => {
    await advanceTime(MINUTE_MS);

    expect(api.getRequests('/quote/')).toEqual(['/quote/GONE']);
  });
});
