import { QueryClient } from '@tanstack/react-query';

const MAX_RETRY_COUNT = 2;

/**
 * With networkMode 'always', an offline request fails with the code 'offline'. The default would
 * pause it, which shows an endless spinner for a query and sends a mutation later, unannounced.
 */
export function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: (failureCount, error) => error.status >= 500 && failureCount < MAX_RETRY_COUNT,
      },
      mutations: { networkMode: 'always' },
    },
  });
}
