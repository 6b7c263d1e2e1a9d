// A calendar date is a YYYY-MM-DD string. It has no timezone, and string order is date order.
import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';

export function isCalendarDate(text) {
  return /^\d{4}-\d{2}-\d{2}$/.test(text) && isValid(parseISO(text));
}

/** Returns the start of `calendarDate` in the runtime's timezone, for date-fns and pickers. */
export function parseCalendarDate(calendarDate) {
  return parseISO(calendarDate);
}

/** Inverse of parseCalendarDate: reads the Date's fields in the runtime's timezone. */
export function formatCalendarDate(date) {
  return formatISO(date, { representation: 'date' });
}

export function addCalendarDays(calendarDate, dayCount) {
  return formatCalendarDate(addDays(parseISO(calendarDate), dayCount));
}

/** Returns `laterDate` minus `earlierDate` in days. */
export function getDayDifference(laterDate, earlierDate) {
  return differenceInCalendarDays(parseISO(laterDate), parseISO(earlierDate));
}
