import {useQuery, type UseQueryResult} from '@tanstack/react-query';

import {useServices} from '../contexts/ServicesContext';
import useLanguage from '../hooks/useLanguage';
import {getSources} from './requests';
import type {SourcesResponse} from './types';

const SOURCES_STALE_TIME_MS = 2 * 60_000;

export function useSources(symbol: string): UseQueryResult<SourcesResponse> {
  const {httpClient} = useServices();
  const language = useLanguage();

  return useQuery({
    queryKey: ['sources', symbol, language],
    queryFn: () => getSources(httpClient, symbol, language),
    staleTime: SOURCES_STALE_TIME_MS,
  });
}
