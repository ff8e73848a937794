import { createStore } from 'zustand';
import { subscribeToWrites } from './sendRequest';

/** Lets a burst of changes, and the response to the member's own write, arrive first. */
const COALESCING_DELAY_MS = 250;
const MIN_INTERVAL_MS = 2000;

const suspensionCountStore = createStore(() => 0);

/** Defers live refetches until the result is called. */
export function suspendLiveRefetches(): () => void {
  suspensionCountStore.setState(count => count + 1, true);
  return () => suspensionCountStore.setState(count => count - 1, true);
}

/** Throttles `refetch`. The interval starts when a refetch ends, so that a slow query is never starved. */
export function startRefetchScheduler(refetch: () => Promise<void>) {
  let isRequested = false;
  let isBusy = false;
  let isStopped = false;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function scheduleRefetch(delayMs = COALESCING_DELAY_MS): void {
    isBusy = true;
    timer = setTimeout(runRefetch, delayMs);
  }

  async function runRefetch(): Promise<void> {
    if (!isRequested || suspensionCountStore.getState() > 0) {
      isBusy = false;
      return;
    }
    isRequested = false;
    await refetch();
    if (!isStopped) {
      scheduleRefetch(MIN_INTERVAL_MS);
    }
  }

  function scheduleIfRequested(): void {
    if (isRequested && !isBusy) {
      scheduleRefetch();
    }
  }

  const unsubscribeFromSuspensions = suspensionCountStore.subscribe(scheduleIfRequested);
  // A write refetches every query, which covers each change announced before it.
  const unsubscribeFromWrites = subscribeToWrites(() => {
    isRequested = false;
  });

  return {
    requestRefetch() {
      isRequested = true;
      scheduleIfRequested();
    },
    stop() {
      isStopped = true;
      clearTimeout(timer);
      unsubscribeFromSuspensions();
      unsubscribeFromWrites();
    },
  };
}
