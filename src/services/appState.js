import { AppState } from 'react-native';

/** Calls `onResume` each time the app returns to the foreground. Returns the stop function. */
export function subscribeToResume(onResume) {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') onResume();
  });
  return () => subscription.remove();
}
