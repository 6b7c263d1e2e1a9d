import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { addWeeks } from 'date-fns/addWeeks';
import { addYears } from 'date-fns/addYears';
import { differenceInDays } from 'date-fns/differenceInDays';
import { differenceInMonths } from 'date-fns/differenceInMonths';
import { differenceInWeeks } from 'date-fns/differenceInWeeks';
import { differenceInYears } from 'date-fns/differenceInYears';
import { isWeekend } from 'date-fns/isWeekend';
import { formatCalendarDate, parseCalendarDate } from './calendarDates.js';
import { deriveNextOccurrenceId } from './ids.js';
import { createTaskDocument } from './tasks.js';

// A five-digit year is not a calendar date, and would sort before every four-digit year.
const MAX_YEAR = 9999;

const INTERVALS = {
  daily: { addIntervals: addDays, countIntervals: differenceInDays },
  weekdays: { addIntervals: addDays, countIntervals: differenceInDays, isExcluded: isWeekend },
  weekly: { addIntervals: addWeeks, countIntervals: differenceInWeeks },
  monthly: { addIntervals: addMonths, countIntervals: differenceInMonths },
  yearly: { addIntervals: addYears, countIntervals: differenceInYears },
};

/**
 * Returns the first date of the series that is later than `afterDate`. Every date is computed from
 * `anchorDate`, so a monthly series from 31 January returns to the 31st after February.
 */
export function getNextDueDate({ repeatRule, anchorDate, afterDate }) {
  const { addIntervals, countIntervals, isExcluded } = INTERVALS[repeatRule];
  const anchor = parseCalendarDate(anchorDate);
  let intervalCount = countIntervals(parseCalendarDate(afterDate), anchor);
  let candidate = addIntervals(anchor, intervalCount);
  while (formatCalendarDate(candidate) <= afterDate || isExcluded?.(candidate)) {
    if (candidate.getFullYear() > MAX_YEAR) return `${MAX_YEAR}-12-31`;
    intervalCount += 1;
    candidate = addIntervals(anchor, intervalCount);
  }
  return formatCalendarDate(candidate);
}

/** `nextOccurrenceId` stays set after a task is reopened, so each task has one successor. */
export function needsNextOccurrence(task) {
  return task.repeatRule !== null && task.nextOccurrenceId === null;
}

/** Returns the successor of `task`, due after both its due date and `completionDate`. */
export function createNextOccurrence(task, { completionDate, createdAt }) {
  const { listId, title, notes, important, estimateMin, reminderTime, repeatRule } = task;
  const scheduledDate = task.dueDate ?? completionDate;
  const anchorDate = task.repeatAnchorDate ?? scheduledDate;
  const afterDate = scheduledDate > completionDate ? scheduledDate : completionDate;
  const dueDate = getNextDueDate({ repeatRule, anchorDate, afterDate });
  const steps = Object.fromEntries(
    Object.entries(task.steps).map(([stepId, step]) => [stepId, { ...step, done: false }]),
  );
  const nextOccurrence = createTaskDocument({
    id: deriveNextOccurrenceId(task.id),
    fields: {
      listId,
      title,
      notes,
      important,
      estimateMin,
      reminderTime,
      repeatRule,
      dueDate,
      steps,
    },
    createdBy: task.createdBy,
    memberIds: task.memberIds,
    createdAt,
  });
  return { ...nextOccurrence, repeatAnchorDate: anchorDate };
}
