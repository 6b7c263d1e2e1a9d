import { useEffect, useRef } from 'react';
import { playSuccessHaptic } from '../services/haptics';
import { useDocumentStore } from '../stores/documentStore';
import { useCalendar } from './useCalendar';
import { useProfile } from './useProfile';

/** Returns today's progress as the server has counted it. */
export function useDailyGoal() {
  const { today } = useCalendar();
  const { dailyGoal } = useProfile();
  const doneCount = useDocumentStore((state) => state.dailyStats[today]?.doneCount ?? 0);
  return { doneCount, dailyGoal };
}

/** Plays the success haptic when a completion reaches the daily goal. */
export function useDailyGoalHaptic() {
  const { doneCount, dailyGoal } = useDailyGoal();
  const previousDoneCount = useRef(doneCount);
  useEffect(() => {
    if (previousDoneCount.current < dailyGoal && doneCount >= dailyGoal) playSuccessHaptic();
    previousDoneCount.current = doneCount;
  }, [doneCount, dailyGoal]);
}
