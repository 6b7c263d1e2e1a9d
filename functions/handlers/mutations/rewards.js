import { getRewardAmount, MAX_REWARDED_TASKS_PER_DAY } from '../../domain/rewards.js';
import { createBalanceChange } from '../support/ledger.js';
import { readDailyStats, updateDailyStats } from './dailyStats.js';

function changeBalance({ documents, nowMs }, user, { task, delta, reason }) {
  const { ledgerEntry, userFields } = createBalanceChange(user, {
    delta,
    reason,
    refId: task.id,
    refTitle: task.title,
    createdAt: nowMs,
  });
  documents.write('blockLedger', ledgerEntry);
  documents.write('users', { ...user, ...userFields });
}

/** Pays the caller for `task` if it is unrewarded and `date` is under the cap. Returns task fields. */
export async function creditReward(batch, task, date) {
  const { documents, userId } = batch;
  const user = await documents.read('users', userId);
  const { rewardedCount } = await readDailyStats(documents, user, date);
  if (task.rewarded || rewardedCount >= MAX_REWARDED_TASKS_PER_DAY) return {};

  const rewardAmount = getRewardAmount(task);
  changeBalance(batch, user, { task, delta: rewardAmount, reason: 'task_done' });
  await updateDailyStats(documents, user, date, () => ({ rewardedCount: rewardedCount + 1 }));
  return { rewarded: true, rewardedUserId: userId, rewardAmount, rewardDate: date };
}

/**
 * Takes back as much of the reward of `task` as the balance of `earner` covers. Returns task
 * fields. The task stays rewarded while a part is outstanding; otherwise spending, reopening and
 * completing again would create Blocks.
 */
export async function debitReward(batch, task, earner) {
  const debitAmount = Math.min(task.rewardAmount, earner.blocksBalance);
  if (debitAmount > 0) {
    changeBalance(batch, earner, { task, delta: -debitAmount, reason: 'task_undone' });
  }
  if (debitAmount < task.rewardAmount) return { rewardAmount: task.rewardAmount - debitAmount };

  await updateDailyStats(batch.documents, earner, task.rewardDate, ({ rewardedCount }) => ({
    rewardedCount: rewardedCount - 1,
  }));
  return { rewarded: false, rewardedUserId: null, rewardAmount: 0, rewardDate: null };
}
