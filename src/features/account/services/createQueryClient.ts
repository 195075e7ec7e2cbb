import { MutationCache, QueryClient } from '@tanstack/react-query';

import { ApiError } from '../../../core/api/ApiError';
import type { Logger } from '../../../core/platform/Logger';

export function createQueryClient(logger: Logger): QueryClient {
  return new QueryClient({
    // The default network mode would pause an offline request instead of failing it.
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, gcTime: 0 },
      mutations: { networkMode: 'always' },
    },
    mutationCache: new MutationCache({
      onError(error) {
        if (!(error instanceof ApiError)) {
          logger.logError('Unexpected failure of an account action', error);
        }
      },
    }),
  });
}
