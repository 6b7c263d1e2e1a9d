import { REJECTION_CODES } from '../../domain/mutations.js';
import { cancelSearch } from '../matching/cancelSearch.js';
import { updateProfile } from '../profile/updateProfile.js';
import { omitServerFields } from '../support/omitServerFields.js';
import { readActiveUser } from '../support/users.js';
import { startTimeSession } from '../timeSessions/startTimeSession.js';
import { updateTimeSession } from '../timeSessions/updateTimeSession.js';
import { throwBatchError } from './batchErrors.js';
import { deleteListTasks } from './deleteListTasks.js';
import { DocumentBuffer } from './DocumentBuffer.js';
import { createList, deleteList, updateList } from './listMutations.js';
import { MutationRejection } from './MutationRejection.js';
import { parseMutations } from './parseMutations.js';
import { findTarget } from './targets.js';
import { createTask, deleteTask, restoreTask, updateTask } from './taskMutations.js';

// Each takes `(batch, mutation)` and may throw MutationRejection. Updates return `{isSuperseded}`.
// `batch` is `{db, transaction, documents, userId, nowMs, storedTaskCounts}`, where `documents` is
// the DocumentBuffer through which a handler reads and writes.
const MUTATION_HANDLERS = {
  createList,
  updateList,
  deleteList,
  createTask,
  updateTask,
  deleteTask,
  restoreTask,
  updateProfile,
  startTimeSession,
  updateTimeSession,
};

function getRecordCollection(userId) {
  return `users/${userId}/mutationRecords`;
}

/** Reads the records, targets and lists of `mutations` in two requests instead of one each. */
async function preloadDocuments({ documents, userId }, mutations) {
  const paths = mutations.flatMap(({ id, collection, targetId, fields }) => [
    `${getRecordCollection(userId)}/${id}`,
    targetId && `${collection}/${targetId}`,
    fields?.listId && `lists/${fields.listId}`,
  ]);
  await documents.preload(paths.filter(Boolean));
  await documents.preload(
    documents.listEntries('tasks').map(({ current }) => `lists/${current.listId}`),
  );
}

/** Returns `{status, errorCode?}`. A rejection is not recorded, so a retry is evaluated again. */
async function applyMutation(batch, mutation) {
  const { documents, userId, nowMs } = batch;
  const { id, type, targetId, fields } = mutation;
  const record = await documents.read(getRecordCollection(userId), id);
  if (record) return { status: record.status };
  if (!targetId || !fields) return { status: 'rejected', errorCode: REJECTION_CODES.invalidFields };

  try {
    const outcome = await MUTATION_HANDLERS[type](batch, mutation);
    const status = outcome?.isSuperseded ? 'superseded' : 'applied';
    documents.write(getRecordCollection(userId), { id, status, createdAt: nowMs });
    return { status };
  } catch (error) {
    if (!(error instanceof MutationRejection)) throw error;
    return { status: 'rejected', errorCode: error.errorCode };
  }
}

async function applyBatch(batch, mutations) {
  const { documents } = batch;
  const [, user] = await Promise.all([
    preloadDocuments(batch, mutations),
    readActiveUser(batch.transaction, batch),
  ]);
  documents.register('users', user.id, user);

  const outcomes = [];
  for (const mutation of mutations) {
    const { id, collection, targetId } = mutation;
    const result = { id, ...(await applyMutation(batch, mutation)) };
    const target = targetId && (await findTarget(batch, collection, targetId));
    outcomes.push({ result, collection, target });
  }
  documents.flush();

  // Each target is read again for its state and revision at the end of the batch.
  return Promise.all(
    outcomes.map(async ({ result, collection, target }) => {
      if (!target) return result;
      return { ...result, document: omitServerFields(await documents.read(collection, target.id)) };
    }),
  );
}

/** Idempotent work outside the transaction. A replay repeats it, which completes a failed run. */
async function runFollowUp(context, { type, fields }, { status, document }) {
  if (status === 'rejected') return;
  if (type === 'deleteList' && document?.deletedAt) await deleteListTasks(context.db, document);
  if (fields?.discoverable === false && !document?.discoverable) await cancelSearch(context, {});
}

/**
 * Applies a device's queued mutations in order, in one transaction. It must lock what it only
 * reads: otherwise a task could be added to a list that is being split or deleted, and be lost.
 */
export async function applyMutations(context, payload) {
  const { db, clock, userId } = context;
  const nowMs = clock.now();
  const mutations = parseMutations(payload, { userId, nowMs });

  const results = await db
    .runTransaction(async (transaction) => {
      const documents = new DocumentBuffer(db, transaction);
      const batch = { db, transaction, documents, userId, nowMs, storedTaskCounts: new Map() };
      return applyBatch(batch, mutations);
    })
    .catch(throwBatchError);

  for (const [index, mutation] of mutations.entries()) {
    await runFollowUp(context, mutation, results[index]);
  }
  return { results };
}
