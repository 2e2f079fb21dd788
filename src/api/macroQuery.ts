import type {FetchQueryOptions} from '@tanstack/react-query';
import type {AxiosInstance} from 'axios';

import {MACRO_SERIES_IDS, REGIME_BENCHMARK_IDS} from '../services/verdict';
import {getMacro, getMacroHistory} from './requests';
import type {MacroResponse} from './types';

export const MACRO_QUERY_KEY = ['macro'];
export const MACRO_STALE_TIME_MS = 5 * 60_000;
export const HISTORY_STALE_TIME_MS = 60 * 60_000;

/** A stale response, or one that lacks a series, is requested again by the next verdict. */
function isReusable(response: MacroResponse): boolean {
  return (
    !response.isStale &&
    response.macroPoints.length >= MACRO_SERIES_IDS.length &&
    response.benchmarks.length >= REGIME_BENCHMARK_IDS.length
  );
}

export function buildMacroQuery(
  client: AxiosInstance,
): FetchQueryOptions<MacroResponse> {
  return {
    queryKey: MACRO_QUERY_KEY,
    queryFn: () => getMacro(client),
    staleTime: ({state}) =>
      state.data && isReusable(state.data) ? MACRO_STALE_TIME_MS : 0,
  };
}

export function buildMacroHistoryQuery(
  client: AxiosInstance,
): FetchQueryOptions<MacroResponse> {
  return {
    queryKey: ['macroHistory'],
    queryFn: () => getMacroHistory(client),
    staleTime: HISTORY_STALE_TIME_MS,
    gcTime: HISTORY_STALE_TIME_MS,
    structuralSharing: false,
  };
}
