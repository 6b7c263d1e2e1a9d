import { millisecondsInWeek } from 'date-fns/constants';
import { TOMBSTONE_RETENTION_MS } from '../../domain/mutations.js';
import { closeMatch } from '../safety/closeMatch.js';
import { deleteQueryResults } from '../support/deleteQueryResults.js';
import { processQueryResults } from '../support/processQueryResults.js';
import { runAllSteps } from '../support/runAllSteps.js';
import { stopExpiredSessions } from '../timeSessions/stopExpiredSessions.js';
import { processDeletedAccounts } from './processDeletedAccounts.js';
import { removeExpiredSearches } from './removeExpiredSearches.js';
import { removeExpiredTombstones } from './removeExpiredTombstones.js';

// While an expired invite is stored, acceptInvite reports it as expired rather than unknown.
const EXPIRED_INVITE_RETENTION_MS = millisecondsInWeek;

function completeInterruptedSplits(context) {
  const query = context.db.collection('matches').where('isSplitIncomplete', '==', true);
  return processQueryResults(query, ({ id }) => closeMatch(context, id));
}

/** Every step is idempotent, so the next run retries whatever fails. */
export function runMaintenance(context) {
  const { db, clock } = context;

  function deleteExpiredDocuments(collection, timeField, retentionMs) {
    return deleteQueryResults(collection.where(timeField, '<=', clock.now() - retentionMs));
  }

  return runAllSteps([
    () => stopExpiredSessions(context),
    () => removeExpiredSearches(context),
    () => completeInterruptedSplits(context),
    () => processDeletedAccounts(context),
    () =>
      deleteExpiredDocuments(db.collection('invites'), 'expiresAt', EXPIRED_INVITE_RETENTION_MS),
    () => removeExpiredTombstones(context),
    () =>
      deleteExpiredDocuments(
        db.collectionGroup('mutationRecords'),
        'createdAt',
        TOMBSTONE_RETENTION_MS,
      ),
  ]);
}
