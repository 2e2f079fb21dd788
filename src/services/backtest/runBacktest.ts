import type {Benchmark, DailyClose, MacroPoint} from '../../api/types';
import {
  countRowsBefore,
  countRowsThrough,
  subtractMonths,
} from '../../utils/calendarDate';
import {calculateChangePct, calculateMedian} from '../../utils/math';
import {
  calculateVerdict,
  MACRO_SERIES_IDS,
  SMA50_PERIOD,
  type Decision,
  type Listing,
} from '../verdict';
import type {
  Backtest,
  BacktestInput,
  DailyRating,
  DecisionSummary,
} from './types';

const BACKTEST_YEAR_COUNT = 4;
const OUTCOME_DAY_COUNT = 20;
export const MIN_SUMMARY_DAY_COUNT = 60;

/** Days rated per task. It keeps a task well under 50 ms without a JIT compiler. */
const SLICE_DAY_COUNT = 40;

interface History {
  asset: Listing;
  closes: readonly DailyClose[];
  benchmarks: readonly Benchmark[];
  /** One array per macro series. */
  macroSeries: readonly MacroPoint[][];
}

function getLastRowsBefore<Row extends {date: string}>(
  rows: readonly Row[],
  date: string,
  rowCount: number,
): Row[] {
  const endIndex = countRowsBefore(rows, date);
  return rows.slice(Math.max(0, endIndex - rowCount), endIndex);
}

/** Market rows of the same date are excluded: New York and coins close after Seoul. */
function rateDay(history: History, {date, close}: DailyClose): DailyRating {
  const {asset, closes} = history;
  const result = calculateVerdict({
    asset,
    status: 'active',
    tradingDate: date,
    price: close,
    closes,
    benchmarks: history.benchmarks.map(benchmark => ({
      benchmarkId: benchmark.benchmarkId,
      closes: getLastRowsBefore(benchmark.closes, date, SMA50_PERIOD),
    })),
    macroPoints: history.macroSeries.flatMap(points =>
      getLastRowsBefore(points, date, 1),
    ),
  });
  const outcomeRow = closes[countRowsBefore(closes, date) + OUTCOME_DAY_COUNT];
  return {
    date,
    decision: result.isAvailable ? result.verdict.decision : null,
    sma50: result.isAvailable ? result.verdict.sma50 : null,
    outcomePct: outcomeRow ? calculateChangePct(close, outcomeRow.close) : null,
  };
}

/** Summarizes the outcomes of the `ratings` that have `decision`. */
export function summarizeRatings(
  ratings: readonly DailyRating[],
  decision: Decision,
): DecisionSummary {
  const outcomes = ratings
    .filter(rating => rating.decision === decision)
    .map(rating => rating.outcomePct)
    .filter(outcomePct => outcomePct !== null);
  const dayCount = outcomes.length;
  if (dayCount < MIN_SUMMARY_DAY_COUNT) {
    return {dayCount, statistics: null};
  }
  const positiveCount = outcomes.filter(outcomePct => outcomePct > 0).length;
  return {
    dayCount,
    statistics: {
      medianChangePct: calculateMedian(outcomes),
      positiveReturnPct: (positiveCount / dayCount) * 100,
    },
  };
}

function yieldToEventLoop(): Promise<void> {
  return new Promise(resolve => {
    setTimeout(resolve, 0);
  });
}

/**
 * Rates each trading date of the four years to `endDate`, yielding to the event
 * loop between slices of days. Rejects when `signal` is aborted.
 */
export async function runBacktest(
  {asset, candles, macroResponse, endDate}: BacktestInput,
  signal?: AbortSignal,
): Promise<Backtest> {
  const closes = candles.slice(0, countRowsThrough(candles, endDate));
  const history: History = {
    asset,
    closes,
    benchmarks: macroResponse.benchmarks,
    macroSeries: MACRO_SERIES_IDS.map(seriesId =>
      macroResponse.macroPoints.filter(point => point.seriesId === seriesId),
    ),
  };
  const startDate = subtractMonths(endDate, BACKTEST_YEAR_COUNT * 12);
  const days = closes.slice(countRowsThrough(closes, startDate));

  const ratings: DailyRating[] = [];
  for (let index = 0; index < days.length; index += SLICE_DAY_COUNT) {
    await yieldToEventLoop();
    if (signal?.aborted) {
      throw new Error(`backtest aborted after ${index} of ${days.length} days`);
    }
    const slice = days.slice(index, index + SLICE_DAY_COUNT);
    ratings.push(...slice.map(day => rateDay(history, day)));
  }

  return {
    ratings,
    buy: summarizeRatings(ratings, 'buy'),
    pass: summarizeRatings(ratings, 'pass'),
  };
}
