import { useDeferredValue, useEffect, useMemo } from 'react';
import { useTaskStore } from '../stores/taskStore';
import { searchTasks, startSearchIndexing } from '../utils/tasks/searchTasks';

function listTasks(tasksByListId) {
  return [].concat(...Object.values(tasksByListId).flatMap(({ open, done }) => [open, done]));
}

/**
 * Returns the matching tasks as `{open, done}`. After an edit they are recomputed in a deferred
 * render, so a row must read its current task from the store.
 */
export function useTaskSearch(query) {
  const tasksByListId = useDeferredValue(useTaskStore((state) => state.tasksByListId));
  const tasks = useMemo(() => listTasks(tasksByListId), [tasksByListId]);
  useEffect(() => startSearchIndexing(tasks), [tasks]);
  return useMemo(() => searchTasks(tasks, query), [tasks, query]);
}
