// `datedTasks` is the task index's array of open tasks with a due date, earliest first.
import { getLocalDate } from '@focus-buddy-do/functions/domain/timezones';
import { millisecondsInDay } from 'date-fns/constants';
import { findPartitionIndex } from '../sortedArrays';

/** Returns the number of tasks due on or before `date`. */
export function countTasksDueBy(datedTasks, date) {
  return findPartitionIndex(datedTasks, (task) => task.dueDate <= date);
}

export function selectDueTasks(datedTasks, today) {
  const overdueCount = findPartitionIndex(datedTasks, (task) => task.dueDate < today);
  return {
    overdueTasks: datedTasks.slice(0, overdueCount),
    todayTasks: datedTasks.slice(overdueCount, countTasksDueBy(datedTasks, today)),
  };
}

/** Returns a `{dueDate, tasks}` for each date after `today` that has tasks. */
export function groupUpcomingTasks(datedTasks, today) {
  const groups = [];
  let startIndex = countTasksDueBy(datedTasks, today);
  while (startIndex < datedTasks.length) {
    const { dueDate } = datedTasks[startIndex];
    const endIndex = countTasksDueBy(datedTasks, dueDate);
    groups.push({ dueDate, tasks: datedTasks.slice(startIndex, endIndex) });
    startIndex = endIndex;
  }
  return groups;
}

/** Returns the tasks that were due by `today` and completed on it, latest completion first. */
export function selectCompletedDueTasks(tasksByListId, { today, timezone }) {
  // `today` starts later than this in every timezone. The bound avoids an Intl call for each task.
  const earliestDoneAt = Date.parse(today) - millisecondsInDay;

  function isCompletedDueTask({ doneAt, createdAt, dueDate }) {
    if (doneAt < earliestDoneAt || dueDate === null || dueDate > today) return false;
    const wasImportedAsDone = doneAt === createdAt;
    return !wasImportedAsDone && getLocalDate(doneAt, timezone) === today;
  }

  return Object.values(tasksByListId)
    .flatMap(({ done }) => done.filter(isCompletedDueTask))
    .sort((first, second) => second.doneAt - first.doneAt);
}
