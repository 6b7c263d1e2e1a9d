import { MATCH_ERROR_CODES, MAX_ACTIVE_MATCH_COUNT } from '../../domain/matches.js';
import { createRefusalError } from '../support/errors.js';
import { isActiveUser } from '../support/users.js';
import { isPairBlocked, readActivePartnerIds } from './matchQueries.js';

export function createMatchLimitError(userId) {
  const message = `User ${userId} has ${MAX_ACTIVE_MATCH_COUNT} active matches`;
  return createRefusalError(MATCH_ERROR_CODES.matchLimit, message);
}

/** Returns the error that says why `user` may not search, or null. */
export async function findSearchRefusal(transaction, db, user) {
  if (!user.discoverable) {
    const message = `User ${user.id} has discoverable set to false`;
    return createRefusalError(MATCH_ERROR_CODES.notDiscoverable, message);
  }
  const partnerIds = await readActivePartnerIds(transaction, db, user.id);
  return partnerIds.length >= MAX_ACTIVE_MATCH_COUNT ? createMatchLimitError(user.id) : null;
}

/** Returns the documents of the two `userIds` if a search may match them, or null. */
export async function readMatchableUsers(transaction, db, userIds) {
  const [userSnapshots, isBlocked, ...partnerIdLists] = await Promise.all([
    transaction.getAll(...userIds.map((userId) => db.doc(`users/${userId}`))),
    isPairBlocked(transaction, db, userIds),
    ...userIds.map((userId) => readActivePartnerIds(transaction, db, userId)),
  ]);
  const users = userSnapshots.map((snapshot) => snapshot.data());
  const isMatchable =
    !isBlocked &&
    users.every((user) => isActiveUser(user) && user.discoverable) &&
    partnerIdLists.every((partnerIds) => partnerIds.length < MAX_ACTIVE_MATCH_COUNT) &&
    !partnerIdLists[0].includes(userIds[1]);
  return isMatchable ? users : null;
}
