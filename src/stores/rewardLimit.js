import { MAX_REWARDED_TASKS_PER_DAY } from '@focus-buddy-do/functions/domain/rewards';
import { showToast } from '../utils/toasts';
import { getTask } from './taskStore';

// Only the server sets `doneDate`, in the transaction that decides the reward.
function isUnrewardedCompletion({ id, document }) {
  if (!document?.doneDate || document.rewarded) return false;
  const previousTask = getTask(id);
  return previousTask?.doneBy === document.doneBy && previousTask.doneDate === null;
}

/**
 * Explains a completion that the server confirms without a reward. Call it before the task store
 * applies `changes`. The cached `rewardedCount` cannot predict this: it omits queued completions.
 */
export function announceRewardLimit(changes) {
  if (!changes.some(isUnrewardedCompletion)) return;
  showToast(`Done! Only the first ${MAX_REWARDED_TASKS_PER_DAY} tasks of a day earn Blocks.`);
}
