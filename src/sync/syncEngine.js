import { MUTATION_TYPES } from '@focus-buddy-do/functions/domain/mutations';
import { applyResults } from './applyResults';
import { startCollectionListener } from './collectionListener';
import { CACHED_COLLECTIONS, getCollectionQueries } from './collections';
import { partitionEntries } from './dependencies';
import { loadDocumentCache } from './documentCache';
import { correctEditTimes, getMinEditTime } from './editTimes';
import { createListenerRegistry } from './listenerRegistry';
import { createLocalView } from './localView';
import { loadMutationQueue } from './mutationQueue';
import { createQueueSender } from './queueSender';
import { redirectEntry } from './redirectEntry';
import { createServerClock } from './serverClock';
import { createStorageWriter } from './storageWriter';

/**
 * Loads one account's cache and queue and connects them to the server. It reports to `observer`:
 * `onDocumentsChange(collection, changes)`, `onStatusChange(fields)` and `onEditsSuperseded(results)`.
 */
export async function openSyncEngine(options) {
  const { account, deviceId, storage, backend, clock, createId, observer } = options;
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
  const registry = createListenerRegistry({ onStatusChange });
  const sender = createQueueSender({ queue, requestResults, onResults, onStatusChange });
  const syncedCollections = new Set();

  function reportQueueStatus() {
    const entries = queue.listEntries();
    const rejectedEdits = entries
      .filter((entry) => entry.errorCode)
      .map(({ mutation, errorCode }) => ({
        mutation,
        errorCode,
        target: view.resolveDocument(MUTATION_TYPES[mutation.type].collection, mutation.targetId),
      }));
    const unreadableEditCount = queue.getUnreadableCount();
    onStatusChange({ pendingCount: entries.length, rejectedEdits, unreadableEditCount });
  }

  function reportLoadedCollections() {
    const isLoaded = (collection) => cache.getCursor(collection) !== undefined;
    onStatusChange({ loadedCollections: CACHED_COLLECTIONS.filter(isLoaded) });
  }

  async function requestResults(batch) {
    const mutations = await correctEditTimes(batch, { clock, serverClock });
    const payload = { userId, deviceId, sentAt: clock.now(), mutations };
    return (await serverClock.callFunction('applyMutations', payload)).results;
  }

  function onResults(batch, results) {
    if (!isOpen) return;
    const supersededResults = applyResults({ cache, queue, view }, batch, results);
    reportQueueStatus();
    if (supersededResults.length > 0) observer.onEditsSuperseded(supersededResults);
  }

  function redirectQueuedEntries() {
    for (const entry of queue.listEntries()) {
      const redirectedEntry = redirectEntry(entry, { cache, userId });
      if (redirectedEntry === entry) continue;
      queue.replaceEntries([redirectedEntry]);
      view.publishEntries([entry, redirectedEntry]);
    }
  }

  function updateCache(collection, { changedDocuments = [], removedIds = [] }) {
    const changedIds = cache.upsertDocuments(collection, changedDocuments);
    cache.removeDocuments(collection, removedIds);
    if (changedDocuments.some(({ splitAt }) => splitAt)) redirectQueuedEntries();
    view.publishDocuments(collection, changedIds.concat(removedIds));
  }

  // A cached tombstone serves Undo and outranks late responses; neither outlives the process.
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
  reportQueueStatus();
  reportLoadedCollections();

  return {
    updateCache,
    callFunction: serverClock.callFunction,
    getServerTime: serverClock.now,
    synchronizeClock: serverClock.synchronizeClock,
    startSending: sender.startSending,

    /**
     * Displays `edits` (`{type, targetId, fields, nextOccurrence?}`) at once and queues them.
     * Resolves to whether they are stored; if not, they stay in memory and storing is retried.
     */
    async enqueueEdits(edits) {
      if (!isOpen) return false;
      // Each edit gets its own millisecond, so that sorting by creation time keeps their order.
      const firstEditTimeMs = clock.now() - edits.length + 1;
      const entries = edits.map(({ nextOccurrence, ...edit }, index) => {
        const mutation = { ...edit, id: createId(), updatedAt: firstEditTimeMs + index };
        const minEditTimeMs = getMinEditTime(mutation, { cache, serverClock });
        return redirectEntry({ mutation, minEditTimeMs, nextOccurrence }, { cache, userId });
      });
      queue.appendEntries(entries);
      view.publishEntries(entries);
      reportQueueStatus();
      return writer.flushWrites().finally(() => {
        sender.drainQueue();
      });
    },

    /** Removes the rejected mutation `mutationId` and the edits that depend on it. */
    discardEdit(mutationId) {
      const isDiscarded = ({ mutation }) => mutation.id === mutationId;
      const { blocked } = partitionEntries(queue.listEntries(), isDiscarded);
      queue.removeEntries(blocked);
      view.publishEntries(blocked);
      reportQueueStatus();
    },

    discardUnreadableEdits() {
      queue.removeUnreadableValues();
      reportQueueStatus();
    },

    retryRejectedEdits() {
      const rejectedEntries = queue.listEntries().filter((entry) => entry.errorCode);
      queue.replaceEntries(rejectedEntries.map(({ errorCode, ...entry }) => entry));
      reportQueueStatus();
      return sender.drainQueue();
    },

    /** Retries failed writes, listeners and requests without waiting for their backoff. */
    retryFailures() {
      writer.flushWrites();
      registry.restartFailedListeners();
      return sender.drainQueue();
    },

    /** Keeps `collection` up to date until the engine closes. A second call changes nothing. */
    syncCollection(collection) {
      if (!isOpen || syncedCollections.has(collection)) return;
      syncedCollections.add(collection);
      startCollectionListener(
        { backend, cache, registry, serverClock, updateCache },
        {
          collection,
          query: getCollectionQueries(account)[collection],
          onSnapshot({ isFromCache }) {
            // This listener runs for the whole session, so it represents the connection.
            if (collection === 'users') onStatusChange({ isDisconnected: isFromCache });
            reportLoadedCollections();
          },
        },
      );
    },

    /** Listens to an uncached query, with backoff after an error. Returns the stop function. */
    subscribeToQuery(query, onSnapshot) {
      function attachListener({ onConnected, onError }) {
        function handleSnapshot(snapshot) {
          if (!snapshot.isFromCache) onConnected();
          onSnapshot(snapshot);
        }
        return backend.subscribeToQuery(query, handleSnapshot, onError);
      }
      return registry.startListener(attachListener).stopListener;
    },

    closeEngine() {
      isOpen = false;
      sender.stopSending();
      registry.stopAllListeners();
      return writer.closeWriter();
    },
  };
}
