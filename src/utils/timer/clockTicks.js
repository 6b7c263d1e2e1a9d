const TICK_INTERVAL_MS = 1000;

// A larger correction means that the clock was wrong, and waiting it out would freeze the display.
const MAX_HIDDEN_CORRECTION_MS = 5000;

/**
 * Calls `onTick(timeMs)` now and at each whole second after `originMs`. A fixed interval would
 * drift and skip a displayed second. Returns the stop function.
 */
export function startClockTicks({ getTime, originMs, onTick }) {
  let reportedTimeMs = -Infinity;
  let timeoutId;

  function runTick() {
    const timeMs = getTime();
    if (timeMs > reportedTimeMs || reportedTimeMs - timeMs > MAX_HIDDEN_CORRECTION_MS) {
      reportedTimeMs = timeMs;
      onTick(timeMs);
    }
    const nextTickIndex = Math.floor((timeMs - originMs) / TICK_INTERVAL_MS) + 1;
    timeoutId = setTimeout(runTick, originMs + nextTickIndex * TICK_INTERVAL_MS - timeMs);
  }

  runTick();
  return () => clearTimeout(timeoutId);
}
