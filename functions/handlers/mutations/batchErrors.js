import { GrpcStatus } from 'firebase-admin/firestore';
import { error as logError } from 'firebase-functions/logger';
import { HttpsError } from 'firebase-functions/v2/https';

// Firestore reports this transient failure as INVALID_ARGUMENT too.
const CLOSED_TRANSACTION_PATTERN = /transaction (has expired|is invalid)/i;

/**
 * Rethrows the `error` of a batch's transaction. One that would recur on every attempt becomes the
 * refusal `batchFailed`, on which the device isolates the mutation instead of retrying forever.
 */
export function throwBatchError(error) {
  const isDeterministic =
    error instanceof TypeError ||
    error instanceof RangeError ||
    (error.code === GrpcStatus.INVALID_ARGUMENT && !CLOSED_TRANSACTION_PATTERN.test(error.message));
  if (!isDeterministic) throw error;
  logError('applyMutations failed', error);
  throw new HttpsError('internal', 'One of the mutations cannot be applied', {
    errorCode: 'batchFailed',
  });
}
