import { AppState } from 'react-native';

export const isAppInBackground = () => AppState.currentState === 'background';

/** Calls `onChange` when the app enters or leaves the foreground. Returns the stop function. */
export function subscribeToAppVisibility(onChange) {
  const subscription = AppState.addEventListener('change', () => onChange());
  return () => subscription.remove();
}
