import { millisecondsInMinute } from 'date-fns/constants';
import { endPendingMatch } from '../matching/queueEntries.js';
import { deleteQueryResults } from '../support/deleteQueryResults.js';
import { processQueryResults } from '../support/processQueryResults.js';

// A device that was briefly suspended can still poll for the outcome of its search.
const SEARCH_RETENTION_MS = 10 * millisecondsInMinute;

function endOverdueMatches(context) {
  const { db, clock } = context;
  const query = db
    .collection('matches')
    .where('state', '==', 'pending')
    .where('respondBy', '<=', clock.now());
  return processQueryResults(query, ({ ref }) =>
    db.runTransaction(async (transaction) => {
      const match = (await transaction.get(ref)).data();
      if (match.state === 'pending') endPendingMatch(transaction, context, match);
    }),
  );
}

/** Removes abandoned queue entries and matches that never became active. */
export async function removeExpiredSearches(context) {
  const { db, clock } = context;
  const cutoffMs = clock.now() - SEARCH_RETENTION_MS;
  await endOverdueMatches(context);
  await deleteQueryResults(db.collection('matchQueue').where('polledAt', '<=', cutoffMs));
  await deleteQueryResults(
    db.collection('matches').where('activatedAt', '==', null).where('respondBy', '<=', cutoffMs),
  );
}
