import {useIsFocused} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';

import {useServices} from '../contexts/ServicesContext';
import {
  selectSavedQuote,
  useAppDispatch,
  useAppSelector,
  type SavedQuote,
} from '../store';
import type {FailureKind} from './failure';
import {loadQuote} from './loadQuote';
import {STORE_BACKED_OPTIONS} from './queryClient';
import {buildRefetchInterval} from './refreshInterval';
import type {Quote} from './types';
import useFailure from './useFailure';

type QuoteHookResult = {
  /** The last quote on the device, which a successful request replaces. */
  savedQuote: SavedQuote | undefined;
  failure: FailureKind | null;
  /** Whether a request is running after a failure. */
  isFetching: boolean;
  refetch: () => Promise<unknown>;
};

export function useQuote(symbol: string): QuoteHookResult {
  const {httpClient} = useServices();
  const dispatch = useAppDispatch();
  const savedQuote = useAppSelector(state => selectSavedQuote(state, symbol));
  const query = useQuery<Quote | null>({
    ...STORE_BACKED_OPTIONS,
    queryKey: ['quote', symbol],
    queryFn: ({signal}) => loadQuote(symbol, {httpClient, dispatch, signal}),
    enabled: useIsFocused(),
    gcTime: 0,
    refetchInterval: buildRefetchInterval((quote: Quote | null) =>
      quote ? [quote] : [],
    ),
  });
  const failure = useFailure(query.error, query.data?.isStale);

  return {
    savedQuote,
    failure,
    isFetching: failure !== null && query.isFetching,
    refetch: query.refetch,
  };
}
