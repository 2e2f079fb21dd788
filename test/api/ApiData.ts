import type {
  Asset,
  Candle,
  ErrorCode,
  ExplainRequest,
  MacroResponse,
  MoveExplanation,
  Quote,
  QuotesResponse,
  SearchResponse,
  Source,
  SourceKind,
} from '../../src/api/types';
import {
  buildBuyCandles,
  buildDisclosure,
  buildMacroResponse,
  buildQuote,
  buildSource,
} from '../builders';

export type ApiRequest = {
  path: string;
  /** The query parameters, or the fields of the JSON body. */
  params: Record<string, string>;
};

export type ApiResponse = {status: number; body: unknown};

type AssetData = {
  quote: Quote;
  candles: Candle[];
  /** The candles of `range=5y`. */
  historyCandles: Candle[];
  sources: Source[];
  failedSourceKinds: SourceKind[];
};

export function buildErrorResponse(
  status: number,
  code: ErrorCode,
): ApiResponse {
  return {status, body: {code, message: code}};
}

/** What the API stand-in serves. By default it knows AAPL alone, rated buy. */
export class ApiData {
  macro: MacroResponse = buildMacroResponse();
  macroHistory: MacroResponse = buildMacroResponse();
  /** Keyed by market and direction: `KOSDAQ losers`. */
  movers: Record<string, Quote[]> = {};
  suggestions: Asset[] = [];
  isSampleData = false;
  /** The symbols that `/quotes` reports as `upstream_unavailable`. */
  failingSymbols: string[] = [];
  private readonly assets = new Map<string, AssetData>();

  constructor() {
    this.setAsset(buildQuote());
  }

  /** Adds or replaces the asset of `quote`. By default its candles give a buy. */
  setAsset(quote: Quote, overrides: Partial<AssetData> = {}): void {
    const {symbol, price, tradingDate: endDate} = quote;
    const candles =
      overrides.candles ?? buildBuyCandles({symbol, price, endDate});
    this.assets.set(symbol, {
      quote,
      candles,
      historyCandles: candles,
      sources: [buildSource(), buildDisclosure()],
      failedSourceKinds: [],
      ...overrides,
    });
  }

  setAssets(assets: readonly Asset[]): void {
    assets.forEach(asset => this.setAsset(buildQuote({asset})));
  }

  removeAsset(symbol: string): void {
    this.assets.delete(symbol);
  }

  buildResponse(request: ApiRequest): ApiResponse {
    const body = this.buildBody(request);
    return body
      ? {status: 200, body}
      : buildErrorResponse(404, 'symbol_not_found');
  }

  /** Returns undefined for an unknown symbol. */
  private buildBody({path, params}: ApiRequest): object | undefined {
    const [, route, symbol = params.symbol] = path.split('/');
    const data = this.assets.get(symbol);
    const isHistory = params.range === '5y';

    switch (route) {
      case 'status':
        return {providers: ['stand-in'], isSampleData: this.isSampleData};
      case 'search':
        return this.searchAssets(params.q);
      case 'macro':
        return isHistory ? this.macroHistory : this.macro;
      case 'movers': {
        const movers = this.movers[`${params.market} ${params.dir}`] ?? [];
        return {movers, isStale: movers.some(quote => quote.isStale)};
      }
      case 'quotes':
        return this.getQuotes(params.symbols.split(','));
      case 'quote':
        return data?.quote;
      case 'candles':
        return (
          data && {
            candles: isHistory ? data.historyCandles : data.candles,
            isStale: false,
          }
        );
      case 'sources':
        return (
          data && {
            sources: data.sources,
            failedSourceKinds: data.failedSourceKinds,
            isStale: false,
          }
        );
      case 'explain':
        return data && buildExplanation(data, params as ExplainRequest);
      default:
        throw new Error(`no stand-in route for path ${path}`);
    }
  }

  private searchAssets(query: string): SearchResponse {
    const assets = [...this.assets.values()]
      .map(({quote}) => quote.asset)
      .filter(({symbol, name, nameKo}) =>
        [symbol, name, nameKo].some(text =>
          text?.toLowerCase().startsWith(query.toLowerCase()),
        ),
      );
    return {assets, suggestions: assets.length > 0 ? [] : this.suggestions};
  }

  private getQuotes(symbols: string[]): QuotesResponse {
    const response: QuotesResponse = {quotes: [], failures: []};
    for (const symbol of symbols) {
      const quote = this.assets.get(symbol)?.quote;
      if (!quote) {
        response.failures.push({symbol, code: 'symbol_not_found'});
      } else if (this.failingSymbols.includes(symbol)) {
        response.failures.push({symbol, code: 'upstream_unavailable'});
      } else {
        response.quotes.push(quote);
      }
    }
    return response;
  }
}

function buildExplanation(
  {quote, sources}: AssetData,
  {level, language}: ExplainRequest,
): MoveExplanation {
  return {
    symbol: quote.symbol,
    date: quote.tradingDate,
    zScore: quote.zScore,
    summary: `Summary of ${quote.symbol} for the ${level} level [1].`,
    level,
    language: language ?? 'en',
    sources,
    generatedAt: new Date().toISOString(),
    isStale: false,
  };
}
