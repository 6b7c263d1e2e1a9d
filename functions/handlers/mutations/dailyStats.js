import { millisecondsInDay } from 'date-fns/constants';
import { getLocalDate } from '../../domain/timezones.js';

const MAX_BACKDATING_MS = 30 * millisecondsInDay;

export function getDailyStatsCollection(userId) {
  return `users/${userId}/dailyStats`;
}

/**
 * Returns the date on which an edit counts for `user`: the sync date if it is over 30 days old or
 * older than the account, which could otherwise claim the daily cap of 30 earlier dates.
 */
export function getEffectiveDate(user, editedAt, nowMs) {
  const minEditedAt = Math.max(nowMs - MAX_BACKDATING_MS, user.createdAt);
  return getLocalDate(editedAt < minEditedAt ? nowMs : editedAt, user.timezone);
}

/** Returns the statistics of `user` on `date`, with zero counts if none are stored. */
export async function readDailyStats(documents, user, date) {
  return {
    id: date,
    date,
    doneCount: 0,
    rewardedCount: 0,
    focusSec: 0,
    dueCount: 0,
    dailyGoal: user.dailyGoal,
    countsForStreak: false,
    ...(await documents.read(getDailyStatsCollection(user.id), date)),
  };
}

/** Merges `getChanges(stats)` into the statistics of `user` on `date`. */
export async function updateDailyStats(documents, user, date, getChanges) {
  const stats = await readDailyStats(documents, user, date);
  documents.write(getDailyStatsCollection(user.id), { ...stats, ...getChanges(stats) });
}
