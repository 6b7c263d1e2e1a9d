import { View } from 'react-native';
import { Skeleton } from '../../ui/Skeleton';
import { createThemedStyles, RADIUS } from '../../ui/theme';
import { TIMER_STATE_LABELS } from '../../utils/timer/timerText';
import { TimerCaption } from './TimerCaption';
import { TimerDigits } from './TimerDigits';

function TimerSkeleton() {
  const styles = useStyles();
  return (
    <>
      <Skeleton width={96} height={30} radius={RADIUS.checkbox} style={styles.skeleton} />
      <Skeleton width={72} height={12} style={styles.skeleton} />
    </>
  );
}

function TimerReading({ timer, title, isCompact }) {
  if (!timer) return isCompact ? null : <TimerSkeleton />;
  if (isCompact && timer.state !== 'running') {
    return <TimerCaption color="onHero">{TIMER_STATE_LABELS[timer.state]}</TimerCaption>;
  }
  if (isCompact) return <TimerDigits timer={timer} fontSize={17} hoursFontSize={14} />;
  return (
    <>
      <TimerDigits timer={timer} fontSize={34} hoursFontSize={26} allowFontScaling={false} />
      <TimerCaption color="onHero" align="left">
        {title}
      </TimerCaption>
    </>
  );
}

/** One member's half of the timer panel. `timer` is undefined while it is loading. */
export function MemberTimer({ name, timer, title, isCompact }) {
  const styles = useStyles();
  return (
    <View
      accessible
      role="timer"
      aria-busy={!timer}
      style={[styles.column, !isCompact && styles.expandedColumn]}
    >
      <View style={styles.statusLine}>
        <View style={[styles.dot, styles[timer?.state]]} />
        <TimerCaption variant="caption" weight="bold">
          {name}
        </TimerCaption>
        {timer && !isCompact && (
          <TimerCaption variant="caption" style={styles.stateLabel}>
            {TIMER_STATE_LABELS[timer.state]}
          </TimerCaption>
        )}
      </View>
      <TimerReading timer={timer} title={title} isCompact={isCompact} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  column: { flex: 1 },
  expandedColumn: { alignSelf: 'flex-start' },
  statusLine: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  stateLabel: { flexShrink: 0 },
  dot: { width: 8, height: 8, borderRadius: RADIUS.pill, backgroundColor: colors.borderStrong },
  running: { backgroundColor: colors.success },
  paused: { backgroundColor: colors.reward },
  skeleton: { marginTop: 9, backgroundColor: colors.heroRaised },
}));
