import {screen} from '@testing-library/react-native';
import {PixelRatio, Platform} from 'react-native';
import {captureRef} from 'react-native-view-shot';

import ShareCard from '../../src/screens/VerdictResult/ShareCard';
import {setCashAmount} from '../../src/store';
import {
  api,
  buildAsset,
  buildAssets,
  buildMacroResponse,
  buildQuote,
  getAlerts,
  getButton,
  getDecision,
  getFavoriteRows,
  getHeading,
  getShareCard,
  getText,
  HOUR_MS,
  launchApp,
  openMoveDetail,
  openTab,
  openVerdict,
  PNG_DATA_URI,
  pressButton,
  renderApp,
  restartApp,
  searchFor,
  selectOption,
  services,
  shareVerdict,
} from '../../test';

afterEach(() => jest.restoreAllMocks());

test('1: a fresh install asks for the level, then opens Home with an empty watchlist', async () => {
  await launchApp();
  expect(getHeading('What’s your investing level?')).toBeOnTheScreen();

  await selectOption('Beginner');
  await pressButton('Start');

  expect(screen.getByRole('searchbox')).toBeOnTheScreen();
  expect(screen.getByText('No favorites yet')).toBeOnTheScreen();
});

test('2: searching AAPL leads to a decision, score, ceiling, allocation and three macro values', async () => {
  await renderApp();

  await searchFor('AAPL');
  await pressButton('Apple, AAPL, NASDAQ');

  expect(getDecision()).toBe('Buy');
  expect(screen.getByText('$200.00')).toBeOnTheScreen();
  expect(getButton(/^Trend, 70 \/ 100/)).toBeOnTheScreen();
  expect(getButton(/^Pay no more than, \$191\.80/)).toBeOnTheScreen();
  expect(getButton(/^Share of your cash, 12\.3%/)).toBeOnTheScreen();
  expect(getButton('VIX, 16.40, Down')).toBeOnTheScreen();
  expect(getButton('US 10Y, 4.18%, Up')).toBeOnTheScreen();
  expect(getButton('Dollar, 101.2, Down')).toBeOnTheScreen();
});

test('3: trend 70, regime +1, penalty 0 and a 20% drawdown give a buy with a thumbs-up', async () => {
  await renderApp();

  await openVerdict();

  expect(getButton(/^Trend, 70 \/ 100, Check met/)).toBeOnTheScreen();
  expect(getButton(/^Market, \+1, Check met/)).toBeOnTheScreen();
  expect(getButton(/^Macro, 0 warnings, Check met/)).toBeOnTheScreen();
  expect(getButton(/^Risk, 20\.0%, Check met/)).toBeOnTheScreen();
  expect(getDecision()).toBe('Buy');
  expect(screen.getByLabelText('The mascot gives a thumbs-up')).toBeVisible();
});

test('4: VIX 30 and a yield up 0.3 give a pass, a wave-off and no allocation', async () => {
  api.macro = buildMacroResponse({vix: 30, us10yChange20d: 0.3});
  await renderApp();

  await openVerdict();

  expect(getButton(/^Macro, 2 warnings, Check not met/)).toBeOnTheScreen();
  expect(getDecision()).toBe('Pass');
  expect(screen.getByLabelText('The mascot waves it off')).toBeVisible();
  expect(getButton(/^Share of your cash, 0%/)).toBeOnTheScreen();
});

test('5: "Why is it moving?" opens Move Detail for the same symbol', async () => {
  await renderApp();
  await openVerdict();

  await pressButton('Why is it moving?');

  expect(getHeading('How big is this move?')).toBeOnTheScreen();
  expect(screen.getByText('AAPL · NASDAQ')).toBeOnTheScreen();
});

test('6: "Buy or pass?" opens Verdict Result for the same symbol', async () => {
  await renderApp();
  await openMoveDetail();

  await pressButton('Buy or pass?');

  expect(getDecision()).toBe('Buy');
  expect(screen.getByText('AAPL · NASDAQ')).toBeOnTheScreen();
});

test('7: KOSDAQ losers are 20 rows in ascending order, with a badge at z = −2.5', async () => {
  api.movers['KOSDAQ losers'] = buildAssets(20).map((asset, index) =>
    buildQuote({
      asset: {...asset, market: 'KOSDAQ', currency: 'KRW'},
      price: 9_000,
      changePct: index - 20,
      zScore: index === 0 ? -2.5 : -1,
    }),
  );
  await renderApp();
  await openTab('Movers');

  await selectOption('KOSDAQ');
  await selectOption('Losers');

  const rows = screen.getAllByTestId('mover').map(getText);
  expect(rows).toHaveLength(20);
  expect(rows[0]).toBe('1 | Stock S0 | ₩9,000 | Unusual | −20.00%');
  expect(rows[1]).toBe('2 | Stock S1 | ₩9,000 | −19.00%');
  expect(rows[19]).toBe('20 | Stock S19 | ₩9,000 | −1.00%');
});

test('8: adding twice shows the duplicate toast and lists one row with its change', async () => {
  await renderApp();
  await openVerdict();

  await pressButton('Add to watchlist');
  expect(screen.getByText('Added Apple to your watchlist')).toBeOnTheScreen();
  await pressButton('Add to watchlist');
  expect(
    screen.getByText('Apple is already on your watchlist'),
  ).toBeOnTheScreen();

  await pressButton('Back');
  await openTab('Watchlist');
  expect(getFavoriteRows()).toEqual(['Apple | AAPL | Buy | $200.00 | +1.24%']);
});

test('9: after a change to expert, the summary is requested once for that level', async () => {
  await renderApp({favorites: [buildAsset()]});
  await pressButton(/Apple/);
  await pressButton('Back');
  await openTab('Settings');
  await selectOption('Expert');
  await openTab('Watchlist');

  await pressButton(/Apple/);
  await pressButton('Back');
  await pressButton(/Apple/);

  expect(screen.getByText(/for the expert level/)).toBeOnTheScreen();
  expect(api.getRequests('/explain')).toEqual([
    '/explain?symbol=AAPL&level=beginner&language=en',
    '/explain?symbol=AAPL&level=expert&language=en',
  ]);
});

test('10: in airplane mode the watchlist has a stale banner and search says offline', async () => {
  await renderApp({favorites: [buildAsset()]});
  await restartApp({elapsedMs: 2 * HOUR_MS, isConnected: false});

  await openTab('Watchlist');
  expect(getFavoriteRows()).toEqual([expect.stringContaining('$200.00')]);
  expect(getAlerts()).toEqual([
    'You’re offline | Showing prices from 2 hours ago',
  ]);

  await openTab('Verdict');
  await searchFor('TSLA');
  expect(screen.getByText(/^Search needs a connection/)).toBeOnTheScreen();
});

describe('11: sharing', () => {
  beforeEach(async () => {
    await renderApp({actions: [setCashAmount(987_654)]});
    await openVerdict();
  });

  test('opens the share sheet with the captured PNG', async () => {
    await shareVerdict();

    expect(services.shareImage.mock.calls).toEqual([
      [PNG_DATA_URI, 'AAPL-2027-01-08'],
    ]);
  });

  test('the card shows the verdict, key numbers, time and disclaimer', async () => {
    await pressButton('Share');

    expect(getText(getShareCard()).split(' | ')).toEqual(
      expect.arrayContaining([
        'Apple',
        'Buy',
        '$191.80',
        '12.3%',
        '70',
        'Jan 8, 2027, 10:42 AM ET · up to 15 min delayed',
        'For reference only. This is not investment advice, and the app places no orders.',
      ]),
    );
  });

  test('the card neither shows nor receives the cash or the share count', async () => {
    expect(screen.getByText('$121,481.44 · about 633 shares')).toBeVisible();

    await pressButton('Share');

    const privateFigures = /(?<![\d.])(987,?654|121,?481|633)(?!\d)|shares/;
    const cardProps = screen.UNSAFE_getByType(ShareCard).props;
    expect(getText(getShareCard())).not.toMatch(privateFigures);
    expect(JSON.stringify(cardProps)).not.toMatch(privateFigures);
  });

  test.each([
    {os: 'ios', pixelRatio: 3, width: 360, height: 450},
    {os: 'ios', pixelRatio: 2, width: 540, height: 675},
    {os: 'android', pixelRatio: 2.625, width: 1080, height: 1350},
  ])(
    'the capture is 1080 × 1350 pixels on $os at pixel ratio $pixelRatio',
    async ({os, pixelRatio, width, height}) => {
      jest.replaceProperty(Platform, 'OS', os);
      jest.spyOn(PixelRatio, 'get').mockReturnValue(pixelRatio);

      await shareVerdict();

      expect(jest.mocked(captureRef).mock.lastCall?.[1]).toMatchObject({
        format: 'png',
        width,
        height,
      });
    },
  );
});

test('12: a 503 from the AI call leaves the sources, with "Summary unavailable" and Retry', async () => {
  api.failRequests('/explain', 503);
  await renderApp();

  await openMoveDetail();

  expect(screen.getByText('Summary unavailable')).toBeOnTheScreen();
  expect(getButton('Retry')).toBeOnTheScreen();
  expect(screen.getAllByRole('link').map(getText)).toEqual([
    'Apple raises its outlook | News | Example Wire · 2 hours ago',
    'Apple: earnings (8-K) | Disclosure | SEC EDGAR · 2 hours ago',
  ]);
});
