import { TOMBSTONE_RETENTION_MS } from '@focus-buddy-do/functions/domain/mutations';
import { millisecondsInDay } from 'date-fns/constants';
import { subscribeInPages } from './subscribeInPages';

// `syncedAt` is assigned shortly before a commit, so commits can become visible out of order.
const CURSOR_OVERLAP_MS = 30_000;
const MAX_CURSOR_AGE_MS = TOMBSTONE_RETENTION_MS - millisecondsInDay;

// The documents in the overlap are read again at every start. After a burst of changes, a
// checkpoint restarts the listener once, which moves the cursor past them.
const CHECKPOINT_DOCUMENT_COUNT = 5;
const CHECKPOINT_DELAY_MS = CURSOR_OVERLAP_MS + 10_000;

/** Keeps the cached `collection` equal to the result of `query`. A cursor of 0 loads it in full. */
export function startCollectionListener(dependencies, { collection, query, onSnapshot }) {
  const { backend, cache, registry, serverClock, updateCache } = dependencies;
  const { isIncremental, ...fullQuery } = query;

  async function runCheckpoint() {
    if (await serverClock.synchronizeClock()) listener.restartListener();
  }

  function reloadCollection() {
    cache.setCursor(collection, 0);
    listener.restartListener();
  }

  function attachListener({ onConnected, onError }) {
    const storedCursor = cache.getCursor(collection) ?? 0;
    const isFullLoad = storedCursor === 0 || serverClock.now() - storedCursor > MAX_CURSOR_AGE_MS;
    const changedSince = ['syncedAt', '>', new Date(storedCursor - CURSOR_OVERLAP_MS)];
    // A full load receives no expired tombstones, so it removes whatever it does not deliver.
    const cachedDocuments = isFullLoad ? cache.listDocuments(collection) : [];
    const unconfirmedIds = new Set(cachedDocuments.map(({ id }) => id));
    // A server snapshot includes every commit from before the listener was attached.
    let cursor = Math.max(storedCursor, serverClock.getLastReportedTime());
    let maxCursor = Infinity;
    let confirmedAt = isFullLoad ? Infinity : storedCursor;
    let deliveredCount = 0;
    let checkpointTimeoutId;

    function confirmSnapshot() {
      // The listener can stay offline for weeks, and the device's clock can be behind.
      const nowMs = Math.max(serverClock.now(), cursor);
      if (isIncremental && nowMs - confirmedAt > MAX_CURSOR_AGE_MS) {
        reloadCollection();
        return;
      }
      confirmedAt = nowMs;
      updateCache(collection, { removedIds: [...unconfirmedIds] });
      unconfirmedIds.clear();
      cache.setCursor(collection, isIncremental ? Math.min(cursor, maxCursor) : 0);
      onConnected();
      if (isIncremental && deliveredCount >= CHECKPOINT_DOCUMENT_COUNT) {
        clearTimeout(checkpointTimeoutId);
        checkpointTimeoutId = setTimeout(runCheckpoint, CHECKPOINT_DELAY_MS);
      }
    }

    function handleSnapshot({ changedDocuments, removedIds, isFromCache, pageEndTime }) {
      for (const { id, syncedAt = 0 } of changedDocuments) {
        unconfirmedIds.delete(id);
        cursor = Math.max(cursor, syncedAt);
      }
      deliveredCount += changedDocuments.length;
      // A late commit can still fall before the end of a recent page, so that is read again.
      if (pageEndTime > serverClock.now() - CURSOR_OVERLAP_MS) {
        maxCursor = Math.min(maxCursor, pageEndTime);
      }
      updateCache(collection, { changedDocuments, removedIds });
      if (!isFromCache && pageEndTime === undefined) confirmSnapshot();
      onSnapshot({ isFromCache });
    }

    const activeQuery = isFullLoad
      ? fullQuery
      : { ...fullQuery, where: [...fullQuery.where, changedSince] };
    const detachListener = isIncremental
      ? subscribeInPages(backend, activeQuery, handleSnapshot, onError)
      : backend.subscribeToQuery(activeQuery, handleSnapshot, onError);
    return () => {
      clearTimeout(checkpointTimeoutId);
      detachListener();
    };
  }

  const listener = registry.startListener(attachListener);
  return listener;
}
