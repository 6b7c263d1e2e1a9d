import { REJECTION_CODES } from '../../domain/mutations.js';
import { applyTaskChanges, createTaskDocument, MAX_STEP_COUNT } from '../../domain/tasks.js';
import { copyTask } from '../safety/splitSharedList.js';
import { resolveTaskConflicts } from './conflicts.js';
import { MutationRejection } from './MutationRejection.js';
import { isAlreadyCreated, readLiveTarget, readTarget } from './targets.js';
import { completeTask, reopenTask } from './taskCompletion.js';
import { isListFull } from './taskCounts.js';

function assertStepCount(task) {
  if (Object.keys(task.steps).length > MAX_STEP_COUNT) {
    throw new MutationRejection(REJECTION_CODES.tooManySteps);
  }
}

async function assertListCapacity(batch, list) {
  if (await isListFull(batch, list)) throw new MutationRejection(REJECTION_CODES.sharedListFull);
}

/** Returns the `listId` that `task`, now in `list`, has after a move to `requestedListId`. */
async function resolveListId(batch, task, list, requestedListId = list.id) {
  const destination = await readLiveTarget(batch, 'lists', requestedListId);
  if (destination.id === list.id) return task.listId;
  if (destination.isShared || task.memberIds.length > 1) {
    throw new MutationRejection(REJECTION_CODES.notAllowed);
  }
  return destination.id;
}

/** Of two concurrent completions the first commit counts, and the second is not an edit. */
function omitUnchangedDone(task, fields) {
  const { done, ...otherFields } = fields;
  return done === task.done ? otherFields : fields;
}

export async function createTask(batch, { targetId, fields, edit }) {
  if (await isAlreadyCreated(batch, 'tasks', targetId)) return;
  const list = await readLiveTarget(batch, 'lists', fields.listId);
  const task = createTaskDocument({
    id: targetId,
    fields: { ...fields, listId: list.id },
    createdBy: batch.userId,
    memberIds: list.memberIds,
    createdAt: edit.editedAt,
  });
  assertStepCount(task);
  await assertListCapacity(batch, list);
  batch.documents.write('tasks', task);
}

export async function updateTask(batch, { targetId, fields, edit }) {
  const task = await readLiveTarget(batch, 'tasks', targetId);
  const list = await readLiveTarget(batch, 'lists', task.listId);
  const changes = omitUnchangedDone(task, fields);
  const { winningFields, fieldEdits, isSuperseded } = resolveTaskConflicts(task, changes, edit);
  if (Object.keys(winningFields).length === 0) return { isSuperseded };

  const listId = await resolveListId(batch, task, list, winningFields.listId);
  const changedTask = applyTaskChanges(task, {
    fields: { ...winningFields, listId },
    userId: batch.userId,
    updatedAt: edit.editedAt,
  });
  assertStepCount(changedTask);

  let completionFields = {};
  if (winningFields.done === true) {
    completionFields = await completeTask(batch, changedTask, list);
  } else if (winningFields.done === false) {
    completionFields = await reopenTask(batch, task, edit.editedAt);
  }
  batch.documents.write('tasks', { ...changedTask, ...completionFields, fieldEdits });
  return { isSuperseded };
}

export async function deleteTask(batch, { targetId }) {
  const task = await readTarget(batch, 'tasks', targetId);
  // Tombstone retention counts from `deletedAt`, so it is the sync time rather than the edit time.
  if (!task.deletedAt) batch.documents.write('tasks', { ...task, deletedAt: batch.nowMs });
}

export async function restoreTask(batch, { targetId }) {
  const task = await readTarget(batch, 'tasks', targetId);
  const list = await readLiveTarget(batch, 'lists', task.listId);
  if (!task.deletedAt) return;
  await assertListCapacity(batch, list);
  // A split copies only live tasks, so a task deleted before it has no private copy yet.
  const tombstone = list.id === task.listId ? task : copyTask(task, batch.userId);
  batch.documents.write('tasks', { ...tombstone, deletedAt: null });
}
