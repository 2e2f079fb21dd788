import * as v from 'valibot';
import type {Asset, DailyClose, Quote} from '../../api/types';
import {MAX_CASH_AMOUNT, type StoredVerdict} from '../../services/verdict';
import type {SavedQuote} from '../quotesSlice';
import type {RecentSearch} from '../recentSearchesSlice';
import {DEFAULT_SETTINGS, type Settings} from '../settingsSlice';
import type {Favorite} from '../watchlistSlice';

const DATE_PATTERN = /^\d{4}-(?:0[1-9]|1[0-2])-(?:0[1-9]|[12]\d|3[01])$/;

const dateSchema = v.pipe(v.string(), v.regex(DATE_PATTERN));
const timestampSchema = v.pipe(
  v.string(),
  v.check(timestamp => !Number.isNaN(Date.parse(timestamp))),
);
const positiveNumberSchema = v.pipe(v.number(), v.gtValue(0));
const currencySchema = v.picklist(['KRW', 'USD']);
const decisionSchema = v.picklist(['buy', 'pass']);

const assetSchema = v.object({
  symbol: v.pipe(v.string(), v.nonEmpty()),
  name: v.string(),
  nameKo: v.fallback(v.nullable(v.string()), null),
  market: v.picklist(['KOSPI', 'KOSDAQ', 'NASDAQ', 'NYSE', 'AMEX', 'CRYPTO']),
  currency: currencySchema,
}) satisfies v.GenericSchema<unknown, Asset>;

const quoteSchema = v.object({
  symbol: v.pipe(v.string(), v.nonEmpty()),
  asset: assetSchema,
  price: positiveNumberSchema,
  prevClose: v.nullable(v.number()),
  changePct: v.nullable(v.number()),
  asOf: timestampSchema,
  tradingDate: dateSchema,
  session: v.picklist(['open', 'closed']),
  status: v.picklist(['active', 'halted', 'delisted']),
  isAfterMarket: v.boolean(),
  delayedMin: v.number(),
  nextOpenAt: v.nullable(timestampSchema),
  zScore: v.nullable(v.number()),
  dailyChangeStdDevPct: v.nullable(v.number()),
  benchmarkId: v.nullable(v.picklist(['KOSPI', 'KOSDAQ', 'SP500', 'BITCOIN'])),
  benchmarkChangePct: v.nullable(v.number()),
  recentCloses: v.nullable(v.array(v.number())),
  isStale: v.boolean(),
}) satisfies v.GenericSchema<unknown, Quote>;

function isDailyClose(row: Partial<DailyClose> | null): boolean {
  return (
    typeof row?.date === 'string' &&
    DATE_PATTERN.test(row.date) &&
    typeof row.close === 'number' &&
    row.close > 0
  );
}

/** A predicate, not an object schema per row: a full cache has over 30,000 rows to check at start-up. */
const closesSchema = v.custom<DailyClose[]>(
  rows => Array.isArray(rows) && rows.length > 0 && rows.every(isDailyClose),
);

const verdictSchema = v.object({
  decision: decisionSchema,
  conditions: v.object({
    trend: v.boolean(),
    regime: v.boolean(),
    macro: v.boolean(),
    drawdown: v.boolean(),
  }),
  trendScore: v.number(),
  isShortHistory: v.boolean(),
  sma50: positiveNumberSchema,
  trendTargetPrice: v.nullable(positiveNumberSchema),
  regimeScore: v.number(),
  benchmarkTrends: v.array(
    v.object({
      benchmarkId: v.picklist(['KOSPI', 'SP500', 'BITCOIN']),
      direction: v.picklist(['up', 'down']),
      sma50GapPct: v.number(),
    }),
  ),
  macroPenalty: v.number(),
  macroInputs: v.array(
    v.object({
      seriesId: v.picklist(['VIX', 'US10Y', 'DXY']),
      value: v.number(),
      change20d: v.number(),
      isWarning: v.boolean(),
    }),
  ),
  volatility: v.number(),
  maxDrawdown: v.number(),
  drawdownPeakDate: dateSchema,
  drawdownTroughDate: dateSchema,
  entryCeiling: positiveNumberSchema,
  entryCeilingGapPct: v.number(),
  allocationPct: v.number(),
  valueBand: v.picklist(['high_discount', 'moderate_discount', 'low_discount']),
  belowHighPct: v.number(),
});

export const storedVerdictSchema = v.object({
  quote: quoteSchema,
  verdict: verdictSchema,
  closes: closesSchema,
  usdKrw: v.nullable(positiveNumberSchema),
  isSampleData: v.boolean(),
  isStale: v.boolean(),
  createdAt: timestampSchema,
  expiresAt: timestampSchema,
}) satisfies v.GenericSchema<unknown, StoredVerdict>;

export const savedQuoteSchema = v.object({
  quote: quoteSchema,
  savedAt: timestampSchema,
}) satisfies v.GenericSchema<unknown, SavedQuote>;

/** A favorite survives any fault outside its asset. */
export const favoriteSchema = v.object({
  asset: assetSchema,
  addedAt: v.fallback(timestampSchema, new Date(0).toISOString()),
  lastOpenedDecision: v.fallback(v.nullable(decisionSchema), null),
}) satisfies v.GenericSchema<unknown, Favorite>;

export const recentSearchSchema = v.object({
  asset: assetSchema,
  searchedAt: timestampSchema,
}) satisfies v.GenericSchema<unknown, RecentSearch>;

/** Each invalid field falls back to its default alone. An amount is dropped with its currency. */
export const settingsSchema = v.fallback(
  v.pipe(
    v.object({
      level: v.fallback(
        v.picklist(['beginner', 'intermediate', 'expert']),
        DEFAULT_SETTINGS.level,
      ),
      onboarded: v.fallback(v.boolean(), DEFAULT_SETTINGS.onboarded),
      cashAmount: v.fallback(
        v.nullable(v.pipe(positiveNumberSchema, v.maxValue(MAX_CASH_AMOUNT))),
        null,
      ),
      cashCurrency: v.fallback(v.nullable(currencySchema), null),
      language: v.fallback(
        v.picklist(['system', 'en', 'ko']),
        DEFAULT_SETTINGS.language,
      ),
      appearance: v.fallback(
        v.picklist(['system', 'light', 'dark']),
        DEFAULT_SETTINGS.appearance,
      ),
      risingColor: v.fallback(
        v.picklist(['system', 'green', 'red']),
        DEFAULT_SETTINGS.risingColor,
      ),
      watchlistSort: v.fallback(
        v.picklist(['added', 'change']),
        DEFAULT_SETTINGS.watchlistSort,
      ),
    }),
    v.transform((settings): Settings => ({
      ...settings,
      cashAmount: settings.cashCurrency ? settings.cashAmount : null,
      cashCurrency: settings.cashCurrency ?? DEFAULT_SETTINGS.cashCurrency,
    })),
  ),
  DEFAULT_SETTINGS,
);

/** The JSON text under each storage key. */
export const envelopeSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    version: v.number(),
    data: v.optional(v.unknown()),
  }),
);
