import { getPartnerId } from '../../domain/matches.js';
import { queryMatches } from '../matching/matchQueries.js';
import { deleteQueryResults } from '../support/deleteQueryResults.js';

// Lists and tasks are selected by sole membership: `createdBy` and `ownerId` would also select a
// former partner's copies and the shared tombstones that their devices still have to receive.
function queryOwnedDocuments(db, userId) {
  return [
    db.collection('tasks').where('memberIds', '==', [userId]),
    db.collection('lists').where('memberIds', '==', [userId]),
    db.collection('timeSessions').where('userId', '==', userId),
    db.collection('blockLedger').where('userId', '==', userId),
    db.collection('builds').where('userId', '==', userId),
    db.collection('wallSlots').where('userId', '==', userId),
    db.collection('blocks').where('blockerId', '==', userId),
    db.collection('blocks').where('blockedId', '==', userId),
  ];
}

/** Deletes each conversation whose other member has already been purged. */
async function deleteOrphanedConversations({ db, userId }) {
  const { docs } = await queryMatches(db, userId).get();
  for (const snapshot of docs) {
    const partnerSnapshot = await db.doc(`users/${getPartnerId(snapshot.data(), userId)}`).get();
    if (partnerSnapshot.exists) continue;
    const listId = snapshot.get('listId');
    if (listId) {
      await deleteQueryResults(db.collection('tasks').where('listId', '==', listId));
      await db.doc(`lists/${listId}`).delete();
    }
    await deleteQueryResults(db.collection('messages').where('channelId', '==', snapshot.id));
    await snapshot.ref.delete();
  }
}

/** The user document is deleted last, because it is what schedules a failed purge for retry. */
export async function purgeAccount(context) {
  const { db, userId } = context;
  const userReference = db.doc(`users/${userId}`);
  const subcollections = await userReference.listCollections();
  await Promise.all(
    [...queryOwnedDocuments(db, userId), ...subcollections].map(deleteQueryResults),
  );
  await deleteOrphanedConversations(context);
  await userReference.delete();
}
