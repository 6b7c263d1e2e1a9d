import { setTimeout as delay } from 'node:timers/promises';
import { GrpcStatus } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/v2/https';

const MAX_ATTEMPT_COUNT = 15;
const BACKOFF_STEP_MS = 50;

const CONFLICT_CODES = [
  GrpcStatus.ABORTED,
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.NOT_FOUND,
];

/** Has the read and write methods of a Firestore Transaction. */
class OptimisticTransaction {
  #reader;
  #batch;
  #updateTimesByPath = new Map();
  #writtenPaths = new Set();

  constructor(reader, batch) {
    this.#reader = reader;
    this.#batch = batch;
  }

  async get(referenceOrQuery) {
    const result = await this.#reader.get(referenceOrQuery);
    this.#recordReads(result.docs ?? [result]);
    return result;
  }

  async getAll(...references) {
    const snapshots = await this.#reader.getAll(...references);
    this.#recordReads(snapshots);
    return snapshots;
  }

  create(reference, document) {
    this.#recordWrite(reference);
    this.#batch.create(reference, document);
  }

  /**
   * WriteBatch.set takes no precondition, so this updates or creates. An existing document must
   * have been read, and keeps any top-level field that `document` omits.
   */
  set(reference, document) {
    if (this.#updateTimesByPath.get(reference.path)) this.update(reference, document);
    else this.create(reference, document);
  }

  update(reference, fields) {
    this.#batch.update(reference, fields, this.#recordWrite(reference));
  }

  delete(reference) {
    this.#batch.delete(reference, this.#recordWrite(reference));
  }

  /** Returns false if a written document has changed since it was read. */
  async commit() {
    try {
      if (this.#writtenPaths.size > 0) await this.#batch.commit();
      return true;
    } catch (error) {
      if (CONFLICT_CODES.includes(error.code)) return false;
      throw error;
    }
  }

  #recordReads(snapshots) {
    for (const { ref, updateTime } of snapshots) this.#updateTimesByPath.set(ref.path, updateTime);
  }

  /** Returns the write's precondition. Only a document's first write can check its update time. */
  #recordWrite({ path }) {
    const lastUpdateTime = this.#writtenPaths.has(path) ? null : this.#updateTimesByPath.get(path);
    this.#writtenPaths.add(path);
    return lastUpdateTime ? { lastUpdateTime } : { exists: true };
  }
}

/**
 * Like `db.runTransaction`, for documents that several users write at the same moment. Two locking
 * transactions on one document deadlock, and the loser backs off for a second or more; this one
 * reads a snapshot without locks and retries within milliseconds.
 *
 * It provides snapshot isolation: the commit is atomic and requires every document that it writes
 * to be unchanged, but a document that was only read may have changed.
 */
export async function runOptimisticTransaction(db, updateFunction) {
  for (let attemptCount = 1; attemptCount <= MAX_ATTEMPT_COUNT; attemptCount += 1) {
    let transaction;
    const result = await db.runTransaction(
      (reader) => {
        transaction = new OptimisticTransaction(reader, db.batch());
        return updateFunction(transaction, { isRetry: attemptCount > 1 });
      },
      { readOnly: true },
    );
    if (await transaction.commit()) return result;
    await delay(Math.random() * BACKOFF_STEP_MS * attemptCount);
  }
  throw new HttpsError('aborted', `The transaction conflicted ${MAX_ATTEMPT_COUNT} times`);
}
