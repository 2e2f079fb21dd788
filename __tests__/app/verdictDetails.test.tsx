import {screen} from '@testing-library/react-native';
import {captureRef} from 'react-native-view-shot';

import {enExplanations} from '../../src/i18n/explanations';
import {setCashAmount, setCashCurrency, setLevel} from '../../src/store';
import {
  api,
  buildAsset,
  buildBuyCandles,
  buildCandles,
  buildClosedQuote,
  buildCoinAsset,
  buildKoreanAsset,
  buildMacroResponse,
  buildPassCandles,
  buildQuote,
  getButton,
  getDecision,
  getShareCard,
  getText,
  hasText,
  interpolateValues,
  openVerdict,
  pressButton,
  pullToRefresh,
  renderApp,
  services,
  shareVerdict,
} from '../../test';

describe('on a phone in New York, the time label', () => {
  const samsung = {asset: buildKoreanAsset(), price: 70_000};

  test.each([
    ['10:42 AM ET · up to 15 min delayed', buildQuote({delayedMin: 0})],
    [
      '12:42 AM KST · up to 20 min delayed',
      buildQuote({...samsung, delayedMin: 20}),
    ],
    [
      '12:42 AM KST · after-market · up to 15 min delayed',
      buildQuote({...samsung, isAfterMarket: true}),
    ],
    ['Jan 7 · as of close', buildClosedQuote()],
    ['As of 10:42 AM', buildQuote({asset: buildCoinAsset()})],
  ])('reads %s', async (label, quote) => {
    api.setAsset(quote);
    await renderApp();

    await openVerdict(quote.symbol);

    expect(screen.getByText(label)).toBeOnTheScreen();
  });
});

describe('with cash set, a buy of 12.3% at $191.80', () => {
  test.each([
    {cash: 10_000, currency: 'USD', line: '$1,230 · about 6 shares'},
    {cash: 2_000, currency: 'USD', line: '$246 · about 1 share'},
    {cash: 1_000, currency: 'USD', line: '$123 · less than one share'},
    {cash: 10_000_000, currency: 'KRW', line: '₩1,230,000 · about 4 shares'},
    {cash: 10_000_000, currency: 'KRW', usdKrw: null, line: '₩1,230,000'},
  ])('reads "$line"', async ({cash, currency, usdKrw = 1_400, line}) => {
    api.macro = buildMacroResponse({usdKrw});
    await renderApp({
      actions: [setCashCurrency(currency), setCashAmount(cash)],
    });

    await openVerdict();

    expect(getButton(`Share of your cash, 12.3%, ${line}`)).toBeOnTheScreen();
  });
});

test('with cash set, a coin shows a fractional quantity', async () => {
  api.setAsset(buildQuote({asset: buildCoinAsset(), price: 100_000_000}));
  await renderApp({
    actions: [setCashCurrency('KRW'), setCashAmount(10_000_000)],
  });

  await openVerdict('BTC-KRW');

  expect(hasText(/^₩1,020,000 · about 0\.0106\d* BTC$/)).toBe(true);
});

test('with cash set, a pass shows no amount', async () => {
  api.macro = buildMacroResponse({kospi: 'down'});
  await renderApp({actions: [setCashAmount(10_000)]});

  await openVerdict();

  expect(
    getButton('Share of your cash, 0%, Sit this one out'),
  ).toBeOnTheScreen();
});

test('the cash amount is in no request', async () => {
  await renderApp({
    actions: [setCashAmount(987_654)],
    favorites: [buildAsset()],
  });

  await openVerdict();
  await pressButton('Why is it moving?');

  expect(api.getRequests('/explain')).toHaveLength(1);
  expect(api.getRequests('987')).toEqual([]);
});

describe('what would change it', () => {
  async function showVerdict() {
    await renderApp();
    await openVerdict();
  }

  test('a failed trend names a price, at which the verdict becomes a buy', async () => {
    const candles = buildBuyCandles();
    api.setAsset(buildQuote({price: 195}), {candles});
    await showVerdict();
    expect(hasText('Needs a price at or above $196.05')).toBe(true);

    api.setAsset(buildQuote({price: 196.05}), {candles});
    await pullToRefresh();

    expect(getDecision()).toBe('Buy');
  });

  test('a trend that no nearby price repairs says so', async () => {
    const closes = interpolateValues(1_000, 200, 250);
    api.setAsset(buildQuote(), {
      candles: buildCandles(
        closes.map((close, index) => close + (index % 2) * 4),
      ),
    });

    await showVerdict();

    expect(hasText(/^No nearby price would do/)).toBe(true);
  });

  test('a failed market check names each benchmark below its average', async () => {
    api.macro = buildMacroResponse({kospi: 'down'});

    await showVerdict();

    expect(hasText(/^Needs 1 of these back above/)).toBe(true);
    expect(screen.getAllByText(/^•/).map(getText)).toEqual([
      '• KOSPI, now 4.4% below',
      '• Bitcoin, now 4.4% below',
    ]);
  });

  test('a failed macro check names each warning with its threshold', async () => {
    api.macro = buildMacroResponse({vix: 30, us10yChange20d: 0.3});

    await showVerdict();

    expect(screen.getAllByText(/^•/).map(getText)).toEqual([
      '• VIX back to 25 or less',
      '• The 10-year yield up 0.25 points or less in 20 days (now +0.30)',
    ]);
  });

  test('a failed drawdown gives the dates of the fall', async () => {
    api.setAsset(buildQuote(), {candles: buildPassCandles()});

    await showVerdict();

    expect(hasText(/^It fell from Jan 13, 2026 to Jan 8, 2027\./)).toBe(true);
  });

  test('a buy lists nothing to change', async () => {
    await showVerdict();

    expect(hasText(/^(•|Needs a price|It fell)/)).toBe(false);
  });
});

describe('explanations', () => {
  test.each(['beginner', 'intermediate', 'expert'])(
    'the trend score is explained at the %s level',
    async level => {
      await renderApp({actions: [setLevel(level)]});
      await openVerdict();

      await pressButton(/^Trend, /);

      expect(hasText(enExplanations.trendScore[level])).toBe(true);
    },
  );

  test('each figure opens its own explanation, which can be closed', async () => {
    await renderApp();
    await openVerdict();

    for (const [label, figureId] of [
      [/^Pay no more than, /, 'entryCeiling'],
      [/^Market, /, 'regime'],
      [/^VIX, /, 'VIX'],
      [/^Volatility, /, 'volatility'],
      [/^Max drawdown, /, 'drawdown'],
    ]) {
      await pressButton(label);
      expect(hasText(enExplanations[figureId].beginner)).toBe(true);
      await pressButton('Close');
    }
  });
});

test('going back and forth with Move Detail does not grow the stack', async () => {
  await renderApp();
  await openVerdict();
  for (let visit = 0; visit < 2; visit += 1) {
    await pressButton('Why is it moving?');
    await pressButton('Buy or pass?');
  }

  await pressButton('Back');

  expect(screen.getByRole('searchbox')).toBeOnTheScreen();
});

describe('sharing', () => {
  const FAILURE_TOAST = 'Couldn’t share the image. Try again.';

  beforeEach(async () => {
    await renderApp();
    await openVerdict();
  });

  test('a cancelled sheet shows no message, and Share works again', async () => {
    await shareVerdict();
    expect(hasText(FAILURE_TOAST)).toBe(false);

    await shareVerdict();

    expect(services.shareImage).toHaveBeenCalledTimes(2);
  });

  test('a failed sheet shows a toast', async () => {
    services.shareImage.mockRejectedValue(new Error('no activity found'));

    await shareVerdict();

    expect(hasText(FAILURE_TOAST)).toBe(true);
  });

  test('a failed capture shows a toast and opens no sheet', async () => {
    jest.mocked(captureRef).mockRejectedValue(new Error('snapshot failed'));

    await shareVerdict();

    expect(hasText(FAILURE_TOAST)).toBe(true);
    expect(services.shareImage).not.toHaveBeenCalled();
  });

  test('the captured view is a separate one that Android cannot collapse', async () => {
    await pressButton('Share');

    expect(getShareCard()).toHaveProp('collapsable', false);
  });
});
