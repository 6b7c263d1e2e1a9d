export function formatNumber(value) {
  return value.toLocaleString('en-US');
}

/** formatCount(2, 'task') is "2 tasks". */
export function formatCount(count, singularNoun) {
  return `${formatNumber(count)} ${singularNoun}${count === 1 ? '' : 's'}`;
}

/** formatMinutes(95) is "1 h 35 min". */
export function formatMinutes(totalMinutes) {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${formatNumber(hours)} h` : `${formatNumber(hours)} h ${minutes} min`;
}

/** formatStopwatch(1122) is "18:42"; from one hour on, "1:02:05". */
export function formatStopwatch(totalSec) {
  const hours = Math.floor(totalSec / 3600);
  const minutes = String(Math.floor(totalSec / 60) % 60).padStart(2, '0');
  const seconds = String(totalSec % 60).padStart(2, '0');
  return hours > 0 ? `${hours}:${minutes}:${seconds}` : `${minutes}:${seconds}`;
}
