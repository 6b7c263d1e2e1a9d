import { getPartnerId } from '../../domain/matches.js';
import { createAccessError } from '../support/errors.js';
import { readActiveUser } from '../support/users.js';

export function queryMatches(db, userId) {
  return db.collection('matches').where('memberIds', 'array-contains', userId);
}

export function queryOpenMatches(db, userId) {
  return queryMatches(db, userId).where('state', 'in', ['pending', 'active']);
}

/** Reads a match on behalf of the caller, who must be an active user and one of its members. */
export async function readOwnMatch(transaction, context, matchId) {
  await readActiveUser(transaction, context);
  const match = (await transaction.get(context.db.doc(`matches/${matchId}`))).data();
  if (!match?.memberIds.includes(context.userId)) throw createAccessError('matchId', matchId);
  return match;
}

/** Like readOwnMatch, for a match that is or has been active. */
export async function readConversation(transaction, context, matchId) {
  const match = await readOwnMatch(transaction, context, matchId);
  if (match.activatedAt === null) throw createAccessError('matchId', matchId);
  return match;
}

export async function readActivePartnerIds(transaction, db, userId) {
  const query = queryMatches(db, userId).where('state', '==', 'active').select('userA', 'userB');
  const { docs } = await transaction.get(query);
  return docs.map((snapshot) => getPartnerId(snapshot.data(), userId));
}

/** Returns whether either user has blocked the other. */
export async function isPairBlocked(transaction, db, [firstUserId, secondUserId]) {
  const snapshots = await transaction.getAll(
    db.doc(`blocks/${firstUserId}_${secondUserId}`),
    db.doc(`blocks/${secondUserId}_${firstUserId}`),
  );
  return snapshots.some((snapshot) => snapshot.exists);
}
