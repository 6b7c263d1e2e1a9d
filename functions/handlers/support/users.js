import { createRefusalError } from './errors.js';

/**
 * Reads the caller's user document in `transaction`. An ID token outlives its account by up to an
 * hour, so every callable uses this to refuse a deleted user.
 */
export async function readActiveUser(transaction, { db, userId }) {
  const user = (await transaction.get(db.doc(`users/${userId}`))).data();
  if (!user) throw createRefusalError('profileMissing', `User ${userId} has no profile`);
  if (user.deletedAt) throw createRefusalError('accountDeleted', `User ${userId} is deleted`);
  return user;
}
