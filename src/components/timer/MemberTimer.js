import { View } from 'react-native';
import { createThemedStyles, RADIUS } from '../../ui/theme';
import { TIMER_STATE_LABELS } from '../../utils/timerText';
import { TimerCaption } from './TimerCaption';
import { TimerDigits } from './TimerDigits';

/** One member's half of the timer panel. `timer` is undefined while it is loading. */
export function MemberTimer({ name, timer, title, isCompact }) {
  const styles = useStyles();
  const isRunning = timer?.state === 'running';
  return (
    <View
      accessible
      role="timer"
      aria-busy={!timer}
      style={isCompact ? styles.compactColumn : styles.column}
    >
      <View style={styles.statusLine}>
        <View style={[styles.dot, styles[timer?.state]]} />
        <TimerCaption variant="caption" weight="bold">
          {name}
        </TimerCaption>
        {isCompact && isRunning ? (
          <TimerDigits timer={timer} fontSize={15} hoursFontSize={13} />
        ) : (
          <TimerCaption variant="caption" style={styles.stateLabel}>
            {TIMER_STATE_LABELS[timer?.state]}
          </TimerCaption>
        )}
      </View>
      {!isCompact && !timer && <View style={styles.skeleton} />}
      {!isCompact && timer && (
        <>
          <TimerDigits timer={timer} fontSize={34} hoursFontSize={26} allowFontScaling={false} />
          <TimerCaption color="onHero">{title}</TimerCaption>
        </>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  column: { flex: 1 },
  compactColumn: { flexGrow: 1, flexShrink: 1 },
  statusLine: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  stateLabel: { flexShrink: 0 },
  dot: { width: 8, height: 8, borderRadius: RADIUS.pill, backgroundColor: colors.borderStrong },
  running: { backgroundColor: colors.success },
  paused: { backgroundColor: colors.reward },
  skeleton: {
    width: 96,
    height: 54,
    marginTop: 9,
    borderRadius: RADIUS.checkbox,
    backgroundColor: colors.heroRaised,
  },
}));
