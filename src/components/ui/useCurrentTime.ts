import { useEffect, useState } from 'react';

/** Enough for text that shows minutes. */
const REFRESH_INTERVAL_MS = 30_000;

/** Returns the time in milliseconds, and re-renders the caller to keep it current. */
export function useCurrentTime(): number {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return nowMs;
}
