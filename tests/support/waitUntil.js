import { setTimeout as delay } from 'node:timers/promises';

const POLL_INTERVAL_MS = 200;
const TIMEOUT_MS = 60_000;

/** Resolves to the first truthy result of `getValue`. Screen tests use Testing Library's waitFor. */
export async function waitUntil(getValue) {
  const deadlineMs = Date.now() + TIMEOUT_MS;
  while (Date.now() < deadlineMs) {
    const value = await getValue();
    if (value) return value;
    await delay(POLL_INTERVAL_MS);
  }
  throw new Error(`getValue returned no truthy value within ${TIMEOUT_MS} ms`);
}
