/** The cache of server data, with the retry policy of every request. */

import { QueryClient } from '@tanstack/react-query';

import { isTransientError } from './errors';

const MAX_RETRY_COUNT = 2;

function shouldRetry(retryCount: number, error: unknown): boolean {
  return retryCount < MAX_RETRY_COUNT && isTransientError(error);
}

export function createQueryClient(): QueryClient {
  // NetInfo can report a working network as offline, so it never pauses a request.
  const requestOptions = { networkMode: 'always', retry: shouldRetry } as const;
  return new QueryClient({
    defaultOptions: {
      queries: { ...requestOptions, refetchOnReconnect: true },
      mutations: requestOptions,
    },
  });
}
