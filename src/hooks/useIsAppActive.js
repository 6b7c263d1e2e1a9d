import { useSyncExternalStore } from 'react';
import { isAppInBackground, subscribeToAppVisibility } from '../services/appVisibility';

export function useIsAppActive() {
  return !useSyncExternalStore(subscribeToAppVisibility, isAppInBackground);
}
