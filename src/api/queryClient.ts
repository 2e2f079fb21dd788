import {QueryClient} from '@tanstack/react-query';

export const DEFAULT_STALE_TIME_MS = 15_000;

/**
 * For a query whose screen shows saved data from the store. A query without data drops
 * its error when a retry starts, which would leave that data unmarked during the retry.
 * With null as its initial data, it keeps the error until a request succeeds.
 */
export const STORE_BACKED_OPTIONS = {
  initialData: null,
  initialDataUpdatedAt: 0,
};

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: DEFAULT_STALE_TIME_MS,
        // A failure shows saved data or a retry button at once, instead of a longer wait.
        retry: false,
        // NetInfo can be wrong, so a request is always attempted and its result decides.
        networkMode: 'always',
        refetchOnReconnect: 'always',
      },
    },
  });
}
