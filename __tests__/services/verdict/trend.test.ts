import fc from 'fast-check';
import {
  calculateVerdict,
  getTick,
  roundDownToTick,
} from '../../../src/services/verdict';
import {buildCloseSeries} from '../../../src/services/verdict/closeSeries';
import {
  evaluateTrend,
  findTrendTargetPrice,
} from '../../../src/services/verdict/trend';
import {
  buildDailyCloses,
  buildVerdict,
  buildVerdictInput,
  repeatValue,
  TRADING_DATE,
} from '../../../test/builders';
import {
  closeValuesArbitrary,
  KRX,
  listingArbitrary,
  PROPERTY_OPTIONS,
  US,
} from '../../../test/builders/propertyTests';

function buildSeries(values: number[]) {
  return buildCloseSeries(
    buildDailyCloses(values),
    TRADING_DATE,
    values.at(-1)!,
  );
}

function getTrendScore(values: number[]) {
  return evaluateTrend(buildSeries(values)).trendScore;
}

describe('trend score', () => {
  test('gives no points for a price equal to both averages', () => {
    expect(getTrendScore(repeatValue(0.1, 250))).toBe(0);
  });

  test('gives 40 points for a price just above the SMA50', () => {
    expect(
      getTrendScore([
        ...repeatValue(120, 150),
        ...repeatValue(100, 99),
        100.01,
      ]),
    ).toBe(40);
  });

  test('gives 30 points for an SMA50 just above the SMA200', () => {
    expect(
      getTrendScore([...repeatValue(99.99, 150), ...repeatValue(100, 100)]),
    ).toBe(30);
  });

  test.each([
    [90, 0],
    [101, 2],
    [110, 15],
    [119, 29],
    [120, 30],
    [150, 30],
  ])('for a 3-month move from 100 to %d gives %d points', (price, expected) => {
    const values = [
      ...repeatValue(1_000, 150),
      ...repeatValue(100, 50),
      ...repeatValue(price, 50),
    ];

    expect(getTrendScore(values)).toBe(expected);
  });

  test('measures the return from the last close on or before the date 3 months ago', () => {
    const closes = [
      {date: '2027-02-25', close: 50},
      {date: '2027-02-26', close: 100},
      {date: '2027-03-01', close: 500},
    ];

    // 15 return points, scaled for a short history.
    expect(
      evaluateTrend(buildCloseSeries(closes, '2027-05-31', 110)).trendScore,
    ).toBe(21);
  });

  test('measures the return from the first close of a series under 3 months', () => {
    expect(getTrendScore([100, ...repeatValue(110, 60)])).toBe(21);
  });

  test.each([
    [199, true, 57],
    [200, false, 70],
  ])(
    'with %d closes has isShortHistory %s and is %d',
    (closeCount, isShortHistory, trendScore) => {
      const series = buildSeries([...repeatValue(100, closeCount - 1), 100.01]);

      expect(evaluateTrend(series)).toMatchObject({isShortHistory, trendScore});
    },
  );
});

describe('trend target price', () => {
  test('is the first tick above the SMA50 when that crossing suffices', () => {
    const series = buildSeries([
      ...repeatValue(100_000, 100),
      ...repeatValue(151_800, 149),
      142_300,
    ]);

    expect(findTrendTargetPrice(series, KRX)).toBe(151_900);
  });

  test('includes the return points that the score needs', () => {
    const series = buildSeries([
      ...repeatValue(130, 150),
      ...repeatValue(100, 100),
    ]);

    // 40 + 19.5 rounds to 60.
    expect(findTrendTargetPrice(series, US)).toBe(113);
  });

  test.each([
    [87, 113],
    [86.9, null],
  ])('from price %d, with a limit of 30 percent, is %s', (price, expected) => {
    const series = buildSeries([
      ...repeatValue(130, 150),
      ...repeatValue(100, 99),
      price,
    ]);

    expect(findTrendTargetPrice(series, US)).toBe(expected);
  });

  test('meets the trend condition, and the tick below it does not', () => {
    let targetCount = 0;
    const property = fc.property(
      closeValuesArbitrary,
      listingArbitrary,
      (values, asset) => {
        const closes = buildDailyCloses(values);
        const result = calculateVerdict(buildVerdictInput({asset, closes}));
        const isTrendFailed =
          result.isAvailable && !result.verdict.conditions.trend;
        const price = isTrendFailed
          ? findTrendTargetPrice(buildSeries(values), asset)
          : null;
        if (price === null) {
          return;
        }
        targetCount += 1;
        const previousTickPrice = roundDownToTick(
          price - getTick(price, asset).size / 100,
          asset,
        );

        expect(roundDownToTick(price, asset)).toBe(price);
        expect(buildVerdict({asset, closes, price}).conditions.trend).toBe(
          true,
        );
        expect(
          getTrendScore([...values.slice(0, -1), previousTickPrice]),
        ).toBeLessThan(60);
      },
    );

    fc.assert(property, PROPERTY_OPTIONS);
    expect(targetCount).toBeGreaterThan(30);
  });
});
