import { QueryClient } from '@tanstack/react-query';

import { isConnectionError } from '@/domain/AppError';
import { SECOND_MS } from '@/domain/time/duration';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: 30 * SECOND_MS,
        // Entries live until sign-out, so that a visited screen always renders from the cache.
        gcTime: Infinity,
        // A mounted query retries until the server is back, so screens recover without a tap.
        retry: (_failureCount, error) => isConnectionError(error),
        retryDelay: (failureCount) => Math.min(SECOND_MS * 2 ** failureCount, 10 * SECOND_MS),
      },
      mutations: {
        // A mutation fails at once while offline; writes that must survive go through the write queue.
        networkMode: 'always',
        // Its variables may hold a password. With 0, an unmounted pending mutation would poll without pause.
        gcTime: SECOND_MS,
      },
    },
  });
}
