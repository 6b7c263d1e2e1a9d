import { v5 as createNameBasedUuid } from 'uuid';
import { string } from 'yup';

// Stored documents have ids derived from this namespace, so it must never change.
const ID_NAMESPACE = '5d1c6f0e-8a53-4b7e-9c41-27f3b6a9d802';

/** A client-generated or derived id. */
export const uuidSchema = string().matches(
  /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/,
  '${path} must be a lowercase UUID',
);

/** Any other document id, such as a uid. The pattern excludes path separators and reserved ids. */
export const documentIdSchema = string().matches(
  /^[A-Za-z0-9][\w-]{0,127}$/,
  '${path} must be 1 to 128 letters, digits, underscores or hyphens',
);

/** Returns the id of `userId`'s private copy of a shared list or task after unmatching. */
export function deriveCopyId(originalId, userId) {
  return createNameBasedUuid(`copy:${originalId}:${userId}`, ID_NAMESPACE);
}

/** Returns the id of the occurrence that completing the repeating task `taskId` creates. */
export function deriveNextOccurrenceId(taskId) {
  return createNameBasedUuid(`next:${taskId}`, ID_NAMESPACE);
}
