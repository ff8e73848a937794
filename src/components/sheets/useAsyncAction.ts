import { useRef, useState } from 'react';
import { getErrorMessage } from '../../api/ApiError';

/** Runs one asynchronous action at a time, and keeps the message of its failure for display. */
export function useAsyncAction() {
  const [state, setState] = useState<{ isBusy: boolean; errorMessage?: string }>({ isBusy: false });
  // State updates are asynchronous, so only a ref stops a second press in the same frame.
  const isRunning = useRef(false);
  async function runAction(action: () => Promise<void>) {
    if (isRunning.current) {
      return;
    }
    isRunning.current = true;
    setState({ isBusy: true });
    try {
      await action();
      setState({ isBusy: false });
    } catch (error) {
      setState({ isBusy: false, errorMessage: getErrorMessage(error) });
    } finally {
      isRunning.current = false;
    }
  }
  return { ...state, runAction };
}
