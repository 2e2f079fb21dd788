import {QueryClient} from '@tanstack/react-query';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: 15_000,
        // A failure shows saved data or a retry button at once, instead of a longer wait.
        retry: false,
        // NetInfo can be wrong, so a request is always attempted and its result decides.
        networkMode: 'always',
        refetchOnReconnect: 'always',
      },
    },
  });
}
