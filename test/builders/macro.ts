import type {Benchmark, MacroPoint, MacroResponse} from '../../src/api/types';
import {TRADING_DATE} from './assets';
import {buildDailyCloses, interpolateValues} from './candles';

type Direction = 'up' | 'down';

interface MacroOptions {
  endDate?: string;
  kospi?: Direction;
  sp500?: Direction;
  bitcoin?: Direction;
  vix?: number;
  us10yChange20d?: number;
  dxyChange20d?: number;
  /** Rows per series, for a history. By default there are 60 closes and the latest macro point. */
  historyRowCount?: number;
}

/** By default KOSPI and the S&P 500 are up and Bitcoin is down: regime +1. */
export function buildBenchmarks({
  endDate = TRADING_DATE,
  kospi = 'up',
  sp500 = 'up',
  bitcoin = 'down',
  historyRowCount = 60,
}: MacroOptions = {}): Benchmark[] {
  const buildCloses = (direction: Direction) =>
    buildDailyCloses(
      interpolateValues(
        3_000,
        direction === 'up' ? 3_300 : 2_700,
        historyRowCount,
      ),
      {endDate},
    );
  return [
    {benchmarkId: 'KOSPI', closes: buildCloses(kospi)},
    {benchmarkId: 'SP500', closes: buildCloses(sp500)},
    {benchmarkId: 'BITCOIN', closes: buildCloses(bitcoin)},
  ];
}

/** By default no input warns: macro penalty 0. */
export function buildMacroPoints({
  endDate = TRADING_DATE,
  vix = 16.4,
  us10yChange20d = 0.05,
  dxyChange20d = -0.4,
  historyRowCount = 1,
}: MacroOptions = {}): MacroPoint[] {
  const rows = buildDailyCloses(Array(historyRowCount).fill(0), {endDate});
  return rows.flatMap(({date}): MacroPoint[] => [
    {seriesId: 'VIX', date, value: vix, change20d: -1.2},
    {seriesId: 'US10Y', date, value: 4.18, change20d: us10yChange20d},
    {seriesId: 'DXY', date, value: 101.2, change20d: dxyChange20d},
  ]);
}

/** Regime +1 and macro penalty 0 by default. `{vix: 30, us10yChange20d: 0.3}` gives penalty 2. */
export function buildMacroResponse(
  overrides: MacroOptions & Partial<MacroResponse> = {},
): MacroResponse {
  const {
    macroPoints = buildMacroPoints(overrides),
    benchmarks = buildBenchmarks(overrides),
    usdKrw = 1_400,
    isStale = false,
  } = overrides;
  return {macroPoints, benchmarks, usdKrw, isStale};
}
