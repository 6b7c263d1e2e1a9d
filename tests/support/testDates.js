import {
  addCalendarDays,
  formatCalendarDate,
} from '@focus-buddy-do/functions/domain/calendarDates';

export const TODAY = formatCalendarDate(new Date());
export const YESTERDAY = addCalendarDays(TODAY, -1);
export const TOMORROW = addCalendarDays(TODAY, 1);
