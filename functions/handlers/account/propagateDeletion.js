import { FieldValue } from 'firebase-admin/firestore';
import { queryMatches } from '../matching/matchQueries.js';
import { runAllSteps } from '../support/runAllSteps.js';
import { disconnectUser } from './disconnectUser.js';

async function clearField(query, fieldPath, clearedValue) {
  const { docs } = await query.get();
  const snapshots = docs.filter((snapshot) => snapshot.get(fieldPath));
  await Promise.all(snapshots.map(({ ref }) => ref.update({ [fieldPath]: clearedValue })));
}

// Matches come first, because blockUser copies the name from a match.
async function removeProfileCopies({ db, userId }) {
  await clearField(queryMatches(db, userId), `profiles.${userId}`, FieldValue.delete());
  const blocksQuery = db.collection('blocks').where('blockedId', '==', userId);
  await clearField(blocksQuery, 'blockedDisplayName', null);
}

async function deleteAuthUser({ auth, userId }) {
  try {
    await auth.deleteUser(userId);
  } catch (error) {
    if (error.code !== 'auth/user-not-found') throw error;
  }
}

/** Runs the steps that follow setting `deletedAt` on `context.userId`. Idempotent. */
export function propagateDeletion(context) {
  return runAllSteps([
    () => disconnectUser(context),
    () => removeProfileCopies(context),
    () => deleteAuthUser(context),
  ]);
}
