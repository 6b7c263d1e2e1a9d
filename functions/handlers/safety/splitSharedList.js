import { deriveCopyId } from '../../domain/ids.js';
import { getRevisionFields } from '../support/revisions.js';

// A commit is limited to 10 MiB and holds two copies of each task. 500 ordinary tasks take under
// 1 MB, but 500 with every text field at its limit exceed the commit limit. Index entries count too,
// so firestore.indexes.json indexes only the task fields that a query filters on.
const MAX_TASK_BYTES_PER_COMMIT = 2_000_000;

function selectTasksForCommit(tasks) {
  let byteCount = 0;
  return tasks.filter((task) => {
    byteCount += Buffer.byteLength(JSON.stringify(task));
    return byteCount <= MAX_TASK_BYTES_PER_COMMIT;
  });
}

function createPrivateCopy(document, userId) {
  return { ...document, id: deriveCopyId(document.id, userId), memberIds: [userId] };
}

function copyList(list, userId) {
  return { ...createPrivateCopy(list, userId), ownerId: userId, isShared: false, matchId: null };
}

export function copyTask(task, userId) {
  return {
    ...createPrivateCopy(task, userId),
    listId: deriveCopyId(task.listId, userId),
    nextOccurrenceId: task.nextOccurrenceId && deriveCopyId(task.nextOccurrenceId, userId),
  };
}

/** The tombstone keeps `memberIds`, so that both members' devices receive it. */
function splitDocument(transaction, { collection, document, copyDocument, splitAt }) {
  const revisionFields = getRevisionFields(document);
  transaction.update(collection.doc(document.id), {
    deletedAt: splitAt,
    splitAt,
    ...revisionFields,
  });
  for (const userId of document.memberIds) {
    const copy = { ...copyDocument(document, userId), ...revisionFields };
    transaction.set(collection.doc(copy.id), copy);
  }
}

/**
 * Replaces a shared list and its tasks with a private copy for each member. Returns false if some
 * tasks did not fit in the commit; a call in a later transaction continues with those.
 */
export async function splitSharedList(transaction, { db, clock }, listId) {
  const lists = db.collection('lists');
  const tasks = db.collection('tasks');
  const [listSnapshot, taskSnapshots] = await Promise.all([
    transaction.get(lists.doc(listId)),
    transaction.get(tasks.where('listId', '==', listId).where('deletedAt', '==', null)),
  ]);
  const splitAt = clock.now();
  const list = listSnapshot.data();
  if (list.splitAt === null) {
    splitDocument(transaction, {
      collection: lists,
      document: list,
      copyDocument: copyList,
      splitAt,
    });
  }
  const selectedTasks = selectTasksForCommit(taskSnapshots.docs.map((snapshot) => snapshot.data()));
  for (const task of selectedTasks) {
    splitDocument(transaction, {
      collection: tasks,
      document: task,
      copyDocument: copyTask,
      splitAt,
    });
  }
  return selectedTasks.length === taskSnapshots.size;
}
