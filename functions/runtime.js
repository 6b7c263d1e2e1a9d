import { getApps, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { HttpsError, onCall } from 'firebase-functions/v2/https';
import { MAX_PAYLOAD_BYTES } from './domain/mutations.js';
import { createPayloadError } from './handlers/support/errors.js';

// By default 80 requests share 256 MiB. The loaded SDKs take about 100 MiB, and splitting the
// largest shared list takes another 120 MiB.
export const INSTANCE_MEMORY = '1GiB';
const CALLABLE_OPTIONS = { memory: INSTANCE_MEMORY, concurrency: 20 };

/** Function discovery imports this module without credentials, so the SDK starts on first use. */
export function getServerContext() {
  const app = getApps().find(({ name }) => name === '[DEFAULT]') ?? initializeApp();
  return { db: getFirestore(app), auth: getAuth(app), clock: { now: Date.now } };
}

/** Wraps `handler({db, auth, clock, userId, token}, payload)` as an authenticated callable. */
export function defineCallable(handler) {
  return onCall(CALLABLE_OPTIONS, async ({ auth, data, rawRequest }) => {
    if (!auth) throw new HttpsError('unauthenticated', 'The request has no valid ID token');
    const payloadBytes = rawRequest.rawBody.length;
    if (payloadBytes > MAX_PAYLOAD_BYTES) {
      const message = `payload must be at most ${MAX_PAYLOAD_BYTES} bytes, received ${payloadBytes}`;
      throw createPayloadError(message);
    }
    const context = { ...getServerContext(), userId: auth.uid, token: auth.token };
    const response = await handler(context, data);
    return { ...response, serverTimeMs: context.clock.now() };
  });
}
