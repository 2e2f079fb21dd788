import {calculateAllocation} from '../../../src/services/verdict/calculateVerdict';
import {
  alternateValues,
  buildBenchmarks,
  buildBuyCandles,
  buildDailyCloses,
  buildMacroPoints,
  buildPassCandles,
  buildVerdict,
  interpolateValues,
  repeatValue,
} from '../../../test/builders';

describe('decision', () => {
  test('is buy for trend 70, regime +1, no warning and a 20% drawdown', () => {
    expect(buildVerdict()).toMatchObject({
      decision: 'buy',
      trendScore: 70,
      regimeScore: 1,
      macroPenalty: 0,
      maxDrawdown: 20,
      conditions: {trend: true, regime: true, macro: true, drawdown: true},
    });
  });

  test('is pass with no allocation when VIX is 30 and the yield rose 0.3', () => {
    const macroPoints = buildMacroPoints({vix: 30, us10yChange20d: 0.3});

    expect(buildVerdict({macroPoints})).toMatchObject({
      decision: 'pass',
      macroPenalty: 2,
      allocationPct: 0,
      conditions: {trend: true, regime: true, macro: false, drawdown: true},
    });
  });

  test('is buy with one macro warning', () => {
    const macroPoints = buildMacroPoints({vix: 30});

    expect(buildVerdict({macroPoints})).toMatchObject({
      decision: 'buy',
      macroPenalty: 1,
    });
  });

  test('is pass for regime −1', () => {
    const benchmarks = buildBenchmarks({kospi: 'down'});

    expect(buildVerdict({benchmarks})).toMatchObject({
      decision: 'pass',
      regimeScore: -1,
      conditions: {regime: false},
    });
  });

  test.each([
    [112.66, 59, 'pass'],
    [113.34, 60, 'buy'],
  ])(
    'at price %d has trend score %d and is %s',
    (price, trendScore, decision) => {
      // The SMA50 is below the SMA200, so the score is 40 plus 1.5 per percent above 100.
      const closes = buildDailyCloses([
        ...repeatValue(130, 150),
        ...repeatValue(100, 99),
        price,
      ]);

      expect(buildVerdict({closes})).toMatchObject({trendScore, decision});
    },
  );

  test.each([
    [50.01, 49.99, 'buy'],
    [50, 50, 'pass'],
  ])(
    'after a fall from 100 to %d has drawdown %d and is %s',
    (trough, maxDrawdown, decision) => {
      const closes = buildDailyCloses([
        100,
        ...interpolateValues(trough, 60, 200),
        ...alternateValues(69, 70, 50),
      ]);

      expect(buildVerdict({closes})).toMatchObject({
        maxDrawdown,
        decision,
        conditions: {trend: true},
      });
    },
  );

  test('names every failed condition', () => {
    expect(buildVerdict({closes: buildPassCandles()}).conditions).toEqual({
      trend: false,
      regime: true,
      macro: true,
      drawdown: false,
    });
  });
});

describe('allocation', () => {
  test.each([
    [10, 0, 20],
    [20, 0, 20],
    [20.1, 0, 19.9],
    [40, 0, 10],
    [190, 0, 2.1],
    [400, 0, 2],
    [10, 1, 17],
    [78, 1, 2.1],
    [100, 1, 2],
  ])(
    'for volatility %d and penalty %d is %d',
    (volatility, macroPenalty, expected) => {
      expect(calculateAllocation(volatility, macroPenalty)).toBe(expected);
    },
  );

  test('rounds 6.25 half up', () => {
    expect(calculateAllocation(64, 0)).toBe(6.3);
  });

  test('of a verdict follows its volatility and penalty', () => {
    const verdict = buildVerdict({
      closes: buildBuyCandles(),
      macroPoints: buildMacroPoints({vix: 30}),
    });

    expect(verdict.allocationPct).toBeCloseTo(400 / verdict.volatility - 3, 1);
  });
});
