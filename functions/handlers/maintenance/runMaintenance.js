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

function removeExpiredInvites({ db, clock }) {
  const cutoffMs = clock.now() - EXPIRED_INVITE_RETENTION_MS;
  return deleteQueryResults(db.collection('invites').where('expiresAt', '<=', cutoffMs));
}

function removeExpiredMutationRecords({ db, clock }) {
  const cutoffMs = clock.now() - TOMBSTONE_RETENTION_MS;
  const query = db.collectionGroup('mutationRecords').where('createdAt', '<=', cutoffMs);
  return deleteQueryResults(query);
}

/** Every step is idempotent, so the next run retries whatever fails. */
export function runMaintenance(context) {
  return runAllSteps([
    () => stopExpiredSessions(context),
    () => removeExpiredSearches(context),
    () => completeInterruptedSplits(context),
    () => processDeletedAccounts(context),
    () => removeExpiredInvites(context),
    () => removeExpiredTombstones(context),
    () => removeExpiredMutationRecords(context),
  ]);
}
