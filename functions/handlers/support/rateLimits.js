import { RATE_LIMIT_ERROR_CODE, RATE_LIMITS } from '../../domain/rateLimits.js';
import { createRefusalError } from './errors.js';

/** Reads the caller's usage of the limit `name`, a key of RATE_LIMITS, for consumeRateLimit. */
export async function readRateLimitUsage(transaction, { db, clock, userId }, name) {
  const snapshot = await transaction.get(db.doc(`users/${userId}/rateLimits/${name}`));
  const nowMs = clock.now();
  const windowStartMs = nowMs - RATE_LIMITS[name].windowMs;
  const requestTimes = (snapshot.get('requestTimes') ?? []).filter((time) => time > windowStartMs);
  return { name, reference: snapshot.ref, requestTimes, nowMs };
}

/** Records one request, or throws if the window is full. */
export function consumeRateLimit(transaction, { name, reference, requestTimes, nowMs }) {
  const { maxCount, windowMs } = RATE_LIMITS[name];
  if (requestTimes.length >= maxCount) {
    const message = `${name} allows ${maxCount} requests in ${windowMs} ms`;
    throw createRefusalError(RATE_LIMIT_ERROR_CODE, message);
  }
  transaction.set(reference, { id: name, requestTimes: [...requestTimes, nowMs] });
}
