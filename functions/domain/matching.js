import { millisecondsInMinute, minutesInDay, minutesInHour } from 'date-fns/constants';
import { getUtcOffsetMinutes } from './timezones.js';

export const POLL_INTERVAL_MS = 5000;
/** A queue entry that has not been polled for this long is not offered to anyone. */
export const POLL_TIMEOUT_MS = 15_000;
export const TIMEZONE_WIDENING_MS = millisecondsInMinute;
export const RESPONSE_TIMEOUT_MS = millisecondsInMinute;
export const SEARCH_TIMEOUT_MS = 2 * millisecondsInMinute;

const MAX_CLOCK_DISTANCE_MINUTES = 6 * minutesInHour;

/** The `status` values of a search state. */
export const SEARCH_STATUSES = {
  idle: 'idle',
  searching: 'searching',
  // A match awaits one or both responses.
  pending: 'pending',
  matched: 'matched',
  timedOut: 'timedOut',
  // The user did not respond within RESPONSE_TIMEOUT_MS.
  missed: 'missed',
};

export function createQueueEntry({ user, topic, enqueuedAt }) {
  return {
    id: user.id,
    userId: user.id,
    topic,
    timezone: user.timezone,
    status: SEARCH_STATUSES.searching,
    matchId: null,
    skippedUserIds: [],
    enqueuedAt,
    polledAt: enqueuedAt,
    expiresAt: enqueuedAt + SEARCH_TIMEOUT_MS,
  };
}

/** Returns the distance between two wall clocks, wrapping at 24 hours. */
function getClockDistanceMinutes(timeMs, firstTimezone, secondTimezone) {
  const offsetDifference =
    getUtcOffsetMinutes(timeMs, firstTimezone) - getUtcOffsetMinutes(timeMs, secondTimezone);
  const distance = Math.abs(offsetDifference) % minutesInDay;
  return Math.min(distance, minutesInDay - distance);
}

/** Applies the pairing rules that depend only on two searching entries with the same topic. */
export function isCandidate(entry, otherEntry, nowMs) {
  if (otherEntry.userId === entry.userId || nowMs >= otherEntry.expiresAt) return false;
  if (entry.skippedUserIds.includes(otherEntry.userId)) return false;
  if (otherEntry.skippedUserIds.includes(entry.userId)) return false;
  if (nowMs - entry.enqueuedAt >= TIMEZONE_WIDENING_MS) return true;
  const distanceMinutes = getClockDistanceMinutes(nowMs, entry.timezone, otherEntry.timezone);
  return distanceMinutes <= MAX_CLOCK_DISTANCE_MINUTES;
}

/**
 * Returns the entry that `ownEntry` would be paired with if `entries` (oldest first) had arrived
 * one at a time, each taking the oldest waiting candidate. Returns null if there is none.
 */
export function findArrivalOrderPartner(entries, ownEntry, nowMs) {
  const waitingEntries = [];
  for (const entry of entries) {
    const candidateIndex = waitingEntries.findIndex((other) => isCandidate(entry, other, nowMs));
    if (candidateIndex === -1) {
      waitingEntries.push(entry);
      continue;
    }
    const [candidate] = waitingEntries.splice(candidateIndex, 1);
    if (entry === ownEntry) return candidate;
    if (candidate === ownEntry) return entry;
  }
  return null;
}
