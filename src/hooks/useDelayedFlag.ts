import { useEffect, useState } from 'react';

const SPINNER_DELAY_MS = 1000;

/** Turns true once `isActive` has been true for `delayMs`, and false as soon as `isActive` does. */
export function useDelayedFlag(isActive: boolean, delayMs = SPINNER_DELAY_MS): boolean {
  const [hasElapsed, setHasElapsed] = useState(false);
  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    const timer = setTimeout(() => setHasElapsed(true), delayMs);
    return () => {
      clearTimeout(timer);
      setHasElapsed(false);
    };
  }, [isActive, delayMs]);
  return isActive && hasElapsed;
}
