import { useMemo } from 'react';
import { moveTasksToToday } from '../stores/moveTasksToToday';
import { useTaskStore } from '../stores/taskStore';
import {
  countTasksDueBy,
  groupUpcomingTasks,
  selectCompletedDueTasks,
  selectDueTasks,
} from '../utils/tasks/datedTasks';
import { useCalendar } from './useCalendar';

export const useMoveTasksToToday = () => moveTasksToToday;

/** Returns the numbers of open tasks due by today and after it. */
export function useDatedTaskCounts() {
  const { today } = useCalendar();
  const dueCount = useTaskStore(({ datedTasks }) => countTasksDueBy(datedTasks, today));
  const datedCount = useTaskStore(({ datedTasks }) => datedTasks.length);
  return { dueCount, upcomingCount: datedCount - dueCount };
}

/** Returns `{overdueTasks, todayTasks, doneTasks}` across all lists. */
export function useTodayTasks() {
  const { today, timezone } = useCalendar();
  const { datedTasks, tasksByListId } = useTaskStore();
  return useMemo(
    () => ({
      ...selectDueTasks(datedTasks, today),
      doneTasks: selectCompletedDueTasks(tasksByListId, { today, timezone }),
    }),
    [datedTasks, tasksByListId, today, timezone],
  );
}

export function useUpcomingGroups() {
  const { today } = useCalendar();
  const datedTasks = useTaskStore((state) => state.datedTasks);
  return useMemo(() => groupUpcomingTasks(datedTasks, today), [datedTasks, today]);
}
