// `calendar` is the value of useCalendar(): `{today, isDayBeforeMonth, uses24HourClock}`.
import {
  getDayDifference,
  parseCalendarDate,
} from '@focus-buddy-do/functions/domain/calendarDates';
import { format } from 'date-fns/format';

const RELATIVE_DAY_NAMES = { '-1': 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** Formats `date` with `pattern`, and appends the year when it is not the current one. */
function formatWithYear(date, pattern, { today, isDayBeforeMonth }) {
  const isCurrentYear = date.slice(0, 4) === today.slice(0, 4);
  const yearPattern = isDayBeforeMonth ? ' yyyy' : ', yyyy';
  return format(parseCalendarDate(date), isCurrentYear ? pattern : pattern + yearPattern);
}

/** "15 Jan" or "Jan 15" */
export function formatShortDate(date, calendar) {
  return formatWithYear(date, calendar.isDayBeforeMonth ? 'd MMM' : 'MMM d', calendar);
}

/** "Fri 15 Jan" */
export function formatWeekdayDate(date, calendar) {
  return `${format(parseCalendarDate(date), 'EEE')} ${formatShortDate(date, calendar)}`;
}

/** "Tuesday, 12 January" */
export function formatLongDate(date, calendar) {
  const pattern = calendar.isDayBeforeMonth ? 'EEEE, d MMMM' : 'EEEE, MMMM d';
  return formatWithYear(date, pattern, calendar);
}

/** "Yesterday", "Today", "Tomorrow", a weekday within the next six days, or a short date. */
export function formatRelativeDate(date, calendar) {
  const dayOffset = getDayDifference(date, calendar.today);
  if (dayOffset in RELATIVE_DAY_NAMES) return RELATIVE_DAY_NAMES[dayOffset];
  if (dayOffset > 0 && dayOffset < 7) return format(parseCalendarDate(date), 'EEEE');
  return formatShortDate(date, calendar);
}

/** "17:30" or "5:30 PM" for a Date or epoch milliseconds, in the device's timezone. */
export function formatClockTime(time, { uses24HourClock }) {
  return format(time, uses24HourClock ? 'HH:mm' : 'h:mm a');
}

/**
 * Returns `timeOfDay` (HH:mm) on the next 1 January, a day with no clock change. Hermes applies the
 * current standard offset to every date, so on a past date the native picker can show another hour.
 */
export function parseTimeOfDay(timeOfDay) {
  return new Date(`${new Date().getFullYear() + 1}-01-01T${timeOfDay}`);
}

/** Inverse of parseTimeOfDay. */
export function formatTimeOfDay(date) {
  return format(date, 'HH:mm');
}

/** "T" for a Tuesday. */
export function formatWeekdayInitial(date) {
  return format(parseCalendarDate(date), 'EEEEE');
}
