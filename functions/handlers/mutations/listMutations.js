import { createListDocument } from '../../domain/lists.js';
import { REJECTION_CODES } from '../../domain/mutations.js';
import { resolveFieldConflicts } from './conflicts.js';
import { MutationRejection } from './MutationRejection.js';
import { isAlreadyCreated, readLiveTarget, readTarget } from './targets.js';

export async function createList(batch, { targetId, fields, edit }) {
  if (await isAlreadyCreated(batch, 'lists', targetId)) return;
  const list = createListDocument({
    id: targetId,
    ownerId: batch.userId,
    name: fields.name,
    createdAt: edit.editedAt,
  });
  batch.documents.write('lists', list);
}

export async function updateList(batch, { targetId, fields, edit }) {
  const list = await readLiveTarget(batch, 'lists', targetId);
  const { winningFields, fieldEdits, isSuperseded } = resolveFieldConflicts(list, fields, edit);
  const updatedAt = Math.max(list.updatedAt, edit.editedAt);
  batch.documents.write('lists', { ...list, ...winningFields, fieldEdits, updatedAt });
  return { isSuperseded };
}

/** Tombstones the list and the tasks that the batch has read. deleteListTasks does the rest. */
export async function deleteList(batch, { targetId }) {
  const { documents, nowMs } = batch;
  const list = await readTarget(batch, 'lists', targetId);
  if (list.deletedAt) return;
  if (list.isShared) throw new MutationRejection(REJECTION_CODES.notAllowed);

  documents.write('lists', { ...list, deletedAt: nowMs });
  for (const { current: task } of documents.listEntries('tasks')) {
    if (task.listId === list.id && !task.deletedAt) {
      documents.write('tasks', { ...task, deletedAt: nowMs });
    }
  }
}
