import { advanceStreak, getActiveStreak } from '@focus-buddy-do/functions/domain/streaks';
import { useShallow } from 'zustand/shallow';
import { useDocumentStore } from '../stores/documentStore';
import { selectPredictedDoneCounts } from '../stores/predictedDoneCounts';
import { useCalendar } from './useCalendar';
import { useProfile } from './useProfile';

const selectPredictedDates = (state) => Object.keys(selectPredictedDoneCounts(state) ?? {}).sort();

/** Returns `{currentStreak, bestStreak, lastStreakDate}`, including unsynced completions. */
export function useStreak() {
  const { today } = useCalendar();
  const profile = useProfile();
  const streak = useDocumentStore(useShallow(selectPredictedDates)).reduce(advanceStreak, profile);
  return { ...streak, currentStreak: getActiveStreak(streak, today) };
}
