import type {DailyClose, MacroResponse} from '../../api/types';
import type {Decision, Listing} from '../verdict';

export interface BacktestInput {
  asset: Listing;
  /** Five years of candles, oldest first. */
  candles: readonly DailyClose[];
  /** Five years of benchmark closes and macro points, oldest first. */
  macroResponse: Pick<MacroResponse, 'benchmarks' | 'macroPoints'>;
  /** The quote's trading date. Rows after it are ignored. */
  endDate: string;
}

export interface DailyRating {
  date: string;
  /** Null on a day without a verdict, as is `sma50`. */
  decision: Decision | null;
  sma50: number | null;
  /** The percent change to the close 20 rows later, or null when there is none yet. */
  outcomePct: number | null;
}

export interface DecisionSummary {
  /** The days with this decision that have an outcome. */
  dayCount: number;
  /** Null when `dayCount` is below `MIN_SUMMARY_DAY_COUNT`. */
  statistics: {medianChangePct: number; positiveReturnPct: number} | null;
}

export interface Backtest {
  /** Oldest first. */
  ratings: DailyRating[];
  buy: DecisionSummary;
  pass: DecisionSummary;
}
