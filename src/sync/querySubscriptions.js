import { startCollectionListener } from './collectionListener';
import { CACHED_COLLECTIONS, getCollectionQueries } from './collections';
import { createListenerRegistry } from './listenerRegistry';

/** Runs the listeners of one account, on cached collections and on uncached queries. */
export function createQuerySubscriptions(dependencies) {
  const { account, backend, cache, serverClock, updateCache, onStatusChange } = dependencies;
  const registry = createListenerRegistry({ onStatusChange });
  const syncedCollections = new Set();

  function reportLoadedCollections() {
    const isLoaded = (collection) => cache.getCursor(collection) !== undefined;
    onStatusChange({ loadedCollections: CACHED_COLLECTIONS.filter(isLoaded) });
  }

  return {
    reportLoadedCollections,
    restartFailedListeners: registry.restartFailedListeners,
    stopAllListeners: registry.stopAllListeners,

    /** Keeps `collection` up to date. A second call changes nothing. */
    syncCollection(collection) {
      if (syncedCollections.has(collection)) return;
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
  };
}
