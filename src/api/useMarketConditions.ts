import {useIsFocused} from '@react-navigation/native';
import {useQuery, useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';

import {useServices} from '../contexts/ServicesContext';
import {
  evaluateMacro,
  evaluateRegime,
  type Macro,
  type Regime,
} from '../services/verdict';
import {getUtcDate} from '../utils/calendarDate';
import type {FailureKind} from './failure';
import {
  buildMacroHistoryQuery,
  buildMacroQuery,
  MACRO_STALE_TIME_MS,
} from './macroQuery';
import useFailure from './useFailure';

type MarketConditions = {
  /** Null while loading, and when a series is missing or outdated. */
  regime: Regime | null;
  macro: Macro | null;
  failure: FailureKind | null;
  isPending: boolean;
  isFetching: boolean;
  refetch: () => Promise<unknown>;
};

/** Evaluates today's regime and macro inputs. The request also prefetches them for the next verdict. */
export function useMarketConditions(): MarketConditions {
  const {httpClient} = useServices();
  const queryClient = useQueryClient();
  const {data, dataUpdatedAt, error, isPending, isFetching, refetch} = useQuery(
    {
      ...buildMacroQuery(httpClient),
      enabled: useIsFocused(),
      // Bitcoin, one of the benchmarks, is always trading.
      refetchInterval: ({state}) =>
        state.data !== undefined && MACRO_STALE_TIME_MS,
    },
  );
  const today = getUtcDate(dataUpdatedAt);

  // Every track record needs the same large history. It follows the small response, which a verdict waits for.
  const hasData = data !== undefined;
  useEffect(() => {
    if (hasData) {
      void queryClient.prefetchQuery(buildMacroHistoryQuery(httpClient));
    }
  }, [hasData, httpClient, queryClient]);

  return {
    regime: data ? evaluateRegime(data.benchmarks, today) : null,
    macro: data ? evaluateMacro(data.macroPoints, today) : null,
    failure: useFailure(error, data?.isStale),
    isPending,
    isFetching,
    refetch,
  };
}
