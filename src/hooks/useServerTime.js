import { useEffect, useState } from 'react';
import { getServerTime } from '../stores/runtime';
import { startClockTicks } from '../utils/timer/clockTicks';

/**
 * Returns the estimated server time and, while `isTicking`, re-renders at each whole second after
 * `originMs`. Use it in leaf components.
 */
export function useServerTime({ originMs = 0, isTicking = true } = {}) {
  const [nowMs, setNowMs] = useState(getServerTime);
  useEffect(() => {
    if (!isTicking) return undefined;
    return startClockTicks({ getTime: getServerTime, originMs, onTick: setNowMs });
  }, [originMs, isTicking]);
  return nowMs;
}
