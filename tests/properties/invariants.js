// Each function takes the trace of one history and throws if its invariant does not hold.
import { deriveCopyId, deriveNextOccurrenceId } from '@focus-buddy-do/functions/domain/ids';
import { omitServerFields } from '../../functions/handlers/support/omitServerFields';
import { SYNCED_COLLECTIONS } from './simulatedDevice';
import { classifyCalls, listResults, listStates } from './traces';

const sumDeltas = (entries) => entries.reduce((sum, { delta }) => sum + delta, 0);
const indexById = (documents) => Object.fromEntries(documents.map((item) => [item.id, item]));

function assertBalanceEqualsLedger(trace) {
  for (const { users, blockLedger } of listStates(trace)) {
    for (const { id, blocksBalance } of users) {
      expect(blocksBalance).toBe(sumDeltas(blockLedger.filter(({ userId }) => userId === id)));
    }
  }
}

function assertBalanceNotNegative(trace) {
  const users = listStates(trace).flatMap((state) => state.users);
  expect(users.filter(({ blocksBalance }) => blocksBalance < 0)).toEqual([]);
}

/** A shared task and one member's private copy count as one task. */
function assertSingleReward(trace) {
  for (const { tasks, blockLedger } of listStates(trace)) {
    const idPairs = tasks.flatMap(({ id, memberIds }) =>
      memberIds.map((userId) => [id, deriveCopyId(id, userId)]),
    );
    const copyIds = new Set(idPairs.map(([, copyId]) => copyId));
    for (const taskIds of idPairs.filter(([id]) => !copyIds.has(id))) {
      const entries = blockLedger.filter(({ refId }) => taskIds.includes(refId));
      if (entries.length === 0) continue;
      const largestReward = Math.max(0, ...entries.map(({ delta }) => delta));
      expect(sumDeltas(entries)).toBeGreaterThanOrEqual(0);
      expect(sumDeltas(entries)).toBeLessThanOrEqual(Math.min(largestReward, 2));
    }
  }
}

function assertDailyCap(trace) {
  for (const { tasks } of listStates(trace)) {
    const rewardedCounts = new Map(
      trace.initialRewards.map(({ userId, date, rewardedCount }) => [userId + date, rewardedCount]),
    );
    const tasksById = indexById(tasks);
    for (const { id, memberIds, rewardedUserId, rewardDate } of tasks) {
      // A shared task's reward is counted on the earner's private copy once that exists.
      if (!memberIds.includes(rewardedUserId) || tasksById[deriveCopyId(id, rewardedUserId)]) {
        continue;
      }
      const key = rewardedUserId + rewardDate;
      rewardedCounts.set(key, (rewardedCounts.get(key) ?? 0) + 1);
    }
    expect(Math.max(...rewardedCounts.values())).toBeLessThanOrEqual(50);
  }
}

/** Returns the ids of `mutations` and of the saved edits to the tasks that they would create. */
function listIdsWithDependents(mutations, { savedEdits }) {
  const creations = mutations.filter(({ type }) => ['createTask', 'restoreTask'].includes(type));
  const creationIds = creations.map(({ id }) => id);
  const taskIds = new Set(creations.map(({ targetId }) => targetId));
  const ids = mutations.map(({ id }) => id);
  for (const { id, targetId } of savedEdits) {
    if (!creationIds.includes(id) && !taskIds.has(targetId)) continue;
    taskIds.add(targetId).add(deriveNextOccurrenceId(targetId));
    ids.push(id);
  }
  return ids;
}

/** A later rename of the same task replaces the title of a refused `edit`, which dequeues it. */
function isRenamedLater(edit, { userId, savedEdits }) {
  const taskIds = [edit.targetId, deriveCopyId(edit.targetId, userId)];
  const renames = savedEdits.filter(
    ({ type, targetId, fields }) =>
      type === 'updateTask' && taskIds.includes(targetId) && fields.title,
  );
  return renames.slice(0, -1).includes(edit);
}

/** After draining, an edit can still be queued only because it or its create is shown as refused. */
function assertNoLostEdit(trace) {
  const results = listResults(trace);
  const appliedIds = results.filter(({ status }) => status === 'applied').map(({ id }) => id);
  for (const device of trace.devices) {
    const waitingIds = listIdsWithDependents(device.refusedEdits, device);
    const accountedIds = new Set([
      ...appliedIds,
      ...device.announcedIds,
      ...waitingIds.filter((id) => device.queuedIds.includes(id)),
      ...listIdsWithDependents(device.discardedEdits, device),
    ]);
    const isLost = (edit) => !accountedIds.has(edit.id) && !isRenamedLater(edit, device);
    expect(device.savedEdits.filter(isLost)).toEqual([]);
  }
}

function assertConvergence({ devices, finalState }) {
  for (const { userId, observers } of devices) {
    const isVisible = ({ id, memberIds = [id], deletedAt }) =>
      memberIds.includes(userId) && !deletedAt;
    for (const collection of SYNCED_COLLECTIONS) {
      const expectedDocuments = finalState[collection].filter(isVisible).map(omitServerFields);
      for (const observer of observers) {
        expect(indexById(observer.listDocuments(collection))).toEqual(indexById(expectedDocuments));
      }
    }
  }
}

function assertIdempotentReplay(trace) {
  for (const { newMutations, replayedMutations, stateBefore, stateAfter } of classifyCalls(trace)) {
    const isReplay = replayedMutations.length > 0 && newMutations.length === 0;
    if (isReplay) expect(stateAfter).toEqual(stateBefore);
  }
}

function assertDeletionPersists(trace) {
  const deletedIds = new Set();
  const listAliases = (id) => [
    id,
    ...trace.finalState.users.map((user) => deriveCopyId(id, user.id)),
  ];
  for (const { newMutations, stateBefore, stateAfter } of classifyCalls(trace)) {
    const deletedTasks = stateBefore.tasks.filter(
      ({ deletedAt, splitAt }) => deletedAt && !splitAt,
    );
    deletedTasks.flatMap(({ id }) => listAliases(id)).forEach((id) => deletedIds.add(id));
    const restorations = newMutations.filter(({ type }) => type === 'restoreTask');
    const allowedIds = new Set([
      ...stateBefore.tasks.flatMap(({ id, deletedAt }) => (deletedAt ? [] : listAliases(id))),
      ...restorations.flatMap(({ targetId }) => listAliases(targetId)),
    ]);
    const hasReappeared = ({ id, deletedAt }) =>
      !deletedAt && deletedIds.has(id) && !allowedIds.has(id);
    expect(stateAfter.tasks.filter(hasReappeared)).toEqual([]);
  }
}

export const INVARIANTS = {
  'the balance equals the ledger sum': assertBalanceEqualsLedger,
  'the balance is never negative': assertBalanceNotNegative,
  "a task's net credit is at most one reward": assertSingleReward,
  'a date pays at most 50 tasks': assertDailyCap,
  'every saved edit is applied, superseded, queued or shown as refused': assertNoLostEdit,
  'each cache equals the server once the queues drain': assertConvergence,
  'a replay changes nothing': assertIdempotentReplay,
  'a deleted task stays deleted unless Undo restores it': assertDeletionPersists,
};
