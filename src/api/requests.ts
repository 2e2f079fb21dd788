import type {AxiosInstance} from 'axios';

import type {
  CandlesResponse,
  ExplainRequest,
  HistoryRange,
  Language,
  MacroResponse,
  Market,
  MoveExplanation,
  MoverDirection,
  MoversResponse,
  Quote,
  QuotesResponse,
  SearchResponse,
  SourcesResponse,
  StatusResponse,
} from './types';

/** The language model may be asked twice within one request. */
const EXPLAIN_TIMEOUT_MS = 25_000;

async function getJson<Body>(
  client: AxiosInstance,
  path: string,
  params?: Record<string, string>,
  signal?: AbortSignal,
): Promise<Body> {
  const response = await client.get<Body>(path, {params, signal});
  return response.data;
}

export function searchAssets(
  client: AxiosInstance,
  query: string,
  language: Language,
  signal: AbortSignal,
): Promise<SearchResponse> {
  return getJson(client, '/search', {q: query, language}, signal);
}

export function getQuote(
  client: AxiosInstance,
  symbol: string,
  signal: AbortSignal,
): Promise<Quote> {
  return getJson(client, `/quote/${encodeURIComponent(symbol)}`, {}, signal);
}

export function getQuotes(
  client: AxiosInstance,
  symbols: readonly string[],
  signal: AbortSignal,
): Promise<QuotesResponse> {
  return getJson(client, '/quotes', {symbols: symbols.join(',')}, signal);
}

export function getCandles(
  client: AxiosInstance,
  symbol: string,
  range: HistoryRange,
  signal: AbortSignal,
): Promise<CandlesResponse> {
  return getJson(
    client,
    `/candles/${encodeURIComponent(symbol)}`,
    {range},
    signal,
  );
}

export function getMacro(client: AxiosInstance): Promise<MacroResponse> {
  return getJson(client, '/macro');
}

export function getMacroHistory(client: AxiosInstance): Promise<MacroResponse> {
  return getJson(client, '/macro', {range: '5y'});
}

export function getMovers(
  client: AxiosInstance,
  market: Market,
  direction: MoverDirection,
): Promise<MoversResponse> {
  return getJson(client, '/movers', {market, dir: direction});
}

export function getSources(
  client: AxiosInstance,
  symbol: string,
  language: Language,
): Promise<SourcesResponse> {
  return getJson(client, `/sources/${encodeURIComponent(symbol)}`, {language});
}

export function getStatus(client: AxiosInstance): Promise<StatusResponse> {
  return getJson(client, '/status');
}

export async function explainMove(
  client: AxiosInstance,
  request: ExplainRequest,
): Promise<MoveExplanation> {
  const response = await client.post<MoveExplanation>('/explain', request, {
    timeout: EXPLAIN_TIMEOUT_MS,
  });
  return response.data;
}
