const CREATING_TYPES = new Set(['createList', 'createTask', 'restoreTask', 'startTimeSession']);

function getCreatedId({ mutation, nextOccurrence }) {
  return CREATING_TYPES.has(mutation.type) ? mutation.targetId : nextOccurrence?.id;
}

/**
 * Splits `entries` into `blocked` and `unblocked`, both in queue order. An entry is blocked if
 * `isBlocker` selects it or if it refers to a document that an earlier blocked entry creates. The
 * set `dependents` holds the latter.
 */
export function partitionEntries(entries, isBlocker) {
  const missingIds = new Set();
  const blocked = [];
  const unblocked = [];
  const dependents = new Set();
  for (const entry of entries) {
    const { targetId, fields } = entry.mutation;
    // A time session does not depend on its task: the server counts the time without it.
    const referencedIds = [targetId, fields.listId];
    const isDependent = referencedIds.some((id) => missingIds.has(id));
    if (isDependent) dependents.add(entry);
    if (isDependent || isBlocker(entry)) {
      blocked.push(entry);
      const createdId = getCreatedId(entry);
      if (createdId) missingIds.add(createdId);
    } else {
      unblocked.push(entry);
    }
  }
  return { blocked, unblocked, dependents };
}
