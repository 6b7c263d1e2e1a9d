import { MUTATION_TYPES } from '@focus-buddy-do/functions/domain/mutations';
import { CACHED_COLLECTIONS } from './collections';
import { getAffectedIds } from './mutationQueue';
import { predictDocument } from './predictDocument';

/**
 * Computes what the screens display: the cache with the queued mutations applied. It reports
 * `onDocumentsChange(collection, [{id, document}])`, where a hidden document is undefined.
 */
export function createLocalView({ userId, cache, queue, onDocumentsChange }) {
  const visibleListIds = new Set();

  /** Includes tombstones. */
  function resolveDocument(collection, id) {
    const cachedDocument = cache.getDocument(collection, id);
    const entries = queue.getEntriesFor(id);
    if (entries.length === 0) return cachedDocument;
    return predictDocument({ id, cachedDocument, entries, userId });
  }

  function getVisibleDocument(collection, id) {
    const document = resolveDocument(collection, id);
    if (!document || document.deletedAt) return undefined;
    if (collection === 'tasks' && !visibleListIds.has(document.listId)) return undefined;
    return document;
  }

  function listAffectedIds(collection, entries) {
    return entries
      .filter(({ mutation }) => MUTATION_TYPES[mutation.type].collection === collection)
      .flatMap(getAffectedIds);
  }

  function listKnownIds(collection) {
    const cachedIds = cache.listDocuments(collection).map(({ id }) => id);
    return cachedIds.concat(listAffectedIds(collection, queue.listEntries()));
  }

  function updateListVisibility(listChanges) {
    const toggledListIds = new Set();
    for (const { id, document } of listChanges) {
      if (Boolean(document) !== visibleListIds.has(id)) toggledListIds.add(id);
      if (document) visibleListIds.add(id);
      else visibleListIds.delete(id);
    }
    if (toggledListIds.size === 0) return;
    const isInToggledList = (id) => toggledListIds.has(resolveDocument('tasks', id)?.listId);
    publishDocuments('tasks', listKnownIds('tasks').filter(isInToggledList));
  }

  function publishDocuments(collection, ids) {
    if (ids.length === 0) return;
    const changes = [...new Set(ids)].map((id) => ({
      id,
      document: getVisibleDocument(collection, id),
    }));
    onDocumentsChange(collection, changes);
    if (collection === 'lists') updateListVisibility(changes);
  }

  return {
    resolveDocument,
    publishDocuments,

    /** Publishes the documents that the given queue entries affect. */
    publishEntries(entries) {
      for (const collection of CACHED_COLLECTIONS) {
        publishDocuments(collection, listAffectedIds(collection, entries));
      }
    },

    publishAll() {
      // Publishing a list for the first time also publishes its tasks.
      for (const collection of CACHED_COLLECTIONS.filter((name) => name !== 'tasks')) {
        publishDocuments(collection, listKnownIds(collection));
      }
    },
  };
}
