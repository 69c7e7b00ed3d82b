import { useEffect, useState } from 'react';

/** The current time in epoch milliseconds, renewed at the given interval. */
export function useNow(intervalMs = 60_000): number {
  const [nowMs, setNowMs] = useState(Date.now);

  useEffect(() => {
    const intervalId = setInterval(() => setNowMs(Date.now()), intervalMs);
    return () => clearInterval(intervalId);
  }, [intervalMs]);

  return nowMs;
}
