import { addCalendarDays, getDayDifference } from '../../domain/calendarDates.js';
import { advanceStreak } from '../../domain/streaks.js';
import { getDailyStatsCollection, readDailyStats, updateDailyStats } from './dailyStats.js';

const DATES_PER_READ = 30;

function isInCurrentStreak({ currentStreak, lastStreakDate }, date) {
  const ageDays = getDayDifference(lastStreakDate, date);
  return ageDays >= 0 && ageDays < currentStreak;
}

async function isStreakDate(documents, user, date) {
  if (isInCurrentStreak(user, date)) return true;
  return (await readDailyStats(documents, user, date)).countsForStreak;
}

/** Counts the consecutive streak dates after (`direction` 1) or before (-1) `startDate`. */
async function countAdjacentDates(documents, user, startDate, direction) {
  let dateCount = 0;
  while (true) {
    const dates = Array.from({ length: DATES_PER_READ }, (_, index) =>
      addCalendarDays(startDate, direction * (dateCount + index + 1)),
    );
    await documents.preload(dates.map((date) => `${getDailyStatsCollection(user.id)}/${date}`));
    for (const date of dates) {
      if (!(await isStreakDate(documents, user, date))) return dateCount;
      dateCount += 1;
    }
  }
}

/** A completion that syncs late can join two series of dates, the current one or earlier ones. */
async function recountStreak(documents, user, date) {
  const earlierCount = await countAdjacentDates(documents, user, date, -1);
  const laterCount = await countAdjacentDates(documents, user, date, 1);
  const streak = earlierCount + 1 + laterCount;
  const isCurrent = addCalendarDays(date, laterCount) === user.lastStreakDate;
  return {
    currentStreak: isCurrent ? streak : user.currentStreak,
    bestStreak: Math.max(user.bestStreak, streak),
  };
}

/** Counts `date` for the caller's streak. */
export async function recordStreakDate({ documents, userId }, date) {
  const user = await documents.read('users', userId);
  if (user.lastStreakDate === null || date > user.lastStreakDate) {
    documents.write('users', { ...user, ...advanceStreak(user, date) });
  } else if (!(await isStreakDate(documents, user, date))) {
    documents.write('users', { ...user, ...(await recountStreak(documents, user, date)) });
  }
  await updateDailyStats(documents, user, date, () => ({ countsForStreak: true }));
}
