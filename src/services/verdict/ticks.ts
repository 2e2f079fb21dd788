import {countSignificantDecimals, roundDown} from '../../utils/math';
import type {Listing} from './types';

/** A price increment: `size` has exactly `decimalCount` decimals. */
interface Tick {
  size: number;
  decimalCount: number;
}

/** Rows of `[inclusive lower bound, tick size]`, highest first, and the tick below the last bound. */
interface TickTable {
  bands: readonly (readonly [number, number])[];
  minTickSize: number;
}

/** KOSPI and KOSDAQ stocks, in force since 2023-01-25. */
const KRX_TICKS: TickTable = {
  bands: [
    [500_000, 1_000],
    [200_000, 500],
    [50_000, 100],
    [20_000, 50],
    [5_000, 10],
    [2_000, 5],
  ],
  minTickSize: 1,
};

const US_TICKS: TickTable = {bands: [[1, 0.01]], minTickSize: 0.0001};

/** Upbit's KRW market, in force since 2025-07-31. */
const UPBIT_TICKS: TickTable = {
  bands: [
    [1_000_000, 1_000],
    [500_000, 500],
    [100_000, 100],
    [50_000, 50],
    [10_000, 10],
    [5_000, 5],
    [100, 1],
    [10, 0.1],
    [1, 0.01],
    [0.1, 0.001],
    [0.01, 0.0001],
    [0.001, 0.00001],
    [0.0001, 0.000001],
    [0.00001, 0.0000001],
  ],
  minTickSize: 0.00000001,
};

const USD_COIN_MIN_DECIMAL_COUNT = 2;
const USD_COIN_SIGNIFICANT_DIGIT_COUNT = 4;

function findTick(table: TickTable, price: number): Tick {
  const band = table.bands.find(([lowerBound]) => price >= lowerBound);
  const size = band?.[1] ?? table.minTickSize;
  return {size, decimalCount: Math.max(0, Math.round(-Math.log10(size)))};
}

/** A coin in dollars has no single venue, so its tick is 0.01, or four significant digits when finer. */
function getUsdCoinTick(price: number): Tick {
  const decimalCount = Math.max(
    USD_COIN_MIN_DECIMAL_COUNT,
    countSignificantDecimals(price, USD_COIN_SIGNIFICANT_DIGIT_COUNT),
  );
  return {size: 1 / 10 ** decimalCount, decimalCount};
}

/** Returns the tick of the band that holds `price`. */
export function getTick(price: number, asset: Listing): Tick {
  if (asset.market !== 'CRYPTO') {
    return findTick(asset.currency === 'KRW' ? KRX_TICKS : US_TICKS, price);
  }
  return asset.currency === 'KRW'
    ? findTick(UPBIT_TICKS, price)
    : getUsdCoinTick(price);
}

/** Rounds `price` down to the tick of the band that holds it. */
export function roundDownToTick(price: number, asset: Listing): number {
  const {size, decimalCount} = getTick(price, asset);
  return decimalCount > 0
    ? roundDown(price, decimalCount)
    : roundDown(price / size, 0) * size;
}
