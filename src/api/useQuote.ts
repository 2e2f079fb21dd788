import {useQuery} from '@tanstack/react-query';

import {useServices} from '../contexts/ServicesContext';
import {
  saveQuotes,
  selectSavedQuote,
  useAppDispatch,
  useAppSelector,
  type SavedQuote,
} from '../store';
import type {FailureKind} from './failure';
import {getQuote} from './requests';
import type {Quote} from './types';
import useFailure from './useFailure';
import useQuoteRefresh from './useQuoteRefresh';

type QuoteHookResult = {
  /** The last quote on the device, which a successful request replaces. */
  savedQuote: SavedQuote | undefined;
  failure: FailureKind | null;
  isFetching: boolean;
  refetch: () => Promise<unknown>;
};

export function useQuote(symbol: string): QuoteHookResult {
  const {httpClient} = useServices();
  const dispatch = useAppDispatch();
  const savedQuote = useAppSelector(state => selectSavedQuote(state, symbol));
  const {data, error, isFetching, refetch} = useQuery({
    queryKey: ['quote', symbol],
    queryFn: async () => {
      const quote = await getQuote(httpClient, symbol);
      dispatch(saveQuotes([quote]));
      return quote;
    },
    refetchInterval: useQuoteRefresh((quote: Quote) => [quote]),
  });

  return {
    savedQuote,
    failure: useFailure(error, data?.isStale),
    isFetching,
    refetch,
  };
}
