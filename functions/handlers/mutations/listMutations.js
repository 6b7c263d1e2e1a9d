import { createListDocument } from '../../domain/lists.js';
import { REJECTION_CODES } from '../../domain/mutations.js';
import { getRevisionFields } from '../support/revisions.js';
import { resolveFieldConflicts } from './conflicts.js';
import { MutationRejection } from './results.js';
import { isAlreadyCreated, readLiveTarget, readTarget } from './targets.js';

const TASKS_PER_COMMIT = 500;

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

/**
 * Tombstones the remaining tasks of the deleted `list`. It is idempotent, and needs no transaction
 * because no mutation changes a task in a deleted list.
 */
export async function deleteListTasks(db, list) {
  const { docs: snapshots } = await db
    .collection('tasks')
    .where('listId', '==', list.id)
    .where('deletedAt', '==', null)
    .select('revision')
    .get();

  const commits = [];
  for (let offset = 0; offset < snapshots.length; offset += TASKS_PER_COMMIT) {
    const writeBatch = db.batch();
    for (const snapshot of snapshots.slice(offset, offset + TASKS_PER_COMMIT)) {
      const revisionFields = getRevisionFields(snapshot.data());
      writeBatch.update(snapshot.ref, { deletedAt: list.deletedAt, ...revisionFields });
    }
    commits.push(writeBatch.commit());
  }
  await Promise.all(commits);
}
