import { create } from 'zustand';
import { EMPTY_TASK_INDEX, updateTaskIndex } from '../utils/tasks/taskIndex';

const POSITION_HOLD_MS = 700;

const createEmptyState = () => ({ ...EMPTY_TASK_INDEX, tasksById: new Map() });
const releaseTimeoutsByTaskId = new Map();
const releaseListeners = new Set();

/**
 * `tasksById` is mutated in place, because copying it would make an edit O(n). Select single
 * tasks from it; select `tasksByListId` to react to any change.
 */
export const useTaskStore = create(createEmptyState);

export function getTask(taskId) {
  return useTaskStore.getState().tasksById.get(taskId);
}

export function applyTaskDocumentChanges(changes) {
  const state = useTaskStore.getState();
  const { tasksById } = state;
  const removed = [];
  const added = [];
  for (const { id, document } of changes) {
    const previousTask = tasksById.get(id);
    if (document === previousTask) continue;
    if (previousTask) removed.push(previousTask);
    if (document) {
      const task = releaseTimeoutsByTaskId.has(id)
        ? { ...document, isPositionHeld: true }
        : document;
      added.push(task);
      tasksById.set(id, task);
    } else {
      tasksById.delete(id);
    }
  }
  if (removed.length + added.length === 0) return;
  useTaskStore.setState(updateTaskIndex(state, { removed, added }));
}

function releaseTaskPosition(taskId) {
  releaseTimeoutsByTaskId.delete(taskId);
  const task = getTask(taskId);
  if (!task) return;
  releaseListeners.forEach((listener) => listener());
  applyTaskDocumentChanges([{ id: taskId, document: { ...task, isPositionHeld: false } }]);
}

/** Keeps a task that is about to be completed in its row for a moment. */
export function holdTaskPosition(taskId) {
  clearTimeout(releaseTimeoutsByTaskId.get(taskId));
  releaseTimeoutsByTaskId.set(
    taskId,
    setTimeout(() => releaseTaskPosition(taskId), POSITION_HOLD_MS),
  );
}

/** Calls `listener` just before a held task moves. Returns the stop function. */
export function subscribeToPositionRelease(listener) {
  releaseListeners.add(listener);
  return () => releaseListeners.delete(listener);
}

export function resetTaskStore() {
  releaseTimeoutsByTaskId.forEach((timeoutId) => clearTimeout(timeoutId));
  releaseTimeoutsByTaskId.clear();
  useTaskStore.setState(createEmptyState());
}
