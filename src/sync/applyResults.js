import { MUTATION_TYPES, REJECTION_CODES } from '@focus-buddy-do/functions/domain/mutations';
import { CACHED_COLLECTIONS } from './collections';
import { partitionEntries } from './dependencies';

function hasTypedText({ title, name, notes, steps = {} }) {
  return Boolean(title || name || notes) || Object.values(steps).some((step) => step?.title);
}

/** An edit that lost to a deletion stays queued only if it has text that the user could recover. */
function staysQueued({ entry, result }) {
  if (result.status !== 'rejected') return false;
  return result.errorCode !== REJECTION_CODES.deleted || hasTypedText(entry.mutation.fields);
}

function getResultDocuments({ entry, result }) {
  if (!result.document) return [];
  // The predicted occurrence has revision 0, so the copy that the listener delivers replaces it.
  const isConfirmed = entry.nextOccurrence?.id === (result.document.nextOccurrenceId ?? null);
  return isConfirmed ? [result.document, entry.nextOccurrence] : [result.document];
}

/**
 * After a split, a next occurrence gets another id than the device predicted. Points the edits of
 * the predicted task at the actual one, and returns their previous entries.
 */
function retargetOccurrenceEdits(queue, { entry, result }) {
  const predictedId = entry.nextOccurrence?.id;
  const targetId = result.document?.nextOccurrenceId;
  if (!predictedId || !targetId || predictedId === targetId) return [];
  const edits = queue
    .getEntriesFor(predictedId)
    .filter(({ mutation }) => mutation.targetId === predictedId);
  queue.replaceEntries(
    edits.map((edit) => ({ ...edit, mutation: { ...edit.mutation, targetId } })),
  );
  return edits;
}

/** A mutation that failed only because a create in its batch did stays queued, unmarked. */
function omitDependentRejections(outcomes) {
  const rejectedEntries = new Set(outcomes.filter(staysQueued).map(({ entry }) => entry));
  const entries = outcomes.map(({ entry }) => entry);
  const { dependents } = partitionEntries(entries, (entry) => rejectedEntries.has(entry));
  return outcomes.filter(
    ({ entry, result }) => result.status !== 'rejected' || !dependents.has(entry),
  );
}

/** Keeps a later Retry of an earlier rejected edit from overwriting the fields of `laterEntry`. */
function dropOverwrittenFields(queue, laterEntry) {
  const { type, targetId, fields: laterFields } = laterEntry.mutation;
  const isOverwritten = (field) => field !== 'steps' && field in laterFields;
  for (const entry of queue.getEntriesFor(targetId)) {
    const isEarlier = entry.sequenceNumber < laterEntry.sequenceNumber;
    if (!entry.errorCode || !isEarlier || entry.mutation.type !== type) continue;
    const remaining = Object.entries(entry.mutation.fields).filter(([key]) => !isOverwritten(key));
    const mutation = { ...entry.mutation, fields: Object.fromEntries(remaining) };
    if (remaining.length > 0) queue.replaceEntries([{ ...entry, mutation }]);
    else queue.removeEntries([entry]);
  }
}

/**
 * Caches the documents of an applyMutations response, then dequeues or marks each entry of `batch`.
 * Returns the results of the edits that lost to a later edit or a deletion.
 */
export function applyResults({ cache, queue, view }, batch, results) {
  // An entry can be redirected or discarded while its request is in flight.
  const allOutcomes = batch
    .map(({ sequenceNumber }, index) => ({
      entry: queue.getEntry(sequenceNumber),
      result: results[index],
    }))
    .filter(({ entry }) => entry !== undefined);
  // A retargeted entry is sent again, so its result in this batch is ignored.
  const retargetedEntries = allOutcomes.flatMap((outcome) =>
    retargetOccurrenceEdits(queue, outcome),
  );
  view.publishEntries(
    retargetedEntries.map(({ sequenceNumber }) => queue.getEntry(sequenceNumber)),
  );
  const outcomes = omitDependentRejections(
    allOutcomes.filter(({ entry }) => !retargetedEntries.includes(entry)),
  );

  const cacheChanges = CACHED_COLLECTIONS.map((collection) => {
    const documents = outcomes
      .filter(({ entry }) => MUTATION_TYPES[entry.mutation.type].collection === collection)
      .flatMap(getResultDocuments);
    return { collection, ids: cache.upsertDocuments(collection, documents) };
  });

  const rejected = outcomes.filter(staysQueued);
  const finished = outcomes.filter((outcome) => !staysQueued(outcome));
  queue.replaceEntries(
    rejected.map(({ entry, result }) => ({ ...entry, errorCode: result.errorCode })),
  );
  finished.forEach(({ entry }) => dropOverwrittenFields(queue, entry));
  queue.removeEntries(finished.map(({ entry }) => entry));

  cacheChanges.forEach(({ collection, ids }) => view.publishDocuments(collection, ids));
  view.publishEntries(outcomes.map(({ entry }) => entry).concat(retargetedEntries));
  return finished.map(({ result }) => result).filter(({ status }) => status !== 'applied');
}
