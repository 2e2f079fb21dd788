import {
  buildChartSeries,
  calculateVerdictDuration,
  type DailyRating,
} from '../../../src/services/backtest';
import {buildCachedVerdict, TRADING_DATE} from '../../../test/builders';

const liveBuy = buildCachedVerdict();
const lastIndex = liveBuy.closes.length - 1;

/** Rates the last days of `liveBuy`'s closes; the last decision is for the trading date. */
function buildRatings(decisions: DailyRating['decision'][]): DailyRating[] {
  return liveBuy.closes.slice(-decisions.length).map(({date}, index) => ({
    date,
    decision: decisions[index] ?? null,
    sma50: 1,
    outcomePct: null,
  }));
}

describe('chart series', () => {
  test('groups consecutive buy days into ranges', () => {
    const {buyRanges} = buildChartSeries(
      liveBuy,
      buildRatings(['buy', 'buy', 'pass', null, 'buy', 'buy']),
    );

    expect(buyRanges).toEqual([
      {startIndex: lastIndex - 5, endIndex: lastIndex - 4},
      {startIndex: lastIndex - 1, endIndex: lastIndex},
    ]);
  });

  test('shows the live verdict on the latest day', () => {
    expect(
      buildChartSeries(liveBuy, buildRatings(['pass'])).points.at(-1),
    ).toEqual({
      date: TRADING_DATE,
      close: 200,
      sma50: liveBuy.verdict.sma50,
      decision: 'buy',
    });
  });

  test('starts the SMA50 at the 50th point without ratings', () => {
    expect(
      buildChartSeries(liveBuy).points.findIndex(point => point.sma50 !== null),
    ).toBe(49);
  });

  test('takes the SMA50 of earlier points from the ratings', () => {
    const rating: DailyRating = {
      date: liveBuy.closes[0]!.date,
      decision: 'pass',
      sma50: 175,
      outcomePct: 0,
    };

    expect(buildChartSeries(liveBuy, [rating]).points[0]).toMatchObject({
      sma50: 175,
      decision: 'pass',
    });
  });
});

describe('verdict duration', () => {
  test('counts the days since the decision last changed', () => {
    expect(
      calculateVerdictDuration(
        liveBuy,
        buildRatings(['buy', 'pass', 'buy', 'buy', 'buy']),
      ),
    ).toEqual({
      dayCount: 3,
      startDate: '2027-01-06',
      isLowerBound: false,
    });
  });

  test('is one day for a decision that changed today', () => {
    expect(
      calculateVerdictDuration(liveBuy, buildRatings(['pass', 'pass'])),
    ).toEqual({dayCount: 1, startDate: TRADING_DATE, isLowerBound: false});
  });

  test('counts the live verdict when the ratings end the day before', () => {
    const ratings = buildRatings(['pass', 'buy', 'buy']).slice(0, -1);

    expect(calculateVerdictDuration(liveBuy, ratings).dayCount).toBe(2);
  });

  test('is a lower bound when no earlier decision is known', () => {
    expect(
      calculateVerdictDuration(liveBuy, buildRatings([null, 'buy', 'buy'])),
    ).toMatchObject({dayCount: 2, isLowerBound: true});
  });
});
