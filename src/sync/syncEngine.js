import { loadDocumentCache } from './documentCache';
import { createEditController } from './editController';
import { correctEditTimes } from './editTimes';
import { createLocalView } from './localView';
import { loadMutationQueue } from './mutationQueue';
import { createQuerySubscriptions } from './querySubscriptions';
import { createQueueSender } from './queueSender';
import { createServerClock } from './serverClock';
import { createStorageWriter } from './storageWriter';

/**
 * Loads one account's cache and queue and connects them to the server. It reports to `observer`:
 * `onDocumentsChange(collection, changes)`, `onStatusChange(fields)` and `onEditsSuperseded(results)`.
 */
export async function openSyncEngine(options) {
  const { account, deviceId, storage, backend, clock, observer } = options;
  const { userId } = account;
  let isOpen = true;

  // A response that arrives after sign-out must not reach the next account's stores.
  const onStatusChange = (fields) => isOpen && observer.onStatusChange(fields);
  const onDocumentsChange = (...change) => isOpen && observer.onDocumentsChange(...change);

  const writer = createStorageWriter({ storage, onStatusChange });
  const [cache, queue] = await Promise.all([
    loadDocumentCache({ userId, storage, writer }),
    loadMutationQueue({ userId, storage, writer }),
  ]);
  const view = createLocalView({ userId, cache, queue, onDocumentsChange });
  const serverClock = createServerClock({ backend, cache, clock });
  const dependencies = { ...options, userId, cache, queue, view, serverClock, onStatusChange };
  const editController = createEditController(dependencies);
  const subscriptions = createQuerySubscriptions({ ...dependencies, updateCache });
  const sender = createQueueSender({ queue, requestResults, onResults, onStatusChange });

  async function requestResults(batch) {
    const mutations = await correctEditTimes(batch, { clock, serverClock });
    const payload = { userId, deviceId, sentAt: clock.now(), mutations };
    return (await serverClock.callFunction('applyMutations', payload)).results;
  }

  function onResults(batch, results) {
    if (!isOpen) return;
    const supersededResults = editController.settleBatch(batch, results);
    if (supersededResults.length > 0) observer.onEditsSuperseded(supersededResults);
  }

  function updateCache(collection, { changedDocuments = [], removedIds = [] }) {
    const changedIds = cache.upsertDocuments(collection, changedDocuments);
    cache.removeDocuments(collection, removedIds);
    if (changedDocuments.some(({ splitAt }) => splitAt)) editController.redirectQueuedEdits();
    view.publishDocuments(collection, changedIds.concat(removedIds));
  }

  // A cached tombstone is needed for Undo and to ignore late responses, but not after a restart.
  function removeUnusedTombstones(collection) {
    const isUnused = ({ id, deletedAt }) => deletedAt && queue.getEntriesFor(id).length === 0;
    const tombstones = cache.listDocuments(collection).filter(isUnused);
    cache.removeDocuments(
      collection,
      tombstones.map(({ id }) => id),
    );
  }

  ['lists', 'tasks'].forEach(removeUnusedTombstones);
  view.publishAll();
  editController.reportQueueStatus();
  subscriptions.reportLoadedCollections();

  return {
    updateCache,
    callFunction: serverClock.callFunction,
    getServerTime: serverClock.now,
    synchronizeClock: serverClock.synchronizeClock,
    startSending: sender.startSending,
    discardEdit: editController.discardEdit,
    discardUnreadableEdits: editController.discardUnreadableEdits,
    subscribeToQuery: subscriptions.subscribeToQuery,

    /**
     * Displays `edits` (`{type, targetId, fields, nextOccurrence?}`) at once and queues them.
     * Resolves to whether they are stored; if not, they stay in memory and storing is retried.
     */
    async enqueueEdits(edits) {
      if (!isOpen) return false;
      editController.appendEdits(edits);
      return writer.flushWrites().finally(() => {
        sender.drainQueue();
      });
    },

    retryRejectedEdits() {
      editController.clearRejections();
      return sender.drainQueue();
    },

    /** Retries failed writes, listeners and requests without waiting for their backoff. */
    retryFailures() {
      writer.flushWrites();
      subscriptions.restartFailedListeners();
      return sender.drainQueue();
    },

    syncCollection(collection) {
      if (isOpen) subscriptions.syncCollection(collection);
    },

    closeEngine() {
      isOpen = false;
      sender.stopSending();
      subscriptions.stopAllListeners();
      return writer.closeWriter();
    },
  };
}
