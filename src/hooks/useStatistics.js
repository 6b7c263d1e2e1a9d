import { getLocalDate } from '@focus-buddy-do/functions/domain/timezones';
import { useIsFocused } from '@react-navigation/native';
import { useDocumentStore } from '../stores/documentStore';
import { selectPredictedDoneCounts } from '../stores/predictedDoneCounts';
import { useTaskStore } from '../stores/taskStore';
import {
  getCompletionPoints,
  getStreakDays,
  getWeekDays,
  mergeDoneCounts,
} from '../utils/statistics';
import { useCalendar } from './useCalendar';
import { useProfile } from './useProfile';
import { useCollection } from './useSync';

function countDueTasks(tasksById, date) {
  let dueCount = 0;
  for (const task of tasksById.values()) if (task.dueDate === date) dueCount += 1;
  return dueCount;
}

export function useStatistics() {
  const { today, timezone, weekStartsOn } = useCalendar();
  const { createdAt, dailyGoal } = useProfile();
  // An edit on another screen must not re-render the charts or iterate over every task.
  const isFocused = useIsFocused();
  const predictedCounts = useDocumentStore((state) =>
    isFocused ? selectPredictedDoneCounts(state) : undefined,
  );
  const statsByDate = mergeDoneCounts(useCollection('dailyStats'), predictedCounts);
  const dueTodayCount = useTaskStore(({ tasksById }) =>
    isFocused ? countDueTasks(tasksById, today) : (statsByDate[today]?.dueCount ?? 0),
  );
  const joinDate = getLocalDate(createdAt, timezone);

  return {
    streakDays: getStreakDays({ statsByDate, today }),
    weekDays: getWeekDays({ statsByDate, today, weekStartsOn }),
    completionPoints: getCompletionPoints({
      statsByDate,
      today,
      joinDate,
      dailyGoal,
      dueTodayCount,
    }),
  };
}
