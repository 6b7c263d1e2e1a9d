import { getUtcOffsetMinutes, isTimezone } from '@focus-buddy-do/functions/domain/timezones';
import timezoneRecords from '@vvo/tzdb/raw-time-zones.json';
import { minutesInHour } from 'date-fns/constants';
import { normalizeSearchText } from './normalizeSearchText';

/** getTimezoneCity('America/New_York') is "New York". */
export function getTimezoneCity(timezone) {
  return timezone.split('/').pop().replaceAll('_', ' ');
}

/** Returns "GMT", "GMT+1" or "GMT−3:30", or undefined if the device does not know `timezone`. */
export function formatUtcOffset(timezone, timeMs = Date.now()) {
  if (!isTimezone(timezone)) return undefined;
  const offsetMinutes = getUtcOffsetMinutes(timeMs, timezone);
  if (offsetMinutes === 0) return 'GMT';
  const sign = offsetMinutes > 0 ? '+' : '−';
  const hours = Math.floor(Math.abs(offsetMinutes) / minutesInHour);
  const minutes = Math.abs(offsetMinutes) % minutesInHour;
  return minutes === 0 ? `GMT${sign}${hours}` : `GMT${sign}${hours}:${minutes}`;
}

function createOption(timezone, description, keywords = []) {
  const city = getTimezoneCity(timezone);
  const searchText = normalizeSearchText([timezone, city, description, ...keywords].join(' '));
  return { timezone, city, description, searchText };
}

/** Returns `{timezone, city, description, searchText}` by city, with `deviceTimezone` first. */
export function listTimezoneOptions(deviceTimezone) {
  const options = timezoneRecords
    .map(({ name, countryName, alternativeName, mainCities }) =>
      createOption(name, countryName, [alternativeName, ...mainCities]),
    )
    .concat(createOption('UTC', 'Universal time', ['GMT']))
    .sort((first, second) => (first.city < second.city ? -1 : 1));
  const isDeviceOption = ({ timezone }) => timezone === deviceTimezone;
  const deviceOption = options.find(isDeviceOption) ?? createOption(deviceTimezone);
  return [
    { ...deviceOption, description: 'From your phone' },
    ...options.filter((option) => !isDeviceOption(option)),
  ];
}

export function filterTimezoneOptions(options, query) {
  const searchText = normalizeSearchText(query.trim());
  return options.filter((option) => option.searchText.includes(searchText));
}
