import {calculateChangePct, clampValue, roundHalfUp} from '../../utils/math';
import {buildCloseSeries, calculateSma, type CloseSeries} from './closeSeries';
import {evaluateMacro, evaluateRegime} from './marketConditions';
import {
  annualizeVolatility,
  calculateDailyVolatility,
  calculateDrawdown,
} from './risk';
import {
  DRAWDOWN_LIMIT_PCT,
  MAX_ALLOCATION_PCT,
  MAX_MACRO_PENALTY,
  MIN_ALLOCATION_PCT,
  MIN_CLOSE_COUNT,
  MIN_REGIME_SCORE,
  MIN_TREND_SCORE,
  MIN_VOLATILITY_PCT,
  SMA20_PERIOD,
} from './thresholds';
import {roundDownToTick} from './ticks';
import {evaluateTrend} from './trend';
import type {
  Listing,
  Unavailable,
  UnavailableReason,
  VerdictInput,
  VerdictResult,
} from './types';
import {evaluateValue} from './valuation';

/** The ceiling's discount is half a standard deviation of a 5-day move. */
const CEILING_DISCOUNT_PER_DAILY_VOLATILITY = 0.5 * Math.sqrt(5);
const VOLATILITY_FOR_MAX_ALLOCATION_PCT = 20;
const ALLOCATION_REDUCTION_PER_WARNING_PCT = 3;

function buildUnavailable(unavailableReason: UnavailableReason): Unavailable {
  return {isAvailable: false, unavailableReason};
}

function calculateEntryCeiling(
  {rows, latest}: CloseSeries,
  dailyVolatility: number,
  asset: Listing,
): number {
  const basePrice = Math.min(latest.close, calculateSma(rows, SMA20_PERIOD));
  const discount = CEILING_DISCOUNT_PER_DAILY_VOLATILITY * dailyVolatility;
  return roundDownToTick(basePrice * (1 - discount), asset);
}

/** Returns the percentage of cash for a buy. `volatility` is annualized, in percent. */
export function calculateAllocation(
  volatility: number,
  macroPenalty: number,
): number {
  const basePct = clampValue(
    MAX_ALLOCATION_PCT * (VOLATILITY_FOR_MAX_ALLOCATION_PCT / volatility),
    MIN_ALLOCATION_PCT,
    MAX_ALLOCATION_PCT,
  );
  const reductionPct = ALLOCATION_REDUCTION_PER_WARNING_PCT * macroPenalty;
  return roundHalfUp(Math.max(basePct - reductionPct, MIN_ALLOCATION_PCT), 1);
}

/** Rates an asset on `input.tradingDate`. Live verdicts and the backtest both use this function. */
export function calculateVerdict(input: VerdictInput): VerdictResult {
  const {asset, tradingDate, price} = input;
  if (input.status !== 'active') {
    return buildUnavailable('not_trading');
  }

  const regime = evaluateRegime(input.benchmarks, tradingDate);
  const macro = evaluateMacro(input.macroPoints, tradingDate);
  if (!regime || !macro) {
    return buildUnavailable('market_data_missing');
  }

  const series = buildCloseSeries(input.closes, tradingDate, price);
  if (series.rows.length < MIN_CLOSE_COUNT) {
    return buildUnavailable('insufficient_history');
  }

  const dailyVolatility = calculateDailyVolatility(series);
  const volatility = annualizeVolatility(dailyVolatility, asset);
  if (volatility < MIN_VOLATILITY_PCT) {
    return buildUnavailable('volatility_below_minimum');
  }

  const entryCeiling = calculateEntryCeiling(series, dailyVolatility, asset);
  if (!Number.isFinite(entryCeiling) || entryCeiling <= 0) {
    return buildUnavailable('extreme_volatility');
  }

  const trend = evaluateTrend(series);
  const drawdown = calculateDrawdown(series);
  const conditions = {
    trend: trend.trendScore >= MIN_TREND_SCORE,
    regime: regime.regimeScore >= MIN_REGIME_SCORE,
    macro: macro.macroPenalty <= MAX_MACRO_PENALTY,
    drawdown: drawdown.maxDrawdown < DRAWDOWN_LIMIT_PCT,
  };
  const isBuy = Object.values(conditions).every(Boolean);

  return {
    isAvailable: true,
    verdict: {
      decision: isBuy ? 'buy' : 'pass',
      conditions,
      ...trend,
      ...regime,
      ...macro,
      ...drawdown,
      ...evaluateValue(series),
      volatility,
      entryCeiling,
      entryCeilingGapPct: -calculateChangePct(price, entryCeiling),
      allocationPct: isBuy
        ? calculateAllocation(volatility, macro.macroPenalty)
        : 0,
    },
  };
}
