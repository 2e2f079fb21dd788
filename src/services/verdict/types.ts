import type {
  Asset,
  Benchmark,
  BenchmarkId,
  DailyClose,
  MacroPoint,
  MacroSeriesId,
  Quote,
  TradingStatus,
} from '../../api/types';

export type Decision = 'buy' | 'pass';

export type ValueBand = 'high_discount' | 'moderate_discount' | 'low_discount';

export type UnavailableReason =
  | 'not_trading'
  | 'market_data_missing'
  | 'insufficient_history'
  | 'volatility_below_minimum'
  | 'extreme_volatility';

type ConditionId = 'trend' | 'regime' | 'macro' | 'drawdown';

/** The asset fields that select the tick table and the trading days per year. */
export type Listing = Pick<Asset, 'market' | 'currency'>;

export type RegimeBenchmarkId = Exclude<BenchmarkId, 'KOSDAQ'>;

export interface BenchmarkTrend {
  benchmarkId: RegimeBenchmarkId;
  /** `up` when the last close is strictly above its SMA50. */
  direction: 'up' | 'down';
  /** The last close against its SMA50, in percent; negative when below. */
  sma50GapPct: number;
}

export interface Regime {
  regimeScore: number;
  /** KOSPI, S&P 500 and Bitcoin, in that order. */
  benchmarkTrends: BenchmarkTrend[];
}

export interface MacroInput {
  seriesId: MacroSeriesId;
  value: number;
  /** Points for VIX, percentage points for US10Y, percent for DXY. */
  change20d: number;
  isWarning: boolean;
}

export interface Macro {
  macroPenalty: number;
  /** VIX, US10Y and DXY, in that order. */
  macroInputs: MacroInput[];
}

export interface Drawdown {
  /** A positive percentage, or 0 for a series that never fell. */
  maxDrawdown: number;
  drawdownPeakDate: string;
  drawdownTroughDate: string;
}

export interface Verdict extends Regime, Macro, Drawdown {
  decision: Decision;
  /** Whether each condition of a buy is met. */
  conditions: Record<ConditionId, boolean>;
  trendScore: number;
  isShortHistory: boolean;
  sma50: number;
  /** Annualized, in percent. */
  volatility: number;
  entryCeiling: number;
  /** Distance of `entryCeiling` below the price, as a positive percentage. */
  entryCeilingGapPct: number;
  allocationPct: number;
  valueBand: ValueBand;
  /** Distance of the price below the highest close of the year, in percent. */
  belowHighPct: number;
}

export interface VerdictInput {
  asset: Listing;
  status: TradingStatus;
  tradingDate: string;
  price: number;
  /** Oldest first. Rows dated `tradingDate` or later are ignored. */
  closes: readonly DailyClose[];
  benchmarks: readonly Benchmark[];
  /** Oldest first within each series. */
  macroPoints: readonly MacroPoint[];
}

export interface Unavailable {
  isAvailable: false;
  unavailableReason: UnavailableReason;
}

export type VerdictResult = {isAvailable: true; verdict: Verdict} | Unavailable;

export interface DetailedVerdict extends Verdict {
  /**
   * The lowest price on the tick that meets the trend condition. Null when the
   * condition is already met, or when no nearby price meets it.
   */
  trendTargetPrice: number | null;
}

/** Everything that the verdict screen and the share card show. */
export interface StoredVerdict {
  quote: Quote;
  verdict: DetailedVerdict;
  /** The 1-year close series, oldest first. It ends with the quote's price. */
  closes: DailyClose[];
  usdKrw: number | null;
  isSampleData: boolean;
  /** Whether the server marked the quote, candles or macro data as stale. */
  isStale: boolean;
  /** RFC 3339. */
  createdAt: string;
  /** RFC 3339. */
  expiresAt: string;
}

export type StoredVerdictResult =
  {isAvailable: true; storedVerdict: StoredVerdict} | Unavailable;
