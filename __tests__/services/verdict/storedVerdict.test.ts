import {
  buildStoredVerdict,
  isVerdictExpired,
} from '../../../src/services/verdict';
import {
  buildBuyCandles,
  buildCachedVerdict,
  buildCandles,
  buildCandlesResponse,
  buildCoinAsset,
  buildMacroResponse,
  buildQuote,
  buildStoredVerdictInput,
  NOW,
  repeatValue,
  TRADING_DATE,
} from '../../../test/builders';

const FIFTEEN_MINUTES_MS = 15 * 60_000;

test('holds the quote, exchange rate, sample flag and creation time', () => {
  expect(buildCachedVerdict({isSampleData: true})).toMatchObject({
    quote: buildQuote(),
    usdKrw: 1_400,
    isSampleData: true,
    createdAt: '2027-01-08T15:42:00.000Z',
  });
});

test("ends the close series with the quote's price", () => {
  const {closes} = buildCachedVerdict({
    quote: buildQuote({price: 201}),
    candlesResponse: buildCandlesResponse({
      candles: buildBuyCandles({price: 200}),
    }),
  });

  expect(closes.slice(-2)).toEqual([
    {date: '2027-01-07', close: 198},
    {date: TRADING_DATE, close: 201},
  ]);
});

test('has no trend target when the trend condition is met', () => {
  expect(buildCachedVerdict().verdict.trendTargetPrice).toBeNull();
});

test('has a trend target when the trend condition fails', () => {
  const candles = buildCandles([
    ...repeatValue(130, 150),
    ...repeatValue(100, 100),
  ]);

  const {verdict} = buildCachedVerdict({
    quote: buildQuote({price: 99}),
    candlesResponse: buildCandlesResponse({candles}),
  });

  expect(verdict.trendTargetPrice).toBe(113);
});

test('keeps the significant digits of a ceiling for a price of 0.00000644', () => {
  const asset = buildCoinAsset({symbol: 'SHIB-USD', currency: 'USD'});

  const {verdict} = buildCachedVerdict({
    quote: buildQuote({asset, price: 0.00000644}),
  });

  expect(verdict.entryCeiling.toFixed(12)).toMatch(/^0\.000006\d{3}000$/);
});

test('returns the reason when there is no verdict', () => {
  const input = buildStoredVerdictInput({
    quote: buildQuote({status: 'halted', session: 'closed'}),
  });

  expect(buildStoredVerdict(input)).toEqual({
    isAvailable: false,
    unavailableReason: 'not_trading',
  });
});

describe('expiry', () => {
  test('is after 15 minutes while the session is open', () => {
    const storedVerdict = buildCachedVerdict();

    expect(isVerdictExpired(storedVerdict, NOW + FIFTEEN_MINUTES_MS - 1)).toBe(
      false,
    );
    expect(isVerdictExpired(storedVerdict, NOW + FIFTEEN_MINUTES_MS)).toBe(
      true,
    );
  });

  test('is at the next open while the session is closed', () => {
    const nextOpenAt = '2027-01-11T09:30:00-05:00';
    const storedVerdict = buildCachedVerdict({
      quote: buildQuote({session: 'closed', nextOpenAt}),
    });

    expect(isVerdictExpired(storedVerdict, Date.parse(nextOpenAt) - 1)).toBe(
      false,
    );
    expect(isVerdictExpired(storedVerdict, Date.parse(nextOpenAt))).toBe(true);
  });

  test('is after 15 minutes when a closed session has no next open', () => {
    const storedVerdict = buildCachedVerdict({
      quote: buildQuote({session: 'closed'}),
    });

    expect(Date.parse(storedVerdict.expiresAt)).toBe(NOW + FIFTEEN_MINUTES_MS);
  });

  test.each([
    ['quote', {quote: buildQuote({isStale: true})}],
    [
      'candles response',
      {candlesResponse: buildCandlesResponse({isStale: true})},
    ],
    ['macro response', {macroResponse: buildMacroResponse({isStale: true})}],
  ])('is immediate for a stale %s', (_name, overrides) => {
    expect(isVerdictExpired(buildCachedVerdict(overrides), NOW)).toBe(true);
  });
});
