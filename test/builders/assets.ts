import type {Asset, Quote} from '../../src/api/types';

/** The trading date of every builder's default data, a Friday. */
export const TRADING_DATE = '2027-01-08';
/** 10:42 in New York on `TRADING_DATE`, in epoch milliseconds. */
export const NOW = Date.parse('2027-01-08T15:42:00Z');

export function buildAsset(overrides: Partial<Asset> = {}): Asset {
  return {
    symbol: 'AAPL',
    name: 'Apple',
    nameKo: '애플',
    market: 'NASDAQ',
    currency: 'USD',
    ...overrides,
  };
}

export function buildKoreanAsset(overrides: Partial<Asset> = {}): Asset {
  return {
    symbol: '005930',
    name: 'Samsung Electronics',
    nameKo: '삼성전자',
    market: 'KOSPI',
    currency: 'KRW',
    ...overrides,
  };
}

export function buildCoinAsset(overrides: Partial<Asset> = {}): Asset {
  return {
    symbol: 'BTC-KRW',
    name: 'Bitcoin',
    nameKo: '비트코인',
    market: 'CRYPTO',
    currency: 'KRW',
    ...overrides,
  };
}

/** An open-session quote. Overriding either `symbol` or `asset` sets the other. */
export function buildQuote(overrides: Partial<Quote> = {}): Quote {
  const asset =
    overrides.asset ?? buildAsset({symbol: overrides.symbol ?? 'AAPL'});
  const price = overrides.price ?? 200;
  return {
    symbol: asset.symbol,
    asset,
    price,
    prevClose: price / 1.0124,
    changePct: 1.24,
    asOf: new Date(NOW).toISOString(),
    tradingDate: TRADING_DATE,
    session: 'open',
    status: 'active',
    isAfterMarket: false,
    delayedMin: 15,
    nextOpenAt: null,
    zScore: 0.8,
    dailyChangeStdDevPct: 1.55,
    benchmarkId: 'SP500',
    benchmarkChangePct: 0.4,
    recentCloses: [0.96, 0.98, 0.97, 0.99, 1].map(ratio => ratio * price),
    isStale: false,
    ...overrides,
  };
}

/** Returns `count` distinct symbols: `S0`, `S1` and so on. */
export function buildSymbols(count: number, prefix = 'S'): string[] {
  return Array.from({length: count}, (_, index) => `${prefix}${index}`);
}

/** Returns one asset per symbol of `buildSymbols`, named `Stock S0`, `Stock S1` and so on. */
export function buildAssets(count: number): Asset[] {
  return buildSymbols(count).map(symbol =>
    buildAsset({symbol, name: `Stock ${symbol}`, nameKo: null}),
  );
}

/** The quote of the day before `TRADING_DATE`, in a market that opens two hours after `NOW`. */
export function buildClosedQuote(overrides: Partial<Quote> = {}): Quote {
  return buildQuote({
    session: 'closed',
    tradingDate: '2027-01-07',
    asOf: '2027-01-07T21:00:00Z',
    nextOpenAt: new Date(NOW + 2 * 60 * 60_000).toISOString(),
    ...overrides,
  });
}

export function buildHaltedQuote(overrides: Partial<Quote> = {}): Quote {
  return buildClosedQuote({status: 'halted', ...overrides});
}
