import {
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import {useServices} from '../contexts/ServicesContext';
import {runBacktest, type Backtest} from '../services/backtest';
import {buildMacroHistoryQuery, HISTORY_STALE_TIME_MS} from './macroQuery';
import {getCandles} from './requests';
import type {Quote} from './types';

/** Loads five years of history for the asset of `quote` and runs the backtest on it. */
export function useTrackRecord({
  asset,
  tradingDate,
}: Quote): UseQueryResult<Backtest> {
  const {httpClient} = useServices();
  const queryClient = useQueryClient();

  return useQuery({
    queryKey: ['trackRecord', asset.symbol, tradingDate],
    queryFn: async ({signal}) => {
      const [{candles}, macroResponse] = await Promise.all([
        getCandles(httpClient, asset.symbol, '5y', signal),
        queryClient.fetchQuery(buildMacroHistoryQuery(httpClient)),
      ]);
      return runBacktest(
        {asset, candles, macroResponse, endDate: tradingDate},
        signal,
      );
    },
    staleTime: HISTORY_STALE_TIME_MS,
    refetchOnReconnect: true,
    structuralSharing: false,
  });
}
