import {
  buildStoredVerdict,
  calculateVerdict,
  type StoredVerdict,
  type StoredVerdictInput,
  type Verdict,
  type VerdictInput,
} from '../../src/services/verdict';
import {buildAsset, buildQuote, NOW, TRADING_DATE} from './assets';
import {buildBuyCandles, buildCandlesResponse} from './candles';
import {buildBenchmarks, buildMacroPoints, buildMacroResponse} from './macro';

/** The input of a buy. The price defaults to the last of `closes`. */
export function buildVerdictInput(
  overrides: Partial<VerdictInput> = {},
): VerdictInput {
  const {tradingDate = TRADING_DATE} = overrides;
  const closes = overrides.closes ?? buildBuyCandles({endDate: tradingDate});
  return {
    asset: buildAsset(),
    status: 'active',
    tradingDate,
    price: closes.at(-1)?.close ?? 200,
    closes,
    benchmarks: buildBenchmarks({endDate: tradingDate}),
    macroPoints: buildMacroPoints({endDate: tradingDate}),
    ...overrides,
  };
}

/** Runs the real rules on `buildVerdictInput(overrides)`. Throws when there is no verdict. */
export function buildVerdict(overrides: Partial<VerdictInput> = {}): Verdict {
  const result = calculateVerdict(buildVerdictInput(overrides));
  if (!result.isAvailable) {
    throw new Error(`expected a verdict, got ${result.unavailableReason}`);
  }
  return result.verdict;
}

/** The input of a buy with trend score 70. The candles and macro data follow the quote's price and date. */
export function buildStoredVerdictInput(
  overrides: Partial<StoredVerdictInput> = {},
): StoredVerdictInput {
  const {quote = buildQuote()} = overrides;
  const {symbol, price, tradingDate: endDate} = quote;
  return {
    quote,
    candlesResponse: buildCandlesResponse({
      candles: buildBuyCandles({symbol, price, endDate}),
    }),
    macroResponse: buildMacroResponse({endDate}),
    isSampleData: false,
    now: NOW,
    ...overrides,
  };
}

/** Runs the real rules on `buildStoredVerdictInput(overrides)`. Throws when there is no verdict. */
export function buildCachedVerdict(
  overrides: Partial<StoredVerdictInput> = {},
): StoredVerdict {
  const result = buildStoredVerdict(buildStoredVerdictInput(overrides));
  if (!result.isAvailable) {
    throw new Error(
      `expected a stored verdict, got ${result.unavailableReason}`,
    );
  }
  return result.storedVerdict;
}
