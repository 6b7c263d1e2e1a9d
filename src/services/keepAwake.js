import { useKeepAwake } from 'expo-keep-awake';

/** Keeps the screen on while the calling component is mounted. */
export function useScreenWakeLock() {
  // Releasing the lock rejects on Android if the activity has already been destroyed.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
}
