import { useEffect, useState } from 'react';

const SECOND_MS = 1000;

/** A countdown. `remainingSeconds` is 0 before `start` and once the time has passed. */
export function useWaitTime() {
  const [now, setNow] = useState(Date.now);
  const [endTime, setEndTime] = useState(0);
  const remainingSeconds = Math.max(0, Math.ceil((endTime - now) / SECOND_MS));
  const isWaiting = remainingSeconds > 0;

  useEffect(() => {
    const timer = isWaiting ? setInterval(() => setNow(Date.now()), SECOND_MS) : undefined;
    return () => clearInterval(timer);
  }, [isWaiting, endTime]);

  function start(seconds: number): void {
    const startTime = Date.now();
    setNow(startTime);
    setEndTime(startTime + seconds * SECOND_MS);
  }
  return { remainingSeconds, isWaiting, start };
}

/** "14:05", or "3:14:05" from an hour. */
export function formatWaitTime(totalSeconds: number): string {
  const padNumber = (value: number) => String(value).padStart(2, '0');
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  return `${hours > 0 ? `${hours}:${padNumber(minutes)}` : minutes}:${padNumber(totalSeconds % 60)}`;
}
