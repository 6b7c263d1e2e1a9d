import {
  getRewardAmount,
  MAX_REWARDED_TASKS_PER_DAY,
} from '@focus-buddy-do/functions/domain/rewards';
import { useDocumentStore } from '../stores/documentStore';
import { useCalendar } from './useCalendar';

/** Returns the Blocks that completing `task` would earn now. */
export function useExpectedReward(task) {
  const { today } = useCalendar();
  const rewardedCount = useDocumentStore((state) => state.dailyStats[today]?.rewardedCount ?? 0);
  return task.rewarded || rewardedCount >= MAX_REWARDED_TASKS_PER_DAY ? 0 : getRewardAmount(task);
}
