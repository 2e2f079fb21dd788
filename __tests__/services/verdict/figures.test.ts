import fc from 'fast-check';
import {calculateVerdict} from '../../../src/services/verdict';
import {buildCloseSeries} from '../../../src/services/verdict/closeSeries';
import {
  alternateValues,
  buildDailyCloses,
  buildMacroPoints,
  buildVerdict,
  buildVerdictInput,
  repeatValue,
} from '../../../test/builders';
import {
  closeValuesArbitrary,
  listingArbitrary,
  PROPERTY_OPTIONS,
  US,
  USD_COIN,
} from '../../../test/builders/propertyTests';

/** 60 returns that alternate between +25% and −20%: each is 0.225 from their mean. */
const ALTERNATING_VALUES = alternateValues(100, 125, 61);
const ALTERNATING_DAILY_VOLATILITY = 0.225 * Math.sqrt(60 / 59);

describe('close series', () => {
  const closes = [
    {date: '2026-01-08', close: 1},
    {date: '2026-01-09', close: 2},
    {date: '2027-01-07', close: 3},
  ];
  const expected = [closes[1], closes[2], {date: '2027-01-08', close: 9}];

  test('starts after the date one year ago and appends the price', () => {
    expect(buildCloseSeries(closes, '2027-01-08', 9).rows).toEqual(expected);
  });

  test('replaces the candle of the trading date and ignores later ones', () => {
    const laterCloses = [
      {date: '2027-01-08', close: 4},
      {date: '2027-01-11', close: 5},
    ];

    expect(
      buildCloseSeries([...closes, ...laterCloses], '2027-01-08', 9).rows,
    ).toEqual(expected);
  });
});

describe('volatility', () => {
  test.each([
    [US, 252],
    [USD_COIN, 365],
  ])('of %j is annualized over %d days', (asset, dayCount) => {
    const {volatility} = buildVerdict({
      asset,
      closes: buildDailyCloses(ALTERNATING_VALUES),
    });

    expect(volatility).toBeCloseTo(
      ALTERNATING_DAILY_VOLATILITY * Math.sqrt(dayCount) * 100,
      8,
    );
  });

  test('ignores returns before the last 60', () => {
    const {volatility} = buildVerdict({
      closes: buildDailyCloses([5, ...ALTERNATING_VALUES]),
    });

    expect(volatility).toBeCloseTo(
      ALTERNATING_DAILY_VOLATILITY * Math.sqrt(252) * 100,
      8,
    );
  });
});

describe('drawdown', () => {
  test('is the largest fall from a running peak, with its dates', () => {
    const closes = buildDailyCloses([
      ...repeatValue(50, 60),
      100,
      90,
      70,
      120,
      100,
    ]);

    expect(buildVerdict({closes})).toMatchObject({
      maxDrawdown: 30,
      drawdownPeakDate: '2027-01-04',
      drawdownTroughDate: '2027-01-06',
    });
  });

  test('is 0 for a series that never fell', () => {
    const closes = buildDailyCloses([...repeatValue(100, 60), 110]);

    expect(buildVerdict({closes}).maxDrawdown).toBe(0);
  });
});

describe('entry ceiling', () => {
  test('discounts the price when it is below the SMA20', () => {
    const verdict = buildVerdict({
      closes: buildDailyCloses(ALTERNATING_VALUES),
    });

    // 100 × (1 − 0.5 × 0.226899 × √5) = 74.632
    expect(verdict.entryCeiling).toBe(74.63);
    expect(verdict.entryCeilingGapPct).toBeCloseTo(25.37, 8);
  });

  test('discounts the SMA20 when it is below the price', () => {
    const closes = buildDailyCloses(alternateValues(125, 100, 61));

    // 112.5 × (1 − 0.5 × 0.226899 × √5) = 83.961
    expect(buildVerdict({closes}).entryCeiling).toBe(83.96);
  });
});

test.each([
  [90.01, 9.99, 'low_discount'],
  [90, 10, 'moderate_discount'],
  [70, 30, 'moderate_discount'],
  [69.99, 30.01, 'high_discount'],
])(
  'price %d is %d percent below a high of 100, which is %s',
  (price, belowHighPct, valueBand) => {
    const closes = buildDailyCloses([...repeatValue(100, 60), price]);

    expect(buildVerdict({closes})).toMatchObject({belowHighPct, valueBand});
  },
);

describe('for any history', () => {
  const ratedArbitrary = fc
    .tuple(closeValuesArbitrary, listingArbitrary, fc.constantFrom(15, 30))
    .map(([values, asset, vix]) => {
      const input = buildVerdictInput({
        asset,
        closes: buildDailyCloses(values),
        macroPoints: buildMacroPoints({vix}),
      });
      const result = calculateVerdict(input);
      return result.isAvailable
        ? {price: input.price, verdict: result.verdict}
        : null;
    })
    .filter(rated => rated !== null);

  test('the ceiling is positive and below the price', () => {
    const property = fc.property(ratedArbitrary, ({price, verdict}) => {
      expect(verdict.entryCeiling).toBeGreaterThan(0);
      expect(verdict.entryCeiling).toBeLessThan(price);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('the allocation is 0 for a pass and 2 to 20 for a buy', () => {
    const property = fc.property(ratedArbitrary, ({verdict}) => {
      const [min, max] = verdict.decision === 'buy' ? [2, 20] : [0, 0];

      expect(verdict.allocationPct).toBeGreaterThanOrEqual(min);
      expect(verdict.allocationPct).toBeLessThanOrEqual(max);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('every number is finite', () => {
    const property = fc.property(ratedArbitrary, ({verdict}) => {
      // JSON writes a non-finite number as null, and a verdict has no null field.
      expect(JSON.stringify(verdict)).not.toContain('null');
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });
});
