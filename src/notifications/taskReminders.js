import { formatCalendarDate } from '@focus-buddy-do/functions/domain/calendarDates';
import { parseISO } from 'date-fns/parseISO';
import { formatTimeOfDay } from '../utils/formatDates';
import { DEFAULT_REMINDER_TIME } from '../utils/tasks/reminderTime';
import { findPartitionIndex } from '../utils/sortedArrays';

// iOS keeps 64 scheduled notifications and discards the rest.
const MAX_REMINDER_COUNT = 60;

/** Returns YYYY-MM-DDTHH:mm, whose string order is time order. */
function getReminderDateTime({ dueDate, reminderTime }) {
  return `${dueDate}T${reminderTime ?? DEFAULT_REMINDER_TIME}`;
}

/**
 * Returns the open tasks with the MAX_REMINDER_COUNT earliest future reminders, in time order.
 * `datedTasks` is sorted by date only, so each task is inserted by its time into a bounded array.
 */
function selectEarliestTasks(datedTasks, nowMs) {
  const today = formatCalendarDate(nowMs);
  const currentDateTime = `${today}T${formatTimeOfDay(nowMs)}`;
  const firstIndex = findPartitionIndex(datedTasks, ({ dueDate }) => dueDate < today);
  const earliestTasks = [];
  for (const task of datedTasks.slice(firstIndex)) {
    const isFull = earliestTasks.length === MAX_REMINDER_COUNT;
    if (isFull && task.dueDate > earliestTasks.at(-1).dueDate) break;
    const dateTime = getReminderDateTime(task);
    if (task.done || dateTime <= currentDateTime) continue;
    const isEarlier = (other) => getReminderDateTime(other) <= dateTime;
    earliestTasks.splice(findPartitionIndex(earliestTasks, isEarlier), 0, task);
    if (isFull) earliestTasks.pop();
  }
  return earliestTasks;
}

/**
 * Returns the earliest future reminders of `datedTasks`, which is sorted by due date. Times follow
 * the device's clock, because the profile's timezone can be outdated during travel.
 */
export function createTaskReminders({ datedTasks, lists, userId, nowMs }) {
  return selectEarliestTasks(datedTasks, nowMs).map((task) => ({
    id: `task/${task.id}`,
    channelId: 'reminders',
    title: task.title,
    body: `Due today · ${lists[task.listId].name}`,
    userId,
    route: { name: 'TaskEdit', params: { taskId: task.id } },
    triggerAt: parseISO(getReminderDateTime(task)).getTime(),
  }));
}
