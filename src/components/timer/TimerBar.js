import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useOpenSession, useSessionTask } from '../../hooks/useTimer';
import { usePauseAction } from '../../hooks/useTimerControls';
import { Card } from '../../ui/Card';
import { RADIUS, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { getSessionTitle } from '../../utils/timer/timerText';
import { KeepScreenAwake } from './KeepScreenAwake';
import { TimerCaption } from './TimerCaption';
import { TimerDigits } from './TimerDigits';
import { TimerIconButton } from './TimerIconButton';

const BAR_HEIGHT = 56;
const BOTTOM_MARGIN = SPACING.sm;
export const TIMER_BAR_OUTER_HEIGHT = BAR_HEIGHT + BOTTOM_MARGIN;

function SessionBar({ session }) {
  const navigation = useNavigation();
  const title = getSessionTitle(useSessionTask(session));
  const pauseAction = usePauseAction(session);
  return (
    <Card variant="hero" isPadded={false} style={styles.bar}>
      <Touchable
        label={`Open Focus, ${title}`}
        onPress={() => navigation.navigate('Focus')}
        style={styles.summary}
      >
        <TimerDigits timer={session} fontSize={18} />
        <TimerCaption>{session.state === 'paused' ? `Paused · ${title}` : title}</TimerCaption>
      </Touchable>
      <TimerIconButton {...pauseAction} label={`${pauseAction.label} timer`} />
      <KeepScreenAwake session={session} />
    </Card>
  );
}

/** The open session above a screen's bottom bar. It is hidden while the keyboard is open. */
export function TimerBar() {
  const session = useOpenSession();
  const isKeyboardOpen = useKeyboardState((keyboard) => keyboard.isVisible);
  return session && !isKeyboardOpen ? <SessionBar session={session} /> : null;
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: 10,
    marginBottom: BOTTOM_MARGIN,
    paddingRight: 6,
    borderRadius: RADIUS.card,
  },
  summary: {
    flex: 1,
    height: BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
  },
});
