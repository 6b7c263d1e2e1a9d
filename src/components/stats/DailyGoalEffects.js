import { useDailyGoalHaptic, useDoneCountReconciliation } from '../../hooks/useDailyGoal';

export function DailyGoalEffects() {
  useDailyGoalHaptic();
  useDoneCountReconciliation();
  return null;
}
