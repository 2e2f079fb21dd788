import {useIsFocused} from '@react-navigation/native';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';

import {useServices} from '../contexts/ServicesContext';
import {buildRefetchInterval} from './refreshInterval';
import {getMovers} from './requests';
import type {Market, MoverDirection, MoversResponse} from './types';

export function useMovers(
  market: Market,
  direction: MoverDirection,
): UseQueryResult<MoversResponse> {
  const {httpClient} = useServices();

  return useQuery({
    queryKey: ['movers', market, direction],
    queryFn: () => getMovers(httpClient, market, direction),
    enabled: useIsFocused(),
    refetchInterval: buildRefetchInterval(({movers}: MoversResponse) => movers),
  });
}
