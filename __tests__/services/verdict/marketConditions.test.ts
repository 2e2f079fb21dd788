import {
  evaluateMacro,
  evaluateRegime,
  REGIME_BENCHMARK_IDS,
} from '../../../src/services/verdict';
import {
  buildBenchmarks,
  buildDailyCloses,
  buildMacroPoints,
  repeatValue,
  TRADING_DATE,
} from '../../../test/builders';

function evaluateRegimeAt(lastClose: number) {
  const closes = buildDailyCloses([
    ...repeatValue(500, 10),
    ...repeatValue(100, 49),
    lastClose,
  ]);
  return evaluateRegime(
    REGIME_BENCHMARK_IDS.map(benchmarkId => ({benchmarkId, closes})),
    TRADING_DATE,
  );
}

describe('regime', () => {
  test.each([
    [100.01, 3],
    [100, -3],
    [99.99, -3],
  ])(
    'with every benchmark at %d after 49 closes of 100 is %d',
    (lastClose, expected) => {
      expect(evaluateRegimeAt(lastClose)?.regimeScore).toBe(expected);
    },
  );

  test('gives the direction of each benchmark in a fixed order', () => {
    const benchmarks = buildBenchmarks().reverse();

    expect(
      evaluateRegime(benchmarks, TRADING_DATE)?.benchmarkTrends,
    ).toMatchObject([
      {benchmarkId: 'KOSPI', direction: 'up'},
      {benchmarkId: 'SP500', direction: 'up'},
      {benchmarkId: 'BITCOIN', direction: 'down'},
    ]);
  });

  test('gives the gap between the last close and its SMA50', () => {
    // The SMA50 is 99.
    expect(evaluateRegimeAt(50)?.benchmarkTrends[0]?.sma50GapPct).toBeCloseTo(
      -49.495,
      3,
    );
  });
});

describe('macro penalty', () => {
  test.each([
    [{vix: 25}, 0],
    [{vix: 25.01}, 1],
    [{us10yChange20d: 4.03 - 3.78}, 0],
    [{us10yChange20d: 0.251}, 1],
    [{us10yChange20d: -0.5}, 0],
    [{dxyChange20d: (102 / 100 - 1) * 100}, 0],
    [{dxyChange20d: 2.01}, 1],
    [{vix: 30, us10yChange20d: 0.3, dxyChange20d: 3}, 3],
  ])('for %j is %d', (options, expected) => {
    expect(
      evaluateMacro(buildMacroPoints(options), TRADING_DATE)?.macroPenalty,
    ).toBe(expected);
  });

  test('marks the input that warns', () => {
    expect(
      evaluateMacro(buildMacroPoints({us10yChange20d: 0.3}), TRADING_DATE)
        ?.macroInputs,
    ).toEqual([
      {seriesId: 'VIX', value: 16.4, change20d: -1.2, isWarning: false},
      {seriesId: 'US10Y', value: 4.18, change20d: 0.3, isWarning: true},
      {seriesId: 'DXY', value: 101.2, change20d: -0.4, isWarning: false},
    ]);
  });

  test('uses the latest point of a series', () => {
    const macroPoints = [
      ...buildMacroPoints({endDate: '2027-01-07', vix: 40}),
      ...buildMacroPoints({vix: 15}),
    ];

    expect(evaluateMacro(macroPoints, TRADING_DATE)?.macroPenalty).toBe(0);
  });
});
