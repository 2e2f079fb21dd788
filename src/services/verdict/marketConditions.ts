import type {Benchmark, MacroPoint, MacroSeriesId} from '../../api/types';
import {countDaysBetween} from '../../utils/calendarDate';
import {calculateChangePct, roundForComparison} from '../../utils/math';
import {calculateSma} from './closeSeries';
import {
  DXY_WARNING_RISE_PCT,
  MAX_MARKET_DATA_AGE_DAYS,
  SMA50_PERIOD,
  US10Y_WARNING_RISE_POINTS,
  VIX_WARNING_LEVEL,
} from './thresholds';
import type {
  BenchmarkTrend,
  Macro,
  MacroInput,
  Regime,
  RegimeBenchmarkId,
} from './types';

export const REGIME_BENCHMARK_IDS = [
  'KOSPI',
  'SP500',
  'BITCOIN',
] as const satisfies readonly RegimeBenchmarkId[];

export const MACRO_SERIES_IDS = [
  'VIX',
  'US10Y',
  'DXY',
] as const satisfies readonly MacroSeriesId[];

function isOutdated(observationDate: string, referenceDate: string): boolean {
  const ageDays = countDaysBetween(observationDate, referenceDate);
  return ageDays > MAX_MARKET_DATA_AGE_DAYS;
}

/**
 * Scores +1 per benchmark above its SMA50 and −1 per other benchmark. Returns null
 * when one is absent, too short for an SMA50, or outdated on `referenceDate`.
 */
export function evaluateRegime(
  benchmarks: readonly Benchmark[],
  referenceDate: string,
): Regime | null {
  const benchmarkTrends: BenchmarkTrend[] = [];
  let regimeScore = 0;
  for (const benchmarkId of REGIME_BENCHMARK_IDS) {
    const closes =
      benchmarks.find(benchmark => benchmark.benchmarkId === benchmarkId)
        ?.closes ?? [];
    const latest = closes[closes.length - 1];
    if (
      !latest ||
      closes.length < SMA50_PERIOD ||
      isOutdated(latest.date, referenceDate)
    ) {
      return null;
    }
    const sma50 = calculateSma(closes, SMA50_PERIOD);
    const isUp = latest.close > sma50;
    benchmarkTrends.push({
      benchmarkId,
      direction: isUp ? 'up' : 'down',
      sma50GapPct: calculateChangePct(sma50, latest.close),
    });
    regimeScore += isUp ? 1 : -1;
  }
  return {regimeScore, benchmarkTrends};
}

function isMacroWarning({seriesId, value, change20d}: MacroPoint): boolean {
  switch (seriesId) {
    case 'VIX':
      return value > VIX_WARNING_LEVEL;
    case 'US10Y':
      return roundForComparison(change20d) > US10Y_WARNING_RISE_POINTS;
    case 'DXY':
      return roundForComparison(change20d) > DXY_WARNING_RISE_PCT;
  }
}

/**
 * Counts the warnings among the last points of VIX, US10Y and DXY. Returns null
 * when a series is absent or outdated on `referenceDate`.
 */
export function evaluateMacro(
  macroPoints: readonly MacroPoint[],
  referenceDate: string,
): Macro | null {
  const macroInputs: MacroInput[] = [];
  for (const seriesId of MACRO_SERIES_IDS) {
    const latest = macroPoints
      .filter(point => point.seriesId === seriesId)
      .pop();
    if (!latest || isOutdated(latest.date, referenceDate)) {
      return null;
    }
    macroInputs.push({
      seriesId,
      value: latest.value,
      change20d: latest.change20d,
      isWarning: isMacroWarning(latest),
    });
  }
  const macroPenalty = macroInputs.filter(input => input.isWarning).length;
  return {macroPenalty, macroInputs};
}
