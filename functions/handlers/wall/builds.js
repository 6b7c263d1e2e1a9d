import { createAccessError } from '../support/errors.js';

/** Reads the build in `transaction`, refusing one that is missing or another user's. */
export async function readOwnBuild(transaction, { db, userId }, buildId) {
  const build = (await transaction.get(db.doc(`builds/${buildId}`))).data();
  if (build?.userId !== userId) throw createAccessError('buildId', buildId);
  return build;
}
