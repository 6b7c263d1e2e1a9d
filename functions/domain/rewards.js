export const MAX_REWARDED_TASKS_PER_DAY = 50;

/** Returns the Blocks that completing `task` pays while it is unrewarded and under the cap. */
export function getRewardAmount(task) {
  return task.important ? 2 : 1;
}
