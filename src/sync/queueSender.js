import { MAX_BATCH_SIZE, MAX_PAYLOAD_BYTES } from '@focus-buddy-do/functions/domain/mutations';
import { getErrorCode } from '../utils/callableErrors';
import { createBackoff } from './backoff';
import { partitionEntries } from './dependencies';

const SLOW_REQUEST_MS = 10_000;

// One UTF-16 code unit takes at most 3 bytes in UTF-8; the remainder is for the envelope.
const MAX_BATCH_JSON_LENGTH = MAX_PAYLOAD_BYTES / 4;

// The refusals of a whole request that a single mutation can cause.
const MUTATION_ERROR_CODES = ['invalidPayload', 'batchFailed'];

function selectBatch(entries, maxBatchSize) {
  const { unblocked } = partitionEntries(entries, (entry) => entry.errorCode);
  const batch = [];
  let jsonLength = 0;
  for (const entry of unblocked.slice(0, maxBatchSize)) {
    jsonLength += JSON.stringify(entry.mutation).length;
    if (jsonLength > MAX_BATCH_JSON_LENGTH && batch.length > 0) break;
    batch.push(entry);
  }
  return batch;
}

/**
 * Passes the queue to `requestResults(batch)` in order, with one request in flight, and each
 * answer to `onResults(batch, results)`. A transport failure dequeues nothing. `isSaveDelayed` is
 * reported from a slow or failed request until the next answer.
 */
export function createQueueSender({ queue, requestResults, onResults, onStatusChange }) {
  const backoff = createBackoff(drainQueue);
  let maxBatchSize = MAX_BATCH_SIZE;
  let isEnabled = false;
  let isSending = false;

  // Halving the batch isolates a mutation that fails every request, and suits a slow connection.
  function handleFailure(batch, error) {
    const errorCode = getErrorCode(error);
    const isTimeout = error.code === 'functions/deadline-exceeded';
    if (batch.length > 1 && (isTimeout || MUTATION_ERROR_CODES.includes(errorCode))) {
      maxBatchSize = Math.ceil(batch.length / 2);
    } else if (errorCode) {
      onResults(
        batch,
        batch.map(() => ({ status: 'rejected', errorCode })),
      );
    }
    if (!errorCode) throw error;
  }

  async function sendBatch(batch) {
    const timeoutId = setTimeout(() => onStatusChange({ isSaveDelayed: true }), SLOW_REQUEST_MS);
    try {
      onResults(batch, await requestResults(batch));
      maxBatchSize = Math.min(maxBatchSize * 2, MAX_BATCH_SIZE);
    } catch (error) {
      handleFailure(batch, error);
    } finally {
      clearTimeout(timeoutId);
    }
  }

  async function drainQueue() {
    if (!isEnabled || isSending) return;
    isSending = true;
    try {
      let batch = selectBatch(queue.listEntries(), maxBatchSize);
      while (isEnabled && batch.length > 0) {
        await sendBatch(batch);
        backoff.resetBackoff();
        onStatusChange({ isSaveDelayed: false });
        batch = selectBatch(queue.listEntries(), maxBatchSize);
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
