import { QueryCache, QueryClient } from '@tanstack/react-query';
import { isApiError, type ApiError } from './ApiError';

const CACHE_RETENTION_MS = 24 * 60 * 60 * 1000;

export const PROFILE_QUERY_KEY = ['profile'];

/** Query options for data that must not reach the device's storage or outlive its screen, such as a tax ID. */
export const NOT_PERSISTED = { meta: { isPersisted: false }, gcTime: 0 };

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: ApiError;
  }
}

const queryDefaults = {
  // Requests fail quickly without a connection, and the screen shows why, so nothing is paused or retried.
  networkMode: 'always',
  retry: false,
  refetchOnReconnect: true,
  gcTime: CACHE_RETENTION_MS,
  getNextPageParam: (page: { nextCursor?: string | null }) => page.nextCursor ?? undefined,
} as const;

export function createQueryClient(): QueryClient {
  const queryCache = new QueryCache({
    onError(error, query) {
      const isAccessRefused = isApiError(error) && (error.status === 403 || error.status === 404);
      if (!isAccessRefused || query.queryKey[0] === PROFILE_QUERY_KEY[0]) {
        return;
      }
      // react-query keeps the last data after an error, but the member may no longer see this record.
      query.setState({ data: undefined, dataUpdatedAt: 0 });
      void queryClient.invalidateQueries({ queryKey: PROFILE_QUERY_KEY }, { cancelRefetch: false });
    },
  });
  const queryClient = new QueryClient({
    queryCache,
    defaultOptions: { queries: queryDefaults, mutations: { networkMode: 'always', gcTime: 0 } },
  });
  return queryClient;
}

/** Refetches what is on screen and marks the rest stale. One write can change any figure, so nothing is spared. */
export async function invalidateAllQueries(queryClient: QueryClient): Promise<void> {
  // Invalidation alone would accept the response to a first request that was sent before the write.
  await queryClient.cancelQueries({ type: 'active' });
  await queryClient.invalidateQueries();
}
