import {useQuery, type FetchQueryOptions} from '@tanstack/react-query';
import type {AxiosInstance} from 'axios';

import {useServices} from '../contexts/ServicesContext';
import {getStatus} from './requests';
import type {StatusResponse} from './types';

export function buildStatusQuery(
  client: AxiosInstance,
): FetchQueryOptions<StatusResponse> {
  return {
    queryKey: ['status'],
    queryFn: () => getStatus(client),
    staleTime: Infinity,
    gcTime: Infinity,
  };
}

export function useIsSampleData(): boolean {
  const {httpClient} = useServices();
  return useQuery(buildStatusQuery(httpClient)).data?.isSampleData ?? false;
}
