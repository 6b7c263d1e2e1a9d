import { GrpcStatus } from 'firebase-admin/firestore';

/** Awaits a write that has `lastUpdateTime` preconditions. Returns false if one of them failed. */
export async function awaitConditionalWrite(writePromise) {
  try {
    await writePromise;
    return true;
  } catch (error) {
    if ([GrpcStatus.FAILED_PRECONDITION, GrpcStatus.NOT_FOUND].includes(error.code)) return false;
    throw error;
  }
}
