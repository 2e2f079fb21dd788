import {useIsFocused} from '@react-navigation/native';
import {useQuery, useQueryClient} from '@tanstack/react-query';
import pLimit from 'p-limit';

import {useServices} from '../contexts/ServicesContext';
import type {Decision} from '../services/verdict';
import {
  selectHasVerdictChanged,
  useAppDispatch,
  useAppSelector,
} from '../store';
import {loadVerdict, type VerdictLoadResult} from './loadVerdict';
import {STORE_BACKED_OPTIONS} from './queryClient';
import {isFreshVerdictUnobtainable, useStoredVerdict} from './useStoredVerdict';

const MAX_CONCURRENT_VERDICT_COUNT = 3;
/** A failed or stale load is repeated at this rate; an unexpired verdict is not requested. */
const RETRY_INTERVAL_MS = 60_000;

const limitConcurrency = pLimit(MAX_CONCURRENT_VERDICT_COUNT);

type FavoriteVerdict = {
  decision: Decision;
  isExpired: boolean;
  hasChanged: boolean;
};

/** Returns whether `result` has no verdict for a reason that a retry would not change. */
function isAssetUnratable(result: VerdictLoadResult | null = null): boolean {
  const reason = result?.unavailableReason;
  return Boolean(reason) && reason !== 'market_data_missing';
}

/** Returns the verdict of a watchlist row, loading it only while the row `isVisible`. */
export function useFavoriteVerdict(
  symbol: string,
  isVisible: boolean,
): FavoriteVerdict | null {
  const {httpClient} = useServices();
  const queryClient = useQueryClient();
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const {storedVerdict, isExpired} = useStoredVerdict(symbol);
  const hasChanged = useAppSelector(state =>
    selectHasVerdictChanged(state, symbol),
  );
  const {data = null, error} = useQuery<VerdictLoadResult | null>({
    ...STORE_BACKED_OPTIONS,
    // The verdict screen has its own key, so that it never waits in this queue.
    queryKey: ['favoriteVerdict', symbol],
    queryFn: ({signal}) =>
      limitConcurrency(loadVerdict, symbol, {
        httpClient,
        queryClient,
        dispatch,
        signal,
      }),
    enabled: isExpired,
    // Unsubscribing aborts the request, so a row that left the screen frees its queue entry.
    subscribed: isVisible && isFocused,
    staleTime: RETRY_INTERVAL_MS,
    refetchInterval: ({state}) =>
      !isAssetUnratable(state.data) && RETRY_INTERVAL_MS,
  });

  if (
    !storedVerdict ||
    (isExpired && !isFreshVerdictUnobtainable(storedVerdict, {data, error}))
  ) {
    return null;
  }
  return {decision: storedVerdict.verdict.decision, isExpired, hasChanged};
}
