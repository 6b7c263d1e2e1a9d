import { getRevisionFields } from '../support/revisions.js';

const TASKS_PER_COMMIT = 500;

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
