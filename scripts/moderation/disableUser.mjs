import { disconnectUser } from '../../functions/handlers/account/disconnectUser.js';
import { getRevisionFields } from '../../functions/handlers/support/revisions.js';
import { closeReportsAgainstUser } from './reports.mjs';

// Callables accept a revoked ID token until it expires, so they refuse the user by `disabledAt`.
async function markUserDisabled(transaction, { db, clock }, userId) {
  const snapshot = await transaction.get(db.doc(`users/${userId}`));
  const user = snapshot.data();
  if (!user || user.deletedAt) throw new Error(`User ${userId} does not exist or is deleted`);
  transaction.update(snapshot.ref, { disabledAt: clock.now(), ...getRevisionFields(user) });
}

/** Idempotent. Reports are closed last, so they stay listed if an earlier step fails. */
export async function disableUser(context, userId) {
  const { db, auth } = context;
  await db.runTransaction((transaction) => markUserDisabled(transaction, context, userId));
  await auth.updateUser(userId, { disabled: true });
  await auth.revokeRefreshTokens(userId);
  await disconnectUser({ ...context, userId });
  return { closedReportCount: await closeReportsAgainstUser(context, userId) };
}
