import {useIsFocused} from '@react-navigation/native';
import {keepPreviousData, useQuery} from '@tanstack/react-query';

import {useServices} from '../contexts/ServicesContext';
import {
  saveQuotes,
  selectFavoriteSymbols,
  useAppDispatch,
  useAppSelector,
} from '../store';
import type {FailureKind} from './failure';
import {getQuotes} from './requests';
import type {QuotesResponse} from './types';
import useFailure from './useFailure';
import useQuoteRefresh from './useQuoteRefresh';

type WatchlistQuotes = {
  /** The symbols that failed alone in the last reply. */
  failedSymbols: string[];
  failure: FailureKind | null;
  refetch: () => Promise<unknown>;
};

/** Refreshes the saved quotes of all favorites with one request. Rows read them from the store. */
export function useWatchlistQuotes(): WatchlistQuotes {
  const {httpClient} = useServices();
  const dispatch = useAppDispatch();
  const symbols = useAppSelector(selectFavoriteSymbols);
  const {data, error, refetch} = useQuery({
    queryKey: ['quotes', symbols],
    queryFn: async () => {
      const response = await getQuotes(httpClient, symbols);
      dispatch(saveQuotes(response.quotes));
      return response;
    },
    enabled: useIsFocused() && symbols.length > 0,
    placeholderData: keepPreviousData,
    // A failed symbol is requested again at the open-market rate.
    refetchInterval: useQuoteRefresh(({quotes, failures}: QuotesResponse) =>
      failures.length > 0 ? [] : quotes,
    ),
  });
  const isStale = data?.quotes.some(quote => quote.isStale);

  return {
    failedSymbols: data?.failures.map(({symbol}) => symbol) ?? [],
    failure: useFailure(error, isStale),
    refetch,
  };
}
