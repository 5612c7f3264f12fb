import { useEffect, useState } from 'react';

/** Returns `Date.now()` as of the last tick, and re-renders the caller every `intervalMs`. */
export function useCurrentTime(intervalMs: number): number {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return nowMs;
}
