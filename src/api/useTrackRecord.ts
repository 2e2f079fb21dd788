import {
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import {useServices} from '../contexts/ServicesContext';
import {runBacktest, type Backtest} from '../services/backtest';
import {getCandles, getMacroHistory} from './requests';
import type {Quote} from './types';

const HISTORY_STALE_TIME_MS = 60 * 60_000;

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
        queryClient.fetchQuery({
          queryKey: ['macroHistory'],
          queryFn: () => getMacroHistory(httpClient),
          staleTime: HISTORY_STALE_TIME_MS,
          gcTime: HISTORY_STALE_TIME_MS,
          structuralSharing: false,
        }),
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
