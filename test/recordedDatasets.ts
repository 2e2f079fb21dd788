import {readFileSync} from 'node:fs';
import path from 'node:path';
import type {
  DailyClose,
  MacroPoint,
  MacroResponse,
  MacroSeriesId,
  Market,
} from '../src/api/types';
import type {Listing} from '../src/services/verdict';

export interface RecordedCase {
  file: string;
  market: Market;
}

const closesByFile = new Map<string, DailyClose[]>();

function readDataset(file: string): string {
  const sharedDirectory = process.env.SHARED_DIRECTORY;
  if (!sharedDirectory) {
    throw new Error(
      'SHARED_DIRECTORY is unset; set it to the directory that contains datasets/',
    );
  }
  return readFileSync(path.join(sharedDirectory, 'datasets', file), 'utf8');
}

export function readCases<Case extends RecordedCase>(file: string): Case[] {
  return JSON.parse(readDataset(file));
}

/** Reads the `date` and `close` columns of an unquoted CSV file. */
export function readCloses(file: string): DailyClose[] {
  let closes = closesByFile.get(file);
  if (!closes) {
    const [header = [], ...rows] = readDataset(file)
      .trim()
      .split(/\r?\n/)
      .map(line => line.split(','));
    const closeIndex = header.indexOf('close');
    closes = rows.map(row => ({date: row[0]!, close: Number(row[closeIndex])}));
    closesByFile.set(file, closes);
  }
  return closes;
}

/** Derives `change20d` as the server does. */
function readMacroPoints(seriesId: MacroSeriesId): MacroPoint[] {
  const rows = readCloses(`series/${seriesId}.csv`);
  return rows.slice(20).map(({date, close}, index) => {
    const base = rows[index]!.close;
    const change20d =
      seriesId === 'DXY' ? (close / base - 1) * 100 : close - base;
    return {seriesId, date, value: close, change20d};
  });
}

export function readMarketHistory(): Pick<
  MacroResponse,
  'benchmarks' | 'macroPoints'
> {
  return {
    benchmarks: [
      {benchmarkId: 'KOSPI', closes: readCloses('series/KOSPI.csv')},
      {benchmarkId: 'SP500', closes: readCloses('series/SP500.csv')},
      {benchmarkId: 'BITCOIN', closes: readCloses('candles/BTC-USD.csv')},
    ],
    macroPoints: (['VIX', 'US10Y', 'DXY'] as const).flatMap(readMacroPoints),
  };
}

export function getListing({market}: RecordedCase): Listing {
  const isKorean = market === 'KOSPI' || market === 'KOSDAQ';
  return {market, currency: isKorean ? 'KRW' : 'USD'};
}
