import { useState } from 'react';
import { useTaskStore } from '../stores/taskStore';
import { LAST_IMPORT_KEY, transferActions } from '../stores/transferActions';
import { useLocalValue } from './useLocalValue';

export const useTransferActions = () => transferActions;

function countUnsyncedTasks(tasksById, { taskCount, queuedAt }) {
  let unsyncedCount = 0;
  // A task has revision 0 until the server has created it.
  tasksById.forEach(({ revision, createdAt }) => {
    if (revision === 0 && createdAt <= queuedAt) unsyncedCount += 1;
  });
  // Any excess was queued before the import, and the queue is sent in order.
  return Math.min(unsyncedCount, taskCount);
}

/**
 * Returns `{listCount, taskCount, syncedCount}` of the latest import, or null if there is none or
 * it had finished before the calling component mounted.
 */
export function useImportProgress() {
  const [lastImport] = useLocalValue(LAST_IMPORT_KEY);
  const unsyncedCount = useTaskStore(({ tasksById }) =>
    lastImport ? countUnsyncedTasks(tasksById, lastImport) : 0,
  );
  const [finishedImport] = useState(unsyncedCount === 0 ? lastImport : undefined);
  if (!lastImport || lastImport.queuedAt === finishedImport?.queuedAt) return null;
  return { ...lastImport, syncedCount: lastImport.taskCount - unsyncedCount };
}
