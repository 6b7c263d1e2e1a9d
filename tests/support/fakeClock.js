/** Returns a clock that is fixed at `isoTime` until a test changes it. */
export function createFakeClock(isoTime) {
  let timeMs = Date.parse(isoTime);
  return {
    now: () => timeMs,
    setTime(newIsoTime) {
      timeMs = Date.parse(newIsoTime);
    },
    advanceTime(durationMs) {
      timeMs += durationMs;
    },
  };
}
