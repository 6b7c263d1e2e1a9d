import { millisecondsInWeek } from 'date-fns/constants';
import { TOMBSTONE_RETENTION_MS } from '../../domain/mutations.js';
import { deleteListTasks } from '../mutations/listMutations.js';
import { closeMatch } from '../safety/closeMatch.js';
import { deleteQueryResults } from '../support/deleteQueryResults.js';
import { runAllSteps } from '../support/runAllSteps.js';
import { stopExpiredSessions } from '../timeSessions/stopExpiredSessions.js';
import { processDeletedAccounts } from './processDeletedAccounts.js';
import { removeExpiredSearches } from './removeExpiredSearches.js';

// While an expired invite is stored, acceptInvite reports it as expired rather than unknown.
const EXPIRED_INVITE_RETENTION_MS = millisecondsInWeek;

async function completeInterruptedSplits(context) {
  const query = context.db.collection('matches').where('isSplitIncomplete', '==', true);
  const { docs } = await query.get();
  await runAllSteps(docs.map((snapshot) => () => closeMatch(context, snapshot.id)));
}

async function removeExpiredTombstones({ db, clock }) {
  const cutoffMs = clock.now() - TOMBSTONE_RETENTION_MS;
  const listsQuery = db.collection('lists').where('deletedAt', '<=', cutoffMs);
  // An interrupted list deletion can leave live tasks, which would be orphaned.
  for (const snapshot of (await listsQuery.get()).docs) {
    if (snapshot.get('splitAt') === null) await deleteListTasks(db, snapshot.data());
  }
  await deleteQueryResults(db.collection('tasks').where('deletedAt', '<=', cutoffMs));
  await deleteQueryResults(listsQuery);
}

/** Every step is idempotent, so the next run retries whatever fails. */
export function runMaintenance(context) {
  const { db, clock } = context;

  function deleteExpired(collection, timeField, retentionMs) {
    return deleteQueryResults(collection.where(timeField, '<=', clock.now() - retentionMs));
  }

  return runAllSteps([
    () => stopExpiredSessions(context),
    () => removeExpiredSearches(context),
    () => completeInterruptedSplits(context),
    () => processDeletedAccounts(context),
    () => deleteExpired(db.collection('invites'), 'expiresAt', EXPIRED_INVITE_RETENTION_MS),
    () => removeExpiredTombstones(context),
    () => deleteExpired(db.collectionGroup('mutationRecords'), 'createdAt', TOMBSTONE_RETENTION_MS),
  ]);
}
