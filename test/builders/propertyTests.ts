import fc from 'fast-check';
import type {Listing} from '../../src/services/verdict';

/** A fixed seed keeps property tests reproducible. */
export const PROPERTY_OPTIONS = {seed: 20270108, numRuns: 200};

export const KRX: Listing = {market: 'KOSPI', currency: 'KRW'};
export const US: Listing = {market: 'NASDAQ', currency: 'USD'};
export const KRW_COIN: Listing = {market: 'CRYPTO', currency: 'KRW'};
export const USD_COIN: Listing = {market: 'CRYPTO', currency: 'USD'};

export const listingArbitrary = fc.constantFrom(KRX, US, KRW_COIN, USD_COIN);

/** Log-uniform from 0.000001 to 1,000,000,000. */
export const priceArbitrary = fc
  .integer({min: -6_000, max: 9_000})
  .map(exponent => 10 ** (exponent / 1_000));

/** A random walk of 61 to 260 closes, with daily moves from calm to 40%. */
export const closeValuesArbitrary = fc
  .record({
    startPrice: priceArbitrary,
    maxDailyMove: fc.constantFrom(0.005, 0.02, 0.08, 0.4),
    steps: fc.array(fc.integer({min: -1_000, max: 1_000}), {
      minLength: 61,
      maxLength: 260,
      size: 'max',
    }),
  })
  .map(({startPrice, maxDailyMove, steps}) => {
    let close = startPrice;
    return steps.map(step => (close *= 1 + (maxDailyMove * step) / 1_000));
  });
