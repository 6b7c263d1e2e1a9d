/** NetInfo does not report Chromium's `online` and `offline` events. */
export const browserNetwork = {
  subscribeToChanges(onChange) {
    const controller = new AbortController();
    window.addEventListener('online', onChange, { signal: controller.signal });
    window.addEventListener('offline', onChange, { signal: controller.signal });
    return () => controller.abort();
  },
};
