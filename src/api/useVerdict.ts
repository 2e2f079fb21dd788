import {useIsFocused} from '@react-navigation/native';
import {useQuery, useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';

import {useServices} from '../contexts/ServicesContext';
import type {StoredVerdict, UnavailableReason} from '../services/verdict';
import {selectQuote, useAppDispatch, useAppSelector} from '../store';
import type {FailureKind} from './failure';
import {loadVerdict, type VerdictLoadResult} from './loadVerdict';
import {MACRO_QUERY_KEY} from './macroQuery';
import {STORE_BACKED_OPTIONS} from './queryClient';
import {buildRefetchInterval} from './refreshInterval';
import type {Quote} from './types';
import useFailure from './useFailure';
import {isFreshVerdictUnobtainable, useStoredVerdict} from './useStoredVerdict';

type VerdictState =
  | {status: 'loading'}
  | {status: 'failed'; failure: FailureKind}
  | {
      status: 'unavailable';
      quote: Quote;
      reason: UnavailableReason;
      failure: FailureKind | null;
    }
  | {
      status: 'ready';
      storedVerdict: StoredVerdict;
      isExpired: boolean;
      failure: FailureKind | null;
    };

type VerdictHookResult = {
  state: VerdictState;
  /** Whether a request is running, in the states that have a retry button. */
  isFetching: boolean;
  refetch: () => Promise<unknown>;
};

/** Returns what the verdict screen shows for `symbol`, and recomputes it while the market is open. */
export function useVerdict(symbol: string): VerdictHookResult {
  const {httpClient} = useServices();
  const queryClient = useQueryClient();
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const {storedVerdict, isExpired} = useStoredVerdict(symbol);
  const inactiveQuote = useAppSelector(state => {
    const savedQuote = selectQuote(state, symbol);
    return savedQuote?.status === 'active' ? undefined : savedQuote;
  });
  const query = useQuery<VerdictLoadResult | null>({
    ...STORE_BACKED_OPTIONS,
    queryKey: ['verdict', symbol],
    queryFn: ({signal}) =>
      loadVerdict(symbol, {httpClient, queryClient, dispatch, signal}),
    enabled: isFocused,
    // The store is the cache: the effect below requests a verdict when it has none to show.
    // A reason for having none is not cached, and is checked again on return to the screen.
    staleTime: ({state}) => (state.data?.unavailableReason ? 0 : Infinity),
    gcTime: 0,
    refetchInterval: buildRefetchInterval(
      (result: VerdictLoadResult | null) => {
        const quote = result?.quote ?? storedVerdict?.quote;
        // Stale candles or macro data are requested again even when the market is closed.
        return quote && !storedVerdict?.isStale ? [quote] : [];
      },
    ),
    refetchOnWindowFocus: 'always',
  });
  const {data = null, error, refetch} = query;
  const unavailableQuote =
    inactiveQuote ?? (data?.unavailableReason ? data.quote : undefined);
  const failure = useFailure(
    error,
    (unavailableQuote ?? storedVerdict)?.isStale,
  );

  function getState(): VerdictState {
    if (failure === 'notFound') {
      return {status: 'failed', failure};
    }
    if (unavailableQuote) {
      // A halt saved earlier may have ended, so it waits for the first request.
      if (!data && !error) {
        return {status: 'loading'};
      }
      const reason =
        (!inactiveQuote && data?.unavailableReason) || 'not_trading';
      return {status: 'unavailable', quote: unavailableQuote, reason, failure};
    }
    if (
      storedVerdict &&
      (!isExpired || isFreshVerdictUnobtainable(storedVerdict, {data, error}))
    ) {
      return {status: 'ready', storedVerdict, isExpired, failure};
    }
    return error && failure ? {status: 'failed', failure} : {status: 'loading'};
  }

  const state = getState();
  const needsRequest = isFocused && state.status === 'loading';
  useEffect(() => {
    if (needsRequest) {
      void refetch({cancelRefetch: false});
    }
  }, [needsRequest, symbol, refetch]);

  async function refetchEveryInput(): Promise<void> {
    await queryClient.invalidateQueries({
      queryKey: MACRO_QUERY_KEY,
      refetchType: 'none',
    });
    await refetch();
  }

  // Reading `isFetching` subscribes to it, which would re-render a verdict at each poll.
  const hasRetryButton =
    state.status === 'failed' || state.status === 'unavailable';
  return {
    state,
    isFetching: hasRetryButton && query.isFetching,
    refetch: refetchEveryInput,
  };
}
