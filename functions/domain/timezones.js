import { millisecondsInMinute } from 'date-fns/constants';

// Constructing a formatter costs far more than using one.
const formattersByTimezone = new Map();

// Hermes supports numeric en-US parts on both platforms, but not `timeZoneName: 'longOffset'`.
function getFormatter(timezone) {
  // Names are case-insensitive, so one key per spelling would let requests grow the cache unbounded.
  const cacheKey = timezone.toLowerCase();
  if (!formattersByTimezone.has(cacheKey)) {
    const formatter = new Intl.DateTimeFormat('en-US', {
      timeZone: timezone,
      hourCycle: 'h23',
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
    });
    formattersByTimezone.set(cacheKey, formatter);
  }
  return formattersByTimezone.get(cacheKey);
}

function getClockParts(timeMs, timezone) {
  const parts = getFormatter(timezone).formatToParts(timeMs);
  return Object.fromEntries(parts.map(({ type, value }) => [type, value]));
}

// Intl.supportedValuesOf omits valid names such as UTC, Asia/Kolkata and Europe/Kyiv.
export function isTimezone(timezone) {
  try {
    getFormatter(timezone);
    return true;
  } catch {
    return false;
  }
}

/** Returns the calendar date (YYYY-MM-DD) in `timezone` at the instant `timeMs`. */
export function getLocalDate(timeMs, timezone) {
  const { year, month, day } = getClockParts(timeMs, timezone);
  return `${year}-${month}-${day}`;
}

/** Returns the offset of `timezone` from UTC at `timeMs`: 60 for Berlin in January. */
export function getUtcOffsetMinutes(timeMs, timezone) {
  const { year, month, day, hour, minute } = getClockParts(timeMs, timezone);
  const clockTimeMs = Date.UTC(year, month - 1, day, hour, minute);
  return clockTimeMs / millisecondsInMinute - Math.floor(timeMs / millisecondsInMinute);
}
