import { isTimezone } from '@focus-buddy-do/functions/domain/timezones';
import { getCalendars, getLocales } from 'expo-localization';

function isDayBeforeMonth(languageTag) {
  const formatter = new Intl.DateTimeFormat(languageTag, { month: 'numeric', day: 'numeric' });
  const partTypes = formatter.formatToParts(0).map(({ type }) => type);
  return partTypes.indexOf('day') < partTypes.indexOf('month');
}

/** `weekStartsOn` is 0 for Sunday, as in date-fns. */
export function readDeviceLocale() {
  const [{ languageTag }] = getLocales();
  const [{ timeZone, uses24hourClock, firstWeekday }] = getCalendars();
  return {
    // Android can report an offset such as GMT+05:30, which Intl refuses.
    timezone: isTimezone(timeZone) ? timeZone : 'UTC',
    uses24HourClock: uses24hourClock ?? true,
    weekStartsOn: (firstWeekday ?? 2) - 1,
    isDayBeforeMonth: isDayBeforeMonth(languageTag),
  };
}
