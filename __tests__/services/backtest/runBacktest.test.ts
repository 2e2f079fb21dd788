import {
  runBacktest,
  summarizeRatings,
  type BacktestInput,
  type DailyRating,
} from '../../../src/services/backtest';
import {
  buildAsset,
  buildBenchmarks,
  buildCyclicalCandles,
  buildMacroPoints,
  buildMacroResponse,
  buildVerdict,
  repeatValue,
  TRADING_DATE,
} from '../../../test/builders';

const candles = buildCyclicalCandles(400);
const macroResponse = buildMacroResponse({historyRowCount: 1_400});

function buildInput(overrides: Partial<BacktestInput> = {}): BacktestInput {
  return {
    asset: buildAsset(),
    candles,
    macroResponse,
    endDate: TRADING_DATE,
    ...overrides,
  };
}

async function getRatings(overrides: Partial<BacktestInput> = {}) {
  const backtest = runBacktest(buildInput(overrides));
  await jest.runAllTimersAsync();
  return (await backtest).ratings;
}

async function getDecision(
  date: string,
  overrides: Partial<BacktestInput> = {},
) {
  return (await getRatings(overrides)).find(rating => rating.date === date)
    ?.decision;
}

describe('ratings', () => {
  test('start after the end date minus four years', async () => {
    const ratings = await getRatings({
      candles: buildCyclicalCandles(1_300),
      endDate: '2027-01-05',
    });

    expect([ratings[0]?.date, ratings.at(-1)?.date]).toEqual([
      '2023-01-06',
      '2027-01-05',
    ]);
  });

  test('match the verdict function on each day', async () => {
    const expected = candles
      .slice(60)
      .map(
        ({date, close}) =>
          buildVerdict({tradingDate: date, price: close, closes: candles})
            .decision,
      );

    const ratings = await getRatings();

    expect(new Set(expected)).toEqual(new Set(['buy', 'pass']));
    expect(ratings.slice(60).map(rating => rating.decision)).toEqual(expected);
  });

  test('have no decision before the 61st close', async () => {
    const ratings = await getRatings();

    expect(ratings.findIndex(rating => rating.decision !== null)).toBe(60);
  });

  test('have no decision without market data', async () => {
    const ratings = await getRatings({
      macroResponse: {benchmarks: [], macroPoints: []},
    });

    expect(ratings.filter(rating => rating.decision !== null)).toEqual([]);
  });

  test('have the change to the close 20 rows later as their outcome', async () => {
    const ratings = await getRatings();

    expect(ratings[100]?.outcomePct).toBeCloseTo(
      (candles[120]!.close / candles[100]!.close - 1) * 100,
      10,
    );
  });

  test('take no outcome from rows after the end date', async () => {
    const ratings = await getRatings({endDate: candles[299]!.date});

    expect(ratings.findIndex(rating => rating.outcomePct === null)).toBe(280);
  });

  test('are empty without candles', async () => {
    expect(await getRatings({candles: []})).toEqual([]);
  });
});

describe('the rating of a buy day', () => {
  const {date} = candles[390]!;
  const previousDate = candles[389]!.date;

  function crashBenchmarksFrom(startDate: string) {
    const benchmarks = buildBenchmarks({historyRowCount: 500}).map(
      benchmark => ({
        ...benchmark,
        closes: benchmark.closes.map(row =>
          row.date >= startDate ? {...row, close: 1} : row,
        ),
      }),
    );
    return {macroResponse: {...macroResponse, benchmarks}};
  }

  function raiseMacroFrom(startDate: string) {
    const macroPoints = buildMacroPoints({historyRowCount: 500}).map(point =>
      point.date >= startDate ? {...point, value: 90, change20d: 9} : point,
    );
    return {macroResponse: {...macroResponse, macroPoints}};
  }

  test.each([0.01, 100])(
    'is unchanged when later prices are multiplied by %d',
    async factor => {
      const changed = candles.map(candle =>
        candle.date > date ? {...candle, close: candle.close * factor} : candle,
      );

      expect(await getDecision(date, {candles: changed})).toBe('buy');
    },
  );

  test('is unchanged by benchmark rows of the same day or later', async () => {
    expect(await getDecision(date, crashBenchmarksFrom(date))).toBe('buy');
  });

  test('is unchanged by macro rows of the same day or later', async () => {
    expect(await getDecision(date, raiseMacroFrom(date))).toBe('buy');
  });

  test('follows the benchmark rows of the previous day', async () => {
    expect(await getDecision(date, crashBenchmarksFrom(previousDate))).toBe(
      'pass',
    );
  });

  test('follows the macro rows of the previous day', async () => {
    expect(await getDecision(date, raiseMacroFrom(previousDate))).toBe('pass');
  });
});

describe('summary', () => {
  function buildRatings(
    decision: DailyRating['decision'],
    outcomes: (number | null)[],
  ): DailyRating[] {
    return outcomes.map(outcomePct => ({
      date: TRADING_DATE,
      decision,
      sma50: 1,
      outcomePct,
    }));
  }

  test('gives the median and the share of outcomes above zero', () => {
    const ratings = buildRatings('buy', [
      ...repeatValue(10, 30),
      ...repeatValue(0, 15),
      ...repeatValue(-2, 15),
    ]);

    expect(summarizeRatings(ratings, 'buy')).toEqual({
      dayCount: 60,
      statistics: {medianChangePct: 5, positiveReturnPct: 50},
    });
  });

  test('has no statistics for 59 days', () => {
    expect(
      summarizeRatings(buildRatings('pass', repeatValue(1, 59)), 'pass'),
    ).toEqual({dayCount: 59, statistics: null});
  });

  test('counts only days with the decision and an outcome', () => {
    const ratings = [
      ...buildRatings('buy', [1, null]),
      ...buildRatings('pass', [1]),
      ...buildRatings(null, [1]),
    ];

    expect(summarizeRatings(ratings, 'buy').dayCount).toBe(1);
  });
});

describe('scheduling', () => {
  test('yields to the event loop between slices', async () => {
    const onDone = jest.fn();
    void runBacktest(buildInput()).then(onDone);

    await jest.advanceTimersToNextTimerAsync();

    expect(onDone).not.toHaveBeenCalled();
    await jest.runAllTimersAsync();
    expect(onDone).toHaveBeenCalled();
  });

  test('rejects when the signal is aborted', async () => {
    const controller = new AbortController();
    const outcome = runBacktest(buildInput(), controller.signal).catch(
      (error: Error) => error.message,
    );
    await jest.advanceTimersToNextTimerAsync();

    controller.abort();
    await jest.runAllTimersAsync();

    expect(await outcome).toMatch(/^backtest aborted after \d+ of 400 days$/);
  });
});
