import { FieldValue } from 'firebase-admin/firestore';

/**
 * Returns the fields that every write to a user, list, task, time session or poster must include.
 * Devices keep the copy with the higher `revision` and query for changes by `syncedAt`.
 */
export function getRevisionFields(document) {
  return { revision: document.revision + 1, syncedAt: FieldValue.serverTimestamp() };
}
