import {
  keepPreviousData,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import {useServices} from '../contexts/ServicesContext';
import useLanguage from '../hooks/useLanguage';
import {searchAssets} from './requests';
import type {SearchResponse} from './types';

/** The server's limit on `q`, in characters. */
export const MAX_QUERY_LENGTH = 100;
const SEARCH_STALE_TIME_MS = 60_000;

/** Each `query` has its own cache entry, so a late reply never replaces a newer one. */
export function useAssetSearch(query: string): UseQueryResult<SearchResponse> {
  const {httpClient} = useServices();
  const language = useLanguage();

  return useQuery({
    queryKey: ['search', query, language],
    queryFn: ({signal}) => searchAssets(httpClient, query, language, signal),
    placeholderData: keepPreviousData,
    staleTime: SEARCH_STALE_TIME_MS,
  });
}
