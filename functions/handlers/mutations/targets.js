import { deriveCopyId } from '../../domain/ids.js';
import { REJECTION_CODES } from '../../domain/mutations.js';
import { MutationRejection } from './MutationRejection.js';

// Mirrors the read conditions of firestore.rules.
const READER_ID_GETTERS = {
  users: (user) => [user.id],
  lists: (list) => list.memberIds,
  tasks: (task) => task.memberIds,
  timeSessions: (session) => [session.userId],
};

async function findReadableDocument({ documents, userId }, collection, id) {
  const document = await documents.read(collection, id);
  return document && READER_ID_GETTERS[collection](document).includes(userId)
    ? document
    : undefined;
}

/**
 * Returns the document that `id` denotes for the caller, or undefined if there is none that they
 * may read. Once a shared list has been split, that is their private copy, even after the
 * original's tombstone has expired.
 */
export async function findTarget(batch, collection, id) {
  const document = await findReadableDocument(batch, collection, id);
  const mayHaveCopy = !document || (document.deletedAt && document.memberIds.length > 1);
  if (!mayHaveCopy) return document;
  return (
    (await findReadableDocument(batch, collection, deriveCopyId(id, batch.userId))) ?? document
  );
}

/** Like findTarget, but rejects the mutation if there is no target. */
export async function readTarget(batch, collection, id) {
  const document = await findTarget(batch, collection, id);
  if (!document) throw new MutationRejection(REJECTION_CODES.notFound);
  return document;
}

/** Like readTarget, but also rejects the mutation if the target is a tombstone. */
export async function readLiveTarget(batch, collection, id) {
  const document = await readTarget(batch, collection, id);
  if (document.deletedAt) throw new MutationRejection(REJECTION_CODES.deleted);
  return document;
}

/** A create never overwrites: it is rejected if `id` denotes a tombstone or another's document. */
export async function isAlreadyCreated(batch, collection, id) {
  if (!(await batch.documents.read(collection, id))) return false;
  await readLiveTarget(batch, collection, id);
  return true;
}
