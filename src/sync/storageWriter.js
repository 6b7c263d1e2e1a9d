import { createBackoff } from './backoff';

/**
 * A flush stores these stages in order and stops at the first failure. A cache that does not fit
 * therefore never blocks the user's input, and storage never has `progress` (a cursor or a
 * dequeue) without the documents that it implies.
 */
export const WRITE_STAGES = { input: 0, documents: 1, progress: 2 };

/** Buffers the latest write to each key of `storage`, and retries a failed flush with backoff. */
export function createStorageWriter({ storage, onStatusChange }) {
  const pendingWritesByKey = new Map();
  const backoff = createBackoff(flushWrites);
  let lastFlush = Promise.resolve(true);
  let isFlushScheduled = false;
  let hasStorageError = false;
  let isClosed = false;

  async function storeStage(stage, allWrites) {
    const writes = allWrites.filter((write) => write.stage === stage);
    const items = writes.filter(({ text }) => text !== null).map(({ key, text }) => [key, text]);
    const removedKeys = writes.filter(({ text }) => text === null).map(({ key }) => key);
    if (items.length > 0) await storage.multiSet(items);
    if (removedKeys.length > 0) await storage.multiRemove(removedKeys);
    for (const write of writes) {
      if (pendingWritesByKey.get(write.key) === write) pendingWritesByKey.delete(write.key);
    }
  }

  function recordOutcome(hasFailed) {
    if (hasFailed && !isClosed) backoff.scheduleRetry();
    else backoff.resetBackoff();
    if (hasFailed === hasStorageError) return;
    hasStorageError = hasFailed;
    onStatusChange({ hasStorageError });
  }

  async function storePendingWrites() {
    isFlushScheduled = false;
    const writes = [...pendingWritesByKey.values()];
    for (const stage of Object.values(WRITE_STAGES)) {
      try {
        await storeStage(stage, writes);
      } catch {
        recordOutcome(true);
        return stage !== WRITE_STAGES.input;
      }
    }
    recordOutcome(false);
    return true;
  }

  /** Resolves to whether every `input` write so far is stored. Never rejects. */
  function flushWrites() {
    if (!isFlushScheduled) lastFlush = lastFlush.then(storePendingWrites);
    isFlushScheduled = true;
    return lastFlush;
  }

  /** Each item is `[key, text]`. A `text` of null removes the key. */
  function writeItems(stage, items) {
    if (isClosed || items.length === 0) return;
    items.forEach(([key, text]) => pendingWritesByKey.set(key, { stage, key, text }));
    flushWrites();
  }

  return {
    flushWrites,
    writeItems,

    /** Makes a last attempt. Nothing is written afterwards, when another writer may own the keys. */
    async closeWriter() {
      isClosed = true;
      const isInputStored = await flushWrites();
      pendingWritesByKey.clear();
      return isInputStored;
    },
  };
}
