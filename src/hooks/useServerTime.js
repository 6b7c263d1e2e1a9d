import { useEffect, useState } from 'react';
import { getServerTime } from '../stores/runtime';

const TICK_INTERVAL_MS = 1000;

/** Returns the estimated server time and re-renders every second. Use it in leaf components. */
export function useServerTime() {
  const [nowMs, setNowMs] = useState(getServerTime);
  useEffect(() => {
    const intervalId = setInterval(() => setNowMs(getServerTime()), TICK_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);
  return nowMs;
}
