const INITIAL_DELAY_MS = 1000;
const MAX_DELAY_MS = 30_000;

/** Schedules calls of `retryOperation` with a delay that doubles up to MAX_DELAY_MS. */
export function createBackoff(retryOperation) {
  let failureCount = 0;
  let timeoutId;

  return {
    scheduleRetry() {
      clearTimeout(timeoutId);
      const delayMs = Math.min(INITIAL_DELAY_MS * 2 ** failureCount, MAX_DELAY_MS);
      failureCount += 1;
      timeoutId = setTimeout(retryOperation, delayMs);
    },
    resetBackoff() {
      clearTimeout(timeoutId);
      failureCount = 0;
    },
  };
}
