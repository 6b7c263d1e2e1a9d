import { getActiveStreak } from '@focus-buddy-do/functions/domain/streaks';
import { selectProfile, useDocumentStore } from '../stores/documentStore';
import { profileActions } from '../stores/profileActions';
import { useCalendar } from './useCalendar';

export const useProfileActions = () => profileActions;
export const useProfile = () => useDocumentStore(selectProfile);

export function useCurrentStreak() {
  return getActiveStreak(useProfile(), useCalendar().today);
}
