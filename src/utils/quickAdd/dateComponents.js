import {
  formatCalendarDate,
  parseCalendarDate,
} from '@focus-buddy-do/functions/domain/calendarDates';
import { parse } from 'chrono-node/en';

/**
 * Returns chrono-node's components if the whole of `text` is one date or time, otherwise null.
 * Both the reference and the components are wall-clock values, so no timezone is involved.
 */
export function parseDateComponents(text, referenceDate, chronoOptions) {
  const [result] = parse(text, parseCalendarDate(referenceDate), chronoOptions);
  return result?.text === text && !result.end ? result.start : null;
}

/** Returns the date of `components` as YYYY-MM-DD. */
export function getCalendarDate(components) {
  return formatCalendarDate(
    new Date(components.get('year'), components.get('month') - 1, components.get('day')),
  );
}

/** Returns the time of `components` as HH:mm. */
export function getClockTime(components) {
  return ['hour', 'minute'].map((unit) => String(components.get(unit)).padStart(2, '0')).join(':');
}
