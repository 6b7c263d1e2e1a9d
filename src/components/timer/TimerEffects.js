import { useTimerEffects } from '../../hooks/useTimer';

/** Mounted once while the user is signed in. */
export function TimerEffects() {
  useTimerEffects();
  return null;
}
