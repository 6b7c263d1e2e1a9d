import { AppState } from 'react-native';

export const isAppInBackground = () => AppState.currentState === 'background';

function subscribeToAppState(onChange) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** Calls `onChange` when the app enters or leaves the foreground. Returns the stop function. */
export function subscribeToAppVisibility(onChange) {
  return subscribeToAppState(() => onChange());
}

/** Calls `onResume` each time the app returns to the foreground. Returns the stop function. */
export function subscribeToResume(onResume) {
  return subscribeToAppState((state) => {
    if (state === 'active') onResume();
  });
}
