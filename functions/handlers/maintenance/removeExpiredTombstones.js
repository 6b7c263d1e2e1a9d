import { TOMBSTONE_RETENTION_MS } from '../../domain/mutations.js';
import { deleteListTasks } from '../mutations/deleteListTasks.js';
import { deleteQueryResults } from '../support/deleteQueryResults.js';
import { processQueryResults } from '../support/processQueryResults.js';

export async function removeExpiredTombstones({ db, clock }) {
  const cutoffMs = clock.now() - TOMBSTONE_RETENTION_MS;
  const listsQuery = db.collection('lists').where('deletedAt', '<=', cutoffMs);
  // An interrupted list deletion can leave live tasks, which would be orphaned.
  await processQueryResults(listsQuery, async (snapshot) => {
    if (snapshot.get('splitAt') === null) await deleteListTasks(db, snapshot.data());
  });
  await deleteQueryResults(db.collection('tasks').where('deletedAt', '<=', cutoffMs));
  await deleteQueryResults(listsQuery);
}
