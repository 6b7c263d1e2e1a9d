import { MAX_SESSION_MS, OPEN_SESSION_STATES } from '../../domain/timeSessions.js';
import { DocumentBuffer } from '../mutations/DocumentBuffer.js';
import { processQueryResults } from '../support/processQueryResults.js';
import { saveSession } from './sessionChanges.js';

/** Stops every session that is still open 12 hours after its first start, and records its time. */
export function stopExpiredSessions({ db, clock }) {
  const nowMs = clock.now();
  const query = db
    .collection('timeSessions')
    .where('state', 'in', OPEN_SESSION_STATES)
    .where('firstStartedAt', '<=', nowMs - MAX_SESSION_MS);

  return processQueryResults(query, ({ id }) =>
    db.runTransaction(async (transaction) => {
      const documents = new DocumentBuffer(db, transaction);
      const session = await documents.read('timeSessions', id);
      // An account purge can remove the session after the query.
      if (session) await saveSession({ documents, nowMs }, session);
      documents.flush();
    }),
  );
}
