import { queryMatches } from '../matching/matchQueries.js';
import { removeSearch } from '../matching/queueEntries.js';
import { closeMatch, isMatchClosed } from '../safety/closeMatch.js';
import { deleteQueryResults } from '../support/deleteQueryResults.js';

/** Removes the search and invites of `context.userId` and ends their matches. Idempotent. */
export async function disconnectUser(context) {
  const { db, userId } = context;
  await db.runTransaction((transaction) => removeSearch(transaction, context));
  await deleteQueryResults(db.collection('invites').where('inviterId', '==', userId));
  const { docs } = await queryMatches(db, userId).get();
  for (const snapshot of docs) {
    if (!isMatchClosed(snapshot.data())) await closeMatch(context, snapshot.id);
  }
}
