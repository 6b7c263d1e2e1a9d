import { createBackoff } from './backoff';

/**
 * Writes to `storage` strictly in call order. A failed write is retried and holds back later ones,
 * so storage never has a cursor without its documents or a dequeue without its result.
 */
export function createStorageWriter({ storage, onStatusChange }) {
  const pendingWrites = [];
  const backoff = createBackoff(flushWrites);
  let lastFlush = Promise.resolve(true);
  let hasFailed = false;
  let isClosed = false;

  async function runPendingWrites() {
    const hadFailed = hasFailed;
    try {
      while (pendingWrites.length > 0) {
        await pendingWrites[0]();
        pendingWrites.shift();
      }
      hasFailed = false;
      backoff.resetBackoff();
    } catch {
      hasFailed = true;
      if (!isClosed) backoff.scheduleRetry();
    }
    if (hasFailed !== hadFailed) onStatusChange({ hasStorageError: hasFailed });
    return !hasFailed;
  }

  /** Resolves to whether every write so far is stored. Never rejects. */
  function flushWrites() {
    lastFlush = lastFlush.then(runPendingWrites);
    return lastFlush;
  }

  async function scheduleWrite(runWrite) {
    if (isClosed) return false;
    pendingWrites.push(runWrite);
    return flushWrites();
  }

  return {
    flushWrites,
    setItems: (items) => scheduleWrite(() => storage.multiSet(items)),
    removeItems: (keys) => scheduleWrite(() => storage.multiRemove(keys)),
    closeWriter() {
      isClosed = true;
      backoff.resetBackoff();
      return flushWrites();
    },
  };
}
