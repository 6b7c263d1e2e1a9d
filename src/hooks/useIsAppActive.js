import { useSyncExternalStore } from 'react';
import { isAppInBackground, subscribeToAppVisibility } from '../services/appState';

export function useIsAppActive() {
  return !useSyncExternalStore(subscribeToAppVisibility, isAppInBackground);
}
