import {runBacktest} from '../../src/services/backtest';
import {
  getListing,
  readCases,
  readCloses,
  readMarketHistory,
  type RecordedCase,
} from '../../test/recordedDatasets';

interface ExpectedSummary {
  dayCount: number;
  medianChangePct: number;
  positiveReturnPct: number;
}

interface BacktestCase extends RecordedCase {
  endDate: string;
  expected: {buy: ExpectedSummary; pass: ExpectedSummary};
}

const macroResponse = readMarketHistory();

function buildSummaryMatcher(expected: ExpectedSummary) {
  return {
    dayCount: expected.dayCount,
    statistics: {
      medianChangePct: expect.closeTo(expected.medianChangePct, 5),
      positiveReturnPct: expect.closeTo(expected.positiveReturnPct, 5),
    },
  };
}

beforeAll(() => {
  jest.useRealTimers();
});

test.each(readCases<BacktestCase>('backtest-cases.json'))(
  'reproduces $file to $endDate',
  async recordedCase => {
    const {file, endDate, expected} = recordedCase;

    const {buy, pass} = await runBacktest({
      asset: getListing(recordedCase),
      candles: readCloses(file),
      macroResponse,
      endDate,
    });

    expect(buy).toEqual(buildSummaryMatcher(expected.buy));
    expect(pass).toEqual(buildSummaryMatcher(expected.pass));
  },
);
