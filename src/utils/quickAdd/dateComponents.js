import { parseCalendarDate } from '@focus-buddy-do/functions/domain/calendarDates';
import { parse } from 'chrono-node/en';

// chrono-node dominates the time of an import, whose rows repeat the same few dates.
const MAX_CACHE_SIZE = 2000;
const componentsByKey = new Map();

/**
 * Returns chrono-node's components if the whole of `text` is one date or time, otherwise null.
 * Both the reference and the components are wall-clock values, so no timezone is involved.
 */
export function parseDateComponents(text, referenceDate, { forwardDate = false } = {}) {
  const key = `${referenceDate} ${forwardDate} ${text}`;
  if (!componentsByKey.has(key)) {
    if (componentsByKey.size >= MAX_CACHE_SIZE) componentsByKey.clear();
    const [result] = parse(text, parseCalendarDate(referenceDate), { forwardDate });
    componentsByKey.set(key, result?.text === text && !result.end ? result.start : null);
  }
  return componentsByKey.get(key);
}

function formatUnits(components, units, separator) {
  return units.map((unit) => String(components.get(unit)).padStart(2, '0')).join(separator);
}

/** Returns the date of `components` as YYYY-MM-DD. */
export function getCalendarDate(components) {
  return formatUnits(components, ['year', 'month', 'day'], '-');
}

/** Returns the time of `components` as HH:mm. */
export function getClockTime(components) {
  return formatUnits(components, ['hour', 'minute'], ':');
}
