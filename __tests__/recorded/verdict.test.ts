import {calculateVerdict} from '../../src/services/verdict';
import {
  getListing,
  readCases,
  readCloses,
  readMarketHistory,
  type RecordedCase,
} from '../../test/recordedDatasets';

interface VerdictCase extends RecordedCase {
  tradingDate: string;
  expected:
    {unavailableReason: string} | {volatility: number; maxDrawdown: number};
}

const cases = readCases<VerdictCase>('verdict-cases.json');
const marketHistory = readMarketHistory();

function calculateRecordedVerdict(recordedCase: VerdictCase) {
  const {file, tradingDate} = recordedCase;
  const isKnown = ({date}: {date: string}) => date <= tradingDate;
  const closes = readCloses(file).filter(isKnown);
  const result = calculateVerdict({
    asset: getListing(recordedCase),
    status: 'active',
    tradingDate,
    price: closes.at(-1)!.close,
    closes,
    benchmarks: marketHistory.benchmarks.map(benchmark => ({
      ...benchmark,
      closes: benchmark.closes.filter(isKnown),
    })),
    macroPoints: marketHistory.macroPoints.filter(isKnown),
  });
  return result.isAvailable ? result.verdict : result;
}

test('reads all 504 cases', () => {
  expect(cases).toHaveLength(504);
});

test.each(cases)('reproduces $file on $tradingDate', recordedCase => {
  const {expected} = recordedCase;

  expect(calculateRecordedVerdict(recordedCase)).toMatchObject(
    'unavailableReason' in expected
      ? expected
      : {
          ...expected,
          volatility: expect.closeTo(expected.volatility, 5),
          maxDrawdown: expect.closeTo(expected.maxDrawdown, 5),
        },
  );
});
