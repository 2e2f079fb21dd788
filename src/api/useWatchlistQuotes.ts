import {useIsFocused} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';

import {useServices} from '../contexts/ServicesContext';
import {
  saveQuotes,
  selectFavoriteSymbols,
  useAppDispatch,
  useAppSelector,
} from '../store';
import type {FailureKind} from './failure';
import {DEFAULT_STALE_TIME_MS, STORE_BACKED_OPTIONS} from './queryClient';
import {buildRefetchInterval} from './refreshInterval';
import {getQuotes} from './requests';
import type {QuotesResponse} from './types';
import useFailure from './useFailure';

type ResponseMarks = {failedSymbols: string[]; isStale: boolean};

type WatchlistQuotes = {
  /** The symbols that failed alone in the last reply. */
  failedSymbols: string[];
  failure: FailureKind | null;
  refetch: () => Promise<unknown>;
};

/** Returns whether `response` has a final answer for each of `symbols`: a quote, or that it is unknown. */
function hasEverySymbol(
  response: QuotesResponse,
  symbols: readonly string[],
): boolean {
  const answers = [
    ...response.quotes,
    ...response.failures.filter(({code}) => code === 'symbol_not_found'),
  ];
  return symbols.every(symbol =>
    answers.some(answer => answer.symbol === symbol),
  );
}

function getResponseMarks(
  response: QuotesResponse | null,
  symbols: readonly string[],
): ResponseMarks {
  const {quotes = [], failures = []} = response ?? {};
  return {
    failedSymbols: failures.map(({symbol}) => symbol),
    isStale: quotes.some(
      ({symbol, status, isStale}) =>
        isStale && status === 'active' && symbols.includes(symbol),
    ),
  };
}

/** Refreshes the saved quotes of all favorites with one request. Rows read them from the store. */
export function useWatchlistQuotes(): WatchlistQuotes {
  const {httpClient} = useServices();
  const dispatch = useAppDispatch();
  const symbols = useAppSelector(selectFavoriteSymbols);
  const {data, error, refetch} = useQuery<
    QuotesResponse | null,
    Error,
    ResponseMarks
  >({
    ...STORE_BACKED_OPTIONS,
    // The key omits the symbols, so removing a favorite keeps the other rows' marks and costs no request.
    queryKey: ['watchlistQuotes'],
    queryFn: async ({signal}) => {
      const response = await getQuotes(httpClient, symbols, signal);
      dispatch(saveQuotes(response.quotes));
      return response;
    },
    // Without the prices in the result, a new price re-renders its row and not the list.
    select: response => getResponseMarks(response, symbols),
    enabled: useIsFocused() && symbols.length > 0,
    staleTime: ({state}) =>
      state.data && hasEverySymbol(state.data, symbols)
        ? DEFAULT_STALE_TIME_MS
        : 0,
    refetchInterval: buildRefetchInterval((response: QuotesResponse | null) =>
      response && hasEverySymbol(response, symbols) ? response.quotes : [],
    ),
  });

  return {
    failedSymbols: data?.failedSymbols ?? [],
    failure: useFailure(error, data?.isStale),
    refetch,
  };
}
