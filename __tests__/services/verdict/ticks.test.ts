import fc from 'fast-check';
import {getTick, roundDownToTick} from '../../../src/services/verdict';
import {
  KRW_COIN,
  KRX,
  listingArbitrary,
  priceArbitrary,
  PROPERTY_OPTIONS,
  US,
  USD_COIN,
} from '../../../test/builders/propertyTests';

/** `[lower bound of a band, its tick, the tick of the band below]` */
type Boundary = [number, number, number];

const KRX_BOUNDARIES: Boundary[] = [
  [2_000, 5, 1],
  [5_000, 10, 5],
  [20_000, 50, 10],
  [50_000, 100, 50],
  [200_000, 500, 100],
  [500_000, 1_000, 500],
];
const US_BOUNDARIES: Boundary[] = [[1, 0.01, 0.0001]];
const UPBIT_BOUNDARIES: Boundary[] = [
  [0.00001, 1e-7, 1e-8],
  [0.0001, 1e-6, 1e-7],
  [0.001, 1e-5, 1e-6],
  [0.01, 1e-4, 1e-5],
  [0.1, 0.001, 1e-4],
  [1, 0.01, 0.001],
  [10, 0.1, 0.01],
  [100, 1, 0.1],
  [5_000, 5, 1],
  [10_000, 10, 5],
  [50_000, 50, 10],
  [100_000, 100, 50],
  [500_000, 500, 100],
  [1_000_000, 1_000, 500],
];
const USD_COIN_BOUNDARIES: Boundary[] = [
  [0.00001, 1e-8, 1e-9],
  [0.001, 1e-6, 1e-7],
  [1, 0.001, 1e-4],
  [10, 0.01, 0.001],
  [100, 0.01, 0.01],
];

describe.each([
  ['KRX', KRX, KRX_BOUNDARIES],
  ['US', US, US_BOUNDARIES],
  ['Upbit', KRW_COIN, UPBIT_BOUNDARIES],
  ['USD coin', USD_COIN, USD_COIN_BOUNDARIES],
])('%s tick', (_name, asset, boundaries) => {
  test.each(boundaries)(
    'at %d is %d, and below that %d',
    (lowerBound, size, sizeBelow) => {
      expect(getTick(lowerBound, asset).size).toBe(size);
      expect(getTick(lowerBound * 0.9999, asset).size).toBe(sizeBelow);
    },
  );
});

test.each([
  [1.15, US, 1.15],
  [222.859, US, 222.85],
  [0.43219, US, 0.4321],
  [136_199, KRX, 136_100],
  [1_999.9, KRX, 1_999],
  [168_953_760, KRW_COIN, 168_953_000],
  [0.012345, KRW_COIN, 0.0123],
  [0.0000064489, USD_COIN, 0.000006448],
  [94_120.129, USD_COIN, 94_120.12],
])('%d on %j rounds down to %d', (price, asset, expected) => {
  expect(roundDownToTick(price, asset)).toBe(expected);
});

test('rounding lowers a price by less than one tick', () => {
  const property = fc.property(
    priceArbitrary,
    listingArbitrary,
    (price, asset) => {
      const tickCount =
        (price - roundDownToTick(price, asset)) / getTick(price, asset).size;

      expect(tickCount).toBeGreaterThan(-1e-6);
      expect(tickCount).toBeLessThan(1);
    },
  );

  fc.assert(property, PROPERTY_OPTIONS);
});

test("a rounded price has no more than its tick's decimals", () => {
  const property = fc.property(
    priceArbitrary,
    listingArbitrary,
    (price, asset) => {
      const rounded = roundDownToTick(price, asset);

      expect(Number(rounded.toFixed(getTick(price, asset).decimalCount))).toBe(
        rounded,
      );
    },
  );

  fc.assert(property, PROPERTY_OPTIONS);
});
