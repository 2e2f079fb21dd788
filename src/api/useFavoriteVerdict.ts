import {useIsFocused} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';
import pLimit from 'p-limit';

import useNow from '../hooks/useNow';
import {isVerdictExpired, type Decision} from '../services/verdict';
import {
  selectHasVerdictChanged,
  selectStoredVerdict,
  useAppSelector,
} from '../store';
import useVerdictQueryOptions from './useVerdictQueryOptions';

export const MAX_CONCURRENT_VERDICT_COUNT = 3;
/** A failed or stale load is repeated at this rate; an unexpired verdict is not requested. */
const RETRY_INTERVAL_MS = 60_000;

const limitConcurrency = pLimit(MAX_CONCURRENT_VERDICT_COUNT);

export type FavoriteVerdict = {
  decision: Decision;
  isExpired: boolean;
  hasChanged: boolean;
};

/** Returns the verdict of a watchlist row, loading it only while the row `isVisible`. */
export function useFavoriteVerdict(
  symbol: string,
  isVisible: boolean,
): FavoriteVerdict | null {
  const now = useNow();
  const isFocused = useIsFocused();
  const options = useVerdictQueryOptions(symbol);
  const storedVerdict = useAppSelector(state =>
    selectStoredVerdict(state, symbol),
  );
  const hasChanged = useAppSelector(state =>
    selectHasVerdictChanged(state, symbol),
  );
  const isExpired =
    storedVerdict === undefined || isVerdictExpired(storedVerdict, now);
  const {data} = useQuery({
    ...options,
    queryFn: () => limitConcurrency(options.queryFn),
    enabled: isVisible && isFocused && isExpired,
    refetchInterval: ({state}) =>
      !state.data?.unavailableReason && RETRY_INTERVAL_MS,
  });

  if (!storedVerdict || data?.unavailableReason) {
    return null;
  }
  return {decision: storedVerdict.verdict.decision, isExpired, hasChanged};
}
