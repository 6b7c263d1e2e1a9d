import { safetyActions } from '../stores/safetyActions';
import { useCollection } from './useSync';

export const useSafetyActions = () => safetyActions;

export function useIsBlocked(userId) {
  return Object.values(useCollection('blocks')).some(({ blockedId }) => blockedId === userId);
}
