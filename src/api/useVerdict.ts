import {useQuery} from '@tanstack/react-query';

import useNow from '../hooks/useNow';
import {
  isVerdictExpired,
  type StoredVerdict,
  type UnavailableReason,
} from '../services/verdict';
import {selectQuote, selectStoredVerdict, useAppSelector} from '../store';
import type {FailureKind} from './failure';
import type {VerdictLoadResult} from './loadVerdict';
import type {Quote} from './types';
import useFailure from './useFailure';
import useQuoteRefresh from './useQuoteRefresh';
import useVerdictQueryOptions from './useVerdictQueryOptions';

export type VerdictState =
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
  isFetching: boolean;
  refetch: () => Promise<unknown>;
};

/** Returns what the verdict screen shows for `symbol`, and recomputes it while the market is open. */
export function useVerdict(symbol: string): VerdictHookResult {
  const now = useNow();
  const storedVerdict = useAppSelector(state =>
    selectStoredVerdict(state, symbol),
  );
  const savedQuote = useAppSelector(state => selectQuote(state, symbol));
  const {data, error, isFetching, isFetchedAfterMount, refetch} = useQuery({
    ...useVerdictQueryOptions(symbol),
    refetchInterval: useQuoteRefresh((result: VerdictLoadResult) => [
      result.quote,
    ]),
    refetchOnWindowFocus: 'always',
  });
  const failure = useFailure(
    error,
    data?.unavailableReason ? data.quote.isStale : storedVerdict?.isStale,
  );

  function getState(): VerdictState {
    if (savedQuote && savedQuote.status !== 'active') {
      return {
        status: 'unavailable',
        quote: savedQuote,
        reason: 'not_trading',
        failure,
      };
    }
    if (data?.unavailableReason) {
      return {
        status: 'unavailable',
        quote: data.quote,
        reason: data.unavailableReason,
        failure,
      };
    }
    if (storedVerdict && failure !== 'notFound') {
      const isExpired = isVerdictExpired(storedVerdict, now);
      // An expired verdict is shown only after a request for a fresh one has ended.
      if (!isExpired || isFetchedAfterMount) {
        return {status: 'ready', storedVerdict, isExpired, failure};
      }
    }
    return failure && isFetchedAfterMount
      ? {status: 'failed', failure}
      : {status: 'loading'};
  }

  return {state: getState(), isFetching, refetch};
}
