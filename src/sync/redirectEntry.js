import { deriveCopyId } from '@focus-buddy-do/functions/domain/ids';

/**
 * Points a queue entry at the user's private copy if unmatching has split its list or task.
 * Returns `entry` itself otherwise.
 */
export function redirectEntry(entry, { cache, userId }) {
  function redirectId(id) {
    const original = cache.getDocument('tasks', id) ?? cache.getDocument('lists', id);
    return original?.splitAt ? deriveCopyId(id, userId) : id;
  }

  const { mutation, nextOccurrence } = entry;
  const targetId = redirectId(mutation.targetId);
  const listId = mutation.fields.listId && redirectId(mutation.fields.listId);
  if (targetId === mutation.targetId && listId === mutation.fields.listId) return entry;

  const fields = listId ? { ...mutation.fields, listId } : mutation.fields;
  return {
    ...entry,
    mutation: { ...mutation, targetId, fields },
    nextOccurrence: nextOccurrence && {
      ...nextOccurrence,
      listId: redirectId(nextOccurrence.listId),
    },
  };
}
