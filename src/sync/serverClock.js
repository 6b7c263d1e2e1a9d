const CLOCK_VALUE_ID = 'serverClock';

/** Estimates server time from the `serverTimeMs` of callable responses. */
export function createServerClock({ backend, cache, clock }) {
  const storedState = cache.getDocument('localValues', CLOCK_VALUE_ID)?.value;
  let { offsetMs, lastReportedTimeMs } = storedState ?? { offsetMs: 0, lastReportedTimeMs: 0 };

  async function callFunction(name, payload) {
    const requestTimeMs = clock.now();
    const response = await backend.callFunction(name, payload);
    // The server read its clock between the request and the response, which bounds the offset.
    // An estimate within the bounds is kept, so that a running timer does not jitter.
    const minOffsetMs = response.serverTimeMs - clock.now();
    const maxOffsetMs = response.serverTimeMs - requestTimeMs;
    if (offsetMs < minOffsetMs || offsetMs > maxOffsetMs) offsetMs = minOffsetMs;
    lastReportedTimeMs = response.serverTimeMs;
    return response;
  }

  return {
    callFunction,
    now: () => clock.now() + offsetMs,
    convertToDeviceTime: (serverTimeMs) => serverTimeMs - offsetMs,

    /** Returns a time that has certainly passed on the server, whatever the device's clock says. */
    getLastReportedTime: () => lastReportedTimeMs,

    /** Measures the offset unless a response did within `maxAgeMs`. Rejects if the request fails. */
    async refreshOffset(maxAgeMs) {
      const ageMs = Math.abs(clock.now() + offsetMs - lastReportedTimeMs);
      if (ageMs > maxAgeMs) await callFunction('getServerTime', {});
    },

    /** Resolves to whether the server answered. If not, the previous estimate is kept. */
    async synchronizeClock() {
      try {
        await callFunction('getServerTime', {});
      } catch {
        return false;
      }
      const value = { offsetMs, lastReportedTimeMs };
      cache.upsertDocuments('localValues', [{ id: CLOCK_VALUE_ID, value }]);
      return true;
    },
  };
}
