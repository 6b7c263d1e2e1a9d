import { MAX_SHARED_LIST_TASK_COUNT } from '../../domain/lists.js';

/**
 * Counts the caller's live tasks whose fields equal `filter`: the stored count, which `runQuery`
 * fetches once per filter and batch, adjusted for the batch's buffered writes.
 */
async function countLiveTasks({ db, documents, userId, storedTaskCounts }, filter, runQuery) {
  const conditions = Object.entries({ ...filter, deletedAt: null });
  const cacheKey = JSON.stringify(filter);
  if (!storedTaskCounts.has(cacheKey)) {
    let query = db.collection('tasks').where('memberIds', 'array-contains', userId);
    for (const [name, value] of conditions) query = query.where(name, '==', value);
    storedTaskCounts.set(cacheKey, (await runQuery(query.count())).data().count);
  }

  const isCounted = (task) =>
    task?.memberIds.includes(userId) && conditions.every(([name, value]) => task[name] === value);
  const entries = documents.listEntries('tasks');
  return (
    storedTaskCounts.get(cacheKey) +
    entries.filter(({ current }) => isCounted(current)).length -
    entries.filter(({ stored }) => isCounted(stored)).length
  );
}

export async function isListFull(batch, list) {
  if (!list.isShared) return false;
  const runQuery = (query) => batch.transaction.get(query);
  return (await countLiveTasks(batch, { listId: list.id }, runQuery)) >= MAX_SHARED_LIST_TASK_COUNT;
}

export async function countDueTasks(batch, dueDate) {
  // A statistic does not justify locking every due task, so it is read outside the transaction.
  const runQuery = (query) => query.get();
  let dueCount = await countLiveTasks(batch, { dueDate }, runQuery);
  // The tasks of a list that this batch deletes stay live until the transaction has committed.
  for (const { current: list } of batch.documents.listEntries('lists')) {
    if (list.deletedAt) {
      dueCount -= await countLiveTasks(batch, { dueDate, listId: list.id }, runQuery);
    }
  }
  return dueCount;
}
