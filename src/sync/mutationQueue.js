import { MUTATION_TYPES } from '@focus-buddy-do/functions/domain/mutations';
import { getQueuePrefix, readValues, serializeValue } from './storageFormat';
import { WRITE_STAGES } from './storageWriter';

/** Returns the ids of the documents whose displayed state depends on `entry`. */
export function getAffectedIds({ mutation, nextOccurrence }) {
  return nextOccurrence ? [mutation.targetId, nextOccurrence.id] : [mutation.targetId];
}

function isReadableEntry(entry) {
  const { type, targetId, fields } = entry?.mutation ?? {};
  return Boolean(MUTATION_TYPES[type] && targetId && fields);
}

/**
 * Loads the durable FIFO queue of unacknowledged edits. An entry is
 * `{sequenceNumber, mutation, minEditTimeMs, nextOccurrence?, errorCode?}`: `nextOccurrence` is the
 * task that the server will create for a completed repeating task, and `errorCode` marks a rejected
 * mutation. A value that cannot be read stays in storage until `removeUnreadableValues`.
 */
export async function loadMutationQueue({ userId, storage, writer }) {
  const keyPrefix = getQueuePrefix(userId);
  const entriesBySequenceNumber = new Map();
  const entriesByDocumentId = new Map();
  const unreadableKeys = [];
  let lastSequenceNumber = 0;

  const getKey = (entry) => keyPrefix + entry.sequenceNumber;
  const getEntriesFor = (documentId) => entriesByDocumentId.get(documentId) ?? [];

  function indexEntry(entry) {
    entriesBySequenceNumber.set(entry.sequenceNumber, entry);
    for (const id of getAffectedIds(entry)) {
      const entries = [...getEntriesFor(id), entry];
      entries.sort((first, second) => first.sequenceNumber - second.sequenceNumber);
      entriesByDocumentId.set(id, entries);
    }
  }

  function unindexEntry({ sequenceNumber }) {
    const entry = entriesBySequenceNumber.get(sequenceNumber);
    for (const id of getAffectedIds(entry)) {
      const otherEntries = getEntriesFor(id).filter((other) => other !== entry);
      if (otherEntries.length > 0) entriesByDocumentId.set(id, otherEntries);
      else entriesByDocumentId.delete(id);
    }
  }

  function storeEntries(entries) {
    const items = entries.map((entry) => [getKey(entry), serializeValue(entry)]);
    writer.writeItems(WRITE_STAGES.input, items);
  }

  function removeKeys(keys) {
    const items = keys.map((key) => [key, null]);
    writer.writeItems(WRITE_STAGES.progress, items);
  }

  const storedValues = await readValues(storage, keyPrefix);
  storedValues.sort((first, second) => Number(first.name) - Number(second.name));
  for (const { name, data } of storedValues) {
    lastSequenceNumber = Number(name);
    if (isReadableEntry(data)) indexEntry(data);
    else unreadableKeys.push(keyPrefix + name);
  }

  return {
    getEntriesFor,
    getEntry: (sequenceNumber) => entriesBySequenceNumber.get(sequenceNumber),
    listEntries: () => [...entriesBySequenceNumber.values()],
    getUnreadableCount: () => unreadableKeys.length,
    removeUnreadableValues: () => removeKeys(unreadableKeys.splice(0)),

    appendEntries(newEntries) {
      const entries = newEntries.map((entry) => {
        lastSequenceNumber += 1;
        return { ...entry, sequenceNumber: lastSequenceNumber };
      });
      entries.forEach(indexEntry);
      storeEntries(entries);
    },

    /** Replaces the entries that have the same sequence numbers. */
    replaceEntries(entries) {
      entries.forEach(unindexEntry);
      entries.forEach(indexEntry);
      storeEntries(entries);
    },

    removeEntries(entries) {
      entries.forEach(unindexEntry);
      entries.forEach(({ sequenceNumber }) => entriesBySequenceNumber.delete(sequenceNumber));
      removeKeys(entries.map(getKey));
    },
  };
}
