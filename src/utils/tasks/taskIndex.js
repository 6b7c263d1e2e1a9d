import { updateSortedArray } from '../sortedArrays';
import { compareByDueDate, compareByPriority } from './taskOrder';

export const EMPTY_LIST_TASKS = { open: [], done: [] };

/** `datedTasks` holds the open tasks of all lists that have a due date, earliest first. */
export const EMPTY_TASK_INDEX = { tasksByListId: {}, datedTasks: [] };

// A task that was just completed stays among the open ones while `isPositionHeld` is set.
export const isListedAsDone = (task) => task.done && !task.isPositionHeld;
const isOpen = (task) => !isListedAsDone(task);
const isDated = (task) => isOpen(task) && task.dueDate !== null;

function filterChanges({ removed, added }, isIncluded) {
  return { removed: removed.filter(isIncluded), added: added.filter(isIncluded) };
}

function groupChangesByList({ removed, added }) {
  const changesByListId = {};
  const getListChanges = ({ listId }) => (changesByListId[listId] ??= { removed: [], added: [] });
  removed.forEach((task) => getListChanges(task).removed.push(task));
  added.forEach((task) => getListChanges(task).added.push(task));
  return changesByListId;
}

/**
 * Returns `index` after `changes` (`{removed, added}`; an edited task is in both). An edit needs no
 * sort and no pass over the other tasks, and untouched arrays keep their identity.
 */
export function updateTaskIndex(index, changes) {
  const tasksByListId = { ...index.tasksByListId };
  for (const [listId, listChanges] of Object.entries(groupChangesByList(changes))) {
    const { open, done } = tasksByListId[listId] ?? EMPTY_LIST_TASKS;
    tasksByListId[listId] = {
      open: updateSortedArray(open, filterChanges(listChanges, isOpen), compareByPriority),
      done: updateSortedArray(done, filterChanges(listChanges, isListedAsDone), compareByPriority),
    };
  }
  const datedChanges = filterChanges(changes, isDated);
  return {
    tasksByListId,
    datedTasks: updateSortedArray(index.datedTasks, datedChanges, compareByDueDate),
  };
}
