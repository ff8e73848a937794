import { useMutation } from '@tanstack/react-query';
import { useWaitTime } from './useWaitTime';

/** A sign-in request that is blocked for the `Retry-After` time once the server answers 429. */
export function useAuthRequest(send: (value: string) => Promise<unknown>, onSuccess?: (value: string) => void) {
  const waitTime = useWaitTime();
  const mutation = useMutation({
    mutationFn: send,
    onSuccess: (_response, value) => onSuccess?.(value),
    onError: error => waitTime.start(error.retryAfterSeconds ?? 0),
  });
  const hasWaitEnded = mutation.error?.status === 429 && !waitTime.isWaiting;
  return {
    send: mutation.mutate,
    isPending: mutation.isPending,
    error: hasWaitEnded ? null : mutation.error,
    waitSeconds: waitTime.remainingSeconds,
    retry: () => mutation.mutate(mutation.variables ?? ''),
    reset: () => {
      if (!mutation.isPending) {
        mutation.reset();
        waitTime.start(0);
      }
    },
  };
}

export type AuthRequest = ReturnType<typeof useAuthRequest>;
