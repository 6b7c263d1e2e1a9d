import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribeToAppState(onChange) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

// The state can be `unknown` during launch, when the app is in the foreground.
const isAppActive = () => !['background', 'inactive'].includes(AppState.currentState);

export const useIsAppActive = () => useSyncExternalStore(subscribeToAppState, isAppActive);
