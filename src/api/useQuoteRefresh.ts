import {useIsFocused} from '@react-navigation/native';

import {getRefreshIntervalMs} from './refreshInterval';
import type {Quote} from './types';

type QueryWithData<Data> = {
  state: {data: Data | undefined; error: Error | null};
};

/**
 * Returns a `refetchInterval` that keeps a query's quotes current while its screen is
 * focused. TanStack Query itself pauses the interval while the app is in the background.
 */
export default function useQuoteRefresh<Data>(
  selectQuotes: (data: Data) => readonly Quote[],
): (query: QueryWithData<Data>) => number | false {
  const isFocused = useIsFocused();

  return ({state: {data, error}}) => {
    const quotes = data === undefined || error ? [] : selectQuotes(data);
    return isFocused && getRefreshIntervalMs(quotes, Date.now());
  };
}
