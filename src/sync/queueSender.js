import { MAX_BATCH_SIZE, MAX_PAYLOAD_BYTES } from '@focus-buddy-do/functions/domain/mutations';
import { createBackoff } from './backoff';
import { partitionEntries } from './dependencies';

const SLOW_REQUEST_MS = 10_000;

// One UTF-16 code unit takes at most 3 bytes in UTF-8; the remainder is for the envelope.
const MAX_BATCH_JSON_LENGTH = MAX_PAYLOAD_BYTES / 4;

function selectBatch(entries) {
  const { unblocked } = partitionEntries(entries, (entry) => entry.errorCode);
  const batch = [];
  let jsonLength = 0;
  for (const entry of unblocked.slice(0, MAX_BATCH_SIZE)) {
    jsonLength += JSON.stringify(entry.mutation).length;
    if (jsonLength > MAX_BATCH_JSON_LENGTH && batch.length > 0) break;
    batch.push(entry);
  }
  return batch;
}

/**
 * Passes the queue to `sendBatch` in order, with one request in flight. A failed request dequeues
 * nothing. `isSaveDelayed` is reported from a slow or failed request until the next success.
 */
export function createQueueSender({ queue, sendBatch, onStatusChange }) {
  const backoff = createBackoff(drainQueue);
  let isEnabled = false;
  let isSending = false;

  async function sendMonitoredBatch(batch) {
    const timeoutId = setTimeout(() => onStatusChange({ isSaveDelayed: true }), SLOW_REQUEST_MS);
    try {
      await sendBatch(batch);
    } finally {
      clearTimeout(timeoutId);
    }
  }

  async function drainQueue() {
    if (!isEnabled || isSending) return;
    isSending = true;
    try {
      let batch = selectBatch(queue.listEntries());
      while (isEnabled && batch.length > 0) {
        await sendMonitoredBatch(batch);
        backoff.resetBackoff();
        onStatusChange({ isSaveDelayed: false });
        batch = selectBatch(queue.listEntries());
      }
    } catch {
      onStatusChange({ isSaveDelayed: true });
      if (isEnabled) backoff.scheduleRetry();
    } finally {
      isSending = false;
    }
  }

  return {
    drainQueue,
    startSending() {
      isEnabled = true;
      drainQueue();
    },
    stopSending() {
      isEnabled = false;
      backoff.resetBackoff();
    },
  };
}
