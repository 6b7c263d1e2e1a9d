import { useEffect, useRef } from 'react';
import { playSuccessHaptic } from '../services/haptics';
import { useDocumentStore } from '../stores/documentStore';
import { useCalendar } from './useCalendar';
import { useProfile } from './useProfile';
import { useIsLoaded } from './useSync';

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
  const isLoaded = useIsLoaded('dailyStats');
  // Null until the first download, which is not a completion.
  const previousDoneCount = useRef(null);
  useEffect(() => {
    const wasBelowGoal =
      previousDoneCount.current !== null && previousDoneCount.current < dailyGoal;
    if (wasBelowGoal && doneCount >= dailyGoal) playSuccessHaptic();
    if (isLoaded) previousDoneCount.current = doneCount;
  }, [doneCount, dailyGoal, isLoaded]);
}
