import { useQuery } from '@tanstack/react-query';
import type { RequestProgress } from '../api/generated/api.schemas';
import { getGetRequestProgressQueryKey, getRequestProgress } from '../api/generated/progress';
import { NOT_PERSISTED } from '../api/queryClient';
import { useDelayedFlag } from './useDelayedFlag';

const POLL_INTERVAL_MS = 500;

/** Names a long request for `useRequestProgress`. Its value is a new UUID. */
export const REQUEST_ID_HEADER = 'X-Request-Id';

/** Polls the progress of the request that is running with `requestId`, once it has run for a second. */
export function useRequestProgress(requestId: string | undefined): RequestProgress | null {
  const isSlow = useDelayedFlag(requestId !== undefined);
  const queryKey = getGetRequestProgressQueryKey(requestId);
  const { data } = useQuery<RequestProgress | null>({
    ...NOT_PERSISTED,
    queryKey,
    // The answer is 404 before the request starts and after it ends, so a failure keeps the last report.
    queryFn: ({ signal, client }) =>
      getRequestProgress(requestId ?? '', undefined, signal).catch(
        () => client.getQueryData<RequestProgress>(queryKey) ?? null,
      ),
    enabled: isSlow && requestId !== undefined,
    refetchInterval: POLL_INTERVAL_MS,
  });
  return data ?? null;
}
