import {
  calculateVerdict,
  MACRO_SERIES_IDS,
  REGIME_BENCHMARK_IDS,
  type VerdictInput,
} from '../../../src/services/verdict';
import {
  addDays,
  alternateValues,
  buildBenchmarks,
  buildDailyCloses,
  buildMacroPoints,
  buildVerdictInput,
  repeatValue,
  TRADING_DATE,
} from '../../../test/builders';
import {KRX} from '../../../test/builders/propertyTests';

function getUnavailableReason(overrides: Partial<VerdictInput>) {
  const result = calculateVerdict(buildVerdictInput(overrides));
  return result.isAvailable ? null : result.unavailableReason;
}

test.each(['halted', 'delisted'] as const)(
  'a %s asset is not_trading',
  status => {
    expect(getUnavailableReason({status})).toBe('not_trading');
  },
);

test.each(REGIME_BENCHMARK_IDS)(
  'an absent %s benchmark is market_data_missing',
  absentId => {
    const benchmarks = buildBenchmarks().filter(
      ({benchmarkId}) => benchmarkId !== absentId,
    );

    expect(getUnavailableReason({benchmarks})).toBe('market_data_missing');
  },
);

test.each(MACRO_SERIES_IDS)(
  'an absent %s series is market_data_missing',
  absentId => {
    const macroPoints = buildMacroPoints().filter(
      ({seriesId}) => seriesId !== absentId,
    );

    expect(getUnavailableReason({macroPoints})).toBe('market_data_missing');
  },
);

describe.each([
  [-1, null],
  [12, null],
  [13, 'market_data_missing'],
  [30, 'market_data_missing'],
])('an observation %d days before the trading date', (ageDays, expected) => {
  const endDate = addDays(TRADING_DATE, -ageDays);

  test(`of a benchmark gives ${expected}`, () => {
    expect(getUnavailableReason({benchmarks: buildBenchmarks({endDate})})).toBe(
      expected,
    );
  });

  test(`of a macro series gives ${expected}`, () => {
    expect(
      getUnavailableReason({macroPoints: buildMacroPoints({endDate})}),
    ).toBe(expected);
  });
});

test.each([
  [49, 'market_data_missing'],
  [50, null],
])('benchmarks of %d closes give %s', (historyRowCount, expected) => {
  expect(
    getUnavailableReason({benchmarks: buildBenchmarks({historyRowCount})}),
  ).toBe(expected);
});

test.each([
  [0, 'insufficient_history'],
  [1, 'insufficient_history'],
  [60, 'insufficient_history'],
  [61, null],
])('%d candles give %s', (closeCount, expected) => {
  const closes = buildDailyCloses(alternateValues(100, 101, closeCount));

  expect(getUnavailableReason({closes})).toBe(expected);
});

test.each([
  [100, 'volatility_below_minimum'],
  [100.062, 'volatility_below_minimum'], // 0.99% a year
  [100.063, null], // 1.01% a year
])('closes that alternate between 100 and %d give %s', (high, expected) => {
  const closes = buildDailyCloses(alternateValues(100, high, 61));

  expect(getUnavailableReason({closes})).toBe(expected);
});

test.each([
  [220, null],
  [230, 'extreme_volatility'],
])('closes that alternate between 100 and %d give %s', (high, expected) => {
  const closes = buildDailyCloses(alternateValues(100, high, 61));

  expect(getUnavailableReason({closes})).toBe(expected);
});

test('a ceiling that rounds down to zero won is extreme_volatility', () => {
  const closes = buildDailyCloses([...repeatValue(2, 60), 1]);

  expect(getUnavailableReason({asset: KRX, closes})).toBe('extreme_volatility');
});

test('not_trading precedes market_data_missing', () => {
  expect(getUnavailableReason({status: 'halted', benchmarks: []})).toBe(
    'not_trading',
  );
});

test('market_data_missing precedes insufficient_history', () => {
  expect(getUnavailableReason({benchmarks: [], closes: []})).toBe(
    'market_data_missing',
  );
});
