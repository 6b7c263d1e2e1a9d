// `statsByDate` maps a calendar date to its dailyStats document; a date without activity has none.
import {
  addCalendarDays,
  formatCalendarDate,
  parseCalendarDate,
} from '@focus-buddy-do/functions/domain/calendarDates';
import { daysInWeek } from 'date-fns/constants';
import { secondsToMinutes } from 'date-fns/secondsToMinutes';
import { startOfWeek } from 'date-fns/startOfWeek';

export const CHART_DAY_COUNT = 30;

function listDates(firstDate, dayCount) {
  return Array.from({ length: dayCount }, (_, index) => addCalendarDays(firstDate, index));
}

function listRecentDates(today, dayCount) {
  return listDates(addCalendarDays(today, 1 - dayCount), dayCount);
}

/** Returns `statsByDate` with the counts of `doneCountsByDate`, whose dates all had a completion. */
export function mergeDoneCounts(statsByDate, doneCountsByDate = {}) {
  const mergedStats = { ...statsByDate };
  for (const [date, doneCount] of Object.entries(doneCountsByDate)) {
    mergedStats[date] = { ...statsByDate[date], doneCount, countsForStreak: true };
  }
  return mergedStats;
}

/** Returns a ratio in [0, 1]. */
export function getCompletionRate({ doneCount, dueCount, dailyGoal }) {
  return Math.min(1, doneCount / Math.max(dailyGoal, dueCount));
}

/**
 * Returns `{date, doneCount, dueCount, dailyGoal, rate}` for the last 30 dates from `joinDate` on.
 * Past dates use their stored goal and due count; `today` uses `dailyGoal` and `dueTodayCount`.
 */
export function getCompletionPoints({ statsByDate, today, joinDate, dailyGoal, dueTodayCount }) {
  const [firstDate] = [joinDate, today, ...Object.keys(statsByDate)].sort();
  return listRecentDates(today, CHART_DAY_COUNT)
    .filter((date) => date >= firstDate)
    .map((date) => {
      const stats = { doneCount: 0, dueCount: 0, dailyGoal, ...statsByDate[date] };
      if (date === today) Object.assign(stats, { dailyGoal, dueCount: dueTodayCount });
      return { ...stats, date, rate: getCompletionRate(stats) };
    });
}

export function getAverageRate(points) {
  return points.reduce((sum, { rate }) => sum + rate, 0) / points.length;
}

/** Returns `{date, countsForStreak}` for the seven dates that end with `today`. */
export function getStreakDays({ statsByDate, today }) {
  return listRecentDates(today, daysInWeek).map((date) => ({
    date,
    countsForStreak: statsByDate[date]?.countsForStreak ?? false,
  }));
}

/** Returns `{date, doneCount, focusMinutes}` for the calendar week that contains `today`. */
export function getWeekDays({ statsByDate, today, weekStartsOn }) {
  const firstDate = formatCalendarDate(startOfWeek(parseCalendarDate(today), { weekStartsOn }));
  return listDates(firstDate, daysInWeek).map((date) => ({
    date,
    doneCount: statsByDate[date]?.doneCount ?? 0,
    focusMinutes: secondsToMinutes(statsByDate[date]?.focusSec ?? 0),
  }));
}
