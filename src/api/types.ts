export type Market = 'KOSPI' | 'KOSDAQ' | 'NASDAQ' | 'NYSE' | 'AMEX' | 'CRYPTO';
export type Currency = 'KRW' | 'USD';
export type Language = 'en' | 'ko';
export type Level = 'beginner' | 'intermediate' | 'expert';
export type Session = 'open' | 'closed';
export type TradingStatus = 'active' | 'halted' | 'delisted';
export type BenchmarkId = 'KOSPI' | 'KOSDAQ' | 'SP500' | 'BITCOIN';
export type MacroSeriesId = 'VIX' | 'US10Y' | 'DXY';
export type SourceKind = 'news' | 'disclosure';
export type MoverDirection = 'gainers' | 'losers';
export type HistoryRange = '1y' | '5y';
export type ErrorCode =
  | 'invalid_request'
  | 'symbol_not_found'
  | 'route_not_found'
  | 'payload_too_large'
  | 'rate_limited'
  | 'upstream_unavailable'
  | 'summary_unavailable'
  | 'internal_error';
export type ErrorBody = {code: ErrorCode; message: string};
export type Asset = {
  symbol: string;
  name: string;
  nameKo: string | null;
  market: Market;
  currency: Currency;
};
export type Quote = {
  symbol: string;
  asset: Asset;
  price: number;
  prevClose: number | null;
  changePct: number | null;
  asOf: string;
  tradingDate: string;
  session: Session;
  status: TradingStatus;
  isAfterMarket: boolean;
  delayedMin: number;
  nextOpenAt: string | null;
  zScore: number | null;
  dailyChangeStdDevPct: number | null;
  benchmarkId: BenchmarkId | null;
  benchmarkChangePct: number | null;
  recentCloses: number[] | null;
  isStale: boolean;
};
export type Candle = {
  symbol: string;
  date: string;
  open: number;
  high: number;
  low: number;
  close: number;
  volume: number;
};
export type DailyClose = {date: string; close: number};
export type MacroPoint = {
  seriesId: MacroSeriesId;
  date: string;
  value: number;
  change20d: number;
};
export type Benchmark = {benchmarkId: BenchmarkId; closes: DailyClose[]};
export type Source = {
  title: string;
  outlet: string;
  publishedAt: string;
  url: string;
  kind: SourceKind;
};
export type SearchResponse = {assets: Asset[]; suggestions: Asset[]};
export type QuoteFailure = {symbol: string; code: ErrorCode};
export type QuotesResponse = {quotes: Quote[]; failures: QuoteFailure[]};
export type CandlesResponse = {candles: Candle[]; isStale: boolean};
export type MacroResponse = {
  macroPoints: MacroPoint[];
  benchmarks: Benchmark[];
  usdKrw: number | null;
  isStale: boolean;
};
export type MoversResponse = {movers: Quote[]; isStale: boolean};
export type SourcesResponse = {
  sources: Source[];
  failedSourceKinds: SourceKind[];
  isStale: boolean;
};
export type ExplainRequest = {
  symbol: string;
  level: Level;
  language?: Language;
};
export type MoveExplanation = {
  symbol: string;
  date: string;
  zScore: number | null;
  summary: string;
  level: Level;
  language: Language;
  sources: Source[];
  generatedAt: string;
  isStale: boolean;
};
export type StatusResponse = {providers: string[]; isSampleData: boolean};
