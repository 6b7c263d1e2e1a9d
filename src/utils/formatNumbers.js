import { minutesInHour, secondsInHour, secondsInMinute } from 'date-fns/constants';

// Hermes constructs a new formatter for every toLocaleString call.
const numberFormatter = new Intl.NumberFormat('en-US');

export function formatNumber(value) {
  return numberFormatter.format(value);
}

/** formatCount(2, 'task') is "2 tasks". */
export function formatCount(count, singularNoun) {
  return `${formatNumber(count)} ${singularNoun}${count === 1 ? '' : 's'}`;
}

/** formatMinutes(95) is "1 h 35 min". */
export function formatMinutes(totalMinutes) {
  const hours = Math.floor(totalMinutes / minutesInHour);
  const minutes = totalMinutes % minutesInHour;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${formatNumber(hours)} h` : `${formatNumber(hours)} h ${minutes} min`;
}

/** formatStopwatch(1122) is "18:42"; from one hour on, "1:02:05". */
export function formatStopwatch(totalSec) {
  const hours = Math.floor(totalSec / secondsInHour);
  const minutes = String(Math.floor(totalSec / secondsInMinute) % minutesInHour).padStart(2, '0');
  const seconds = String(totalSec % secondsInMinute).padStart(2, '0');
  return hours > 0 ? `${hours}:${minutes}:${seconds}` : `${minutes}:${seconds}`;
}
