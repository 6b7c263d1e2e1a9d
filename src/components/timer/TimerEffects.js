import { useOpenSession, useTimerEffects } from '../../hooks/useTimer';
import { useRaisedToasts } from '../../ui/toastClearance';
import { TIMER_BAR_OUTER_HEIGHT } from './TimerBar';

/** Mounted once while the user is signed in. */
export function TimerEffects() {
  const session = useOpenSession();
  useTimerEffects(session);
  // A toast keeps its position across navigation, so it clears the bar on every screen.
  useRaisedToasts(session ? TIMER_BAR_OUTER_HEIGHT : 0);
  return null;
}
