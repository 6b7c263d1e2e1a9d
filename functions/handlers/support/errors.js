import { HttpsError } from 'firebase-functions/v2/https';

export function createPayloadError(message) {
  return new HttpsError('invalid-argument', message, { errorCode: 'invalidPayload' });
}

/**
 * Returns the error for a well-formed request that a business rule refuses. The app selects its
 * user-facing text by `errorCode`; `message` is for logs and names the parameters and values.
 */
export function createRefusalError(errorCode, message) {
  return new HttpsError('failed-precondition', message, { errorCode });
}

/** Returns one error for a missing document and another user's, so that ids cannot be probed. */
export function createAccessError(parameterName, value) {
  const message = `${parameterName} ${value} does not exist or does not belong to the caller`;
  return new HttpsError('permission-denied', message, { errorCode: 'notFound' });
}
