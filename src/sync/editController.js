import { MUTATION_TYPES } from '@focus-buddy-do/functions/domain/mutations';
import { applyResults } from './applyResults';
import { partitionEntries } from './dependencies';
import { getMinEditTime } from './editTimes';
import { redirectEntry } from './redirectEntry';

/** Makes every change to `queue`, and keeps `view` and the reported status consistent with it. */
export function createEditController(dependencies) {
  const { userId, cache, queue, view, clock, serverClock, createId, onStatusChange } = dependencies;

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

  return {
    reportQueueStatus,

    appendEdits(edits) {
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
    },

    /** Returns the results of the edits that lost to a later edit or a deletion. */
    settleBatch(batch, results) {
      const supersededResults = applyResults({ cache, queue, view }, batch, results);
      reportQueueStatus();
      return supersededResults;
    },

    redirectQueuedEdits() {
      for (const entry of queue.listEntries()) {
        const redirectedEntry = redirectEntry(entry, { cache, userId });
        if (redirectedEntry === entry) continue;
        queue.replaceEntries([redirectedEntry]);
        view.publishEntries([entry, redirectedEntry]);
      }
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

    clearRejections() {
      const rejectedEntries = queue.listEntries().filter((entry) => entry.errorCode);
      queue.replaceEntries(rejectedEntries.map(({ errorCode, ...entry }) => entry));
      reportQueueStatus();
    },
  };
}
