import { createRefusalError } from './errors.js';

/** Returns whether `user` is a stored document that is neither deleted nor disabled. */
export function isActiveUser(user) {
  return user !== undefined && !user.deletedAt && !user.disabledAt;
}

/** An ID token outlives its account by up to an hour, so every callable makes this check. */
export function assertActiveUser({ id, deletedAt, disabledAt }) {
  if (deletedAt) throw createRefusalError('accountDeleted', `User ${id} is deleted`);
  if (disabledAt) throw createRefusalError('accountDisabled', `User ${id} is disabled`);
}

/** Reads the caller's user document in `transaction`, refusing a deleted or disabled user. */
export async function readActiveUser(transaction, { db, userId }) {
  const user = (await transaction.get(db.doc(`users/${userId}`))).data();
  if (!user) throw createRefusalError('profileMissing', `User ${userId} has no profile`);
  assertActiveUser(user);
  return user;
}
