import {useQueryClient} from '@tanstack/react-query';

import {useServices} from '../contexts/ServicesContext';
import {isVerdictExpired} from '../services/verdict';
import {selectStoredVerdict, useAppStore} from '../store';
import {loadVerdict, type VerdictLoadResult} from './loadVerdict';

type VerdictQueryOptions = {
  queryKey: string[];
  queryFn: () => Promise<VerdictLoadResult>;
  initialData: () => VerdictLoadResult | undefined;
  staleTime: () => number;
  gcTime: number;
};

/** Returns the options of a query that makes no request while the store has an unexpired verdict. */
export default function useVerdictQueryOptions(
  symbol: string,
): VerdictQueryOptions {
  const {httpClient} = useServices();
  const queryClient = useQueryClient();
  const store = useAppStore();

  function getCachedResult(): VerdictLoadResult | undefined {
    const storedVerdict = selectStoredVerdict(store.getState(), symbol);
    if (!storedVerdict || isVerdictExpired(storedVerdict, Date.now())) {
      return undefined;
    }
    return {quote: storedVerdict.quote, unavailableReason: null};
  }

  return {
    queryKey: ['verdict', symbol],
    queryFn: () =>
      loadVerdict(symbol, {httpClient, queryClient, dispatch: store.dispatch}),
    initialData: getCachedResult,
    staleTime: () => (getCachedResult() ? Infinity : 0),
    // The store is the cache; the query only tracks the request.
    gcTime: 0,
  };
}
