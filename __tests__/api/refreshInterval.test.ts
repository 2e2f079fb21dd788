import fc from 'fast-check';

import {getRefreshIntervalMs} from '../../src/api/refreshInterval';
import {
  buildClosedQuote,
  buildHaltedQuote,
  buildQuote,
  NOW,
} from '../../test/builders';
import {PROPERTY_OPTIONS} from '../../test/builders/propertyTests';

function buildQuoteOpeningIn(delayMs) {
  return buildClosedQuote({nextOpenAt: new Date(NOW + delayMs).toISOString()});
}

test.each([
  ['an open market', [buildQuote()], 30_000],
  ['no quotes', [], 30_000],
  [
    'a market that opens in 10 minutes',
    [buildQuoteOpeningIn(600_000)],
    600_000,
  ],
  [
    'a market that opens in 3 days',
    [buildQuoteOpeningIn(259_200_000)],
    3_600_000,
  ],
  ['an opening time that has passed', [buildQuoteOpeningIn(-1)], 30_000],
  [
    'a stale quote in a closed market',
    [buildClosedQuote({isStale: true})],
    30_000,
  ],
  ['a halted asset', [buildHaltedQuote({recentCloses: null})], 3_600_000],
  [
    'one open market among closed ones',
    [buildClosedQuote(), buildQuote()],
    30_000,
  ],
])('the interval for %s', (_, quotes, expectedMs) => {
  expect(getRefreshIntervalMs(quotes, NOW, 1)).toBe(expectedMs);
});

test.each([
  [5, 5_000],
  [6, 30_000],
])(
  'after %s responses, an incomplete quote waits %s ms',
  (responseCount, expectedMs) => {
    const quotes = [buildQuote({recentCloses: null})];

    expect(getRefreshIntervalMs(quotes, NOW, responseCount)).toBe(expectedMs);
  },
);

test('after the first responses, the interval is always from 30 s to an hour', () => {
  const quoteArbitrary = fc
    .record({
      status: fc.constantFrom('active', 'halted', 'delisted'),
      isStale: fc.boolean(),
      recentCloses: fc.constantFrom(null, [200]),
      nextOpenAt: fc.option(
        fc.integer().map(offsetMs => new Date(NOW + offsetMs).toISOString()),
      ),
    })
    .map(buildQuote);

  fc.assert(
    fc.property(fc.array(quoteArbitrary), quotes => {
      const intervalMs = getRefreshIntervalMs(quotes, NOW, 6);

      expect(intervalMs).toBeGreaterThanOrEqual(30_000);
      expect(intervalMs).toBeLessThanOrEqual(3_600_000);
    }),
    PROPERTY_OPTIONS,
  );
});
