import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useElapsedSec, useTargetFeedback } from '../../hooks/useTimer';
import { Icon } from '../../ui/Icon';
import { ProgressRing } from '../../ui/ProgressRing';
import { SPACING } from '../../ui/theme';
import { formatStopwatch } from '../../utils/formatNumbers';
import { formatDuration } from '../../utils/timer/timerText';
import { TimerCaption } from './TimerCaption';
import { TimerDigits } from './TimerDigits';

const MAX_RING_SIZE = 280;
const MAX_WINDOW_HEIGHT_FRACTION = 0.37;

function getStatusText(timer, overtimeSec) {
  if (timer.state === 'paused') return 'Paused';
  return overtimeSec > 0 ? `+${formatStopwatch(overtimeSec)} extra` : '';
}

/** Progress toward `targetSec`. The timer continues past the target, on a closed ring. */
export function FocusRing({ timer, targetSec }) {
  const size = Math.min(MAX_RING_SIZE, useWindowDimensions().height * MAX_WINDOW_HEIGHT_FRACTION);
  const elapsedSec = useElapsedSec(timer);
  const isReached = elapsedSec >= targetSec;
  const targetText = formatDuration(targetSec);
  useTargetFeedback(isReached);

  return (
    <View accessible role="timer">
      <ProgressRing progress={elapsedSec / targetSec} size={size} strokeWidth={size * 0.05}>
        <View style={styles.line}>
          <TimerCaption weight="semibold" style={styles.status}>
            {getStatusText(timer, elapsedSec - targetSec)}
          </TimerCaption>
        </View>
        <TimerDigits
          timer={timer}
          fontSize={size * 0.225}
          hoursFontSize={size * 0.17}
          allowFontScaling={false}
        />
        <View style={styles.line}>
          {isReached && <Icon name="check" size={16} color="reward" strokeWidth={3} />}
          <TimerCaption weight="semibold" color={isReached ? 'onHero' : 'onHeroMuted'}>
            {isReached ? `${targetText} reached` : `of ${targetText}`}
          </TimerCaption>
        </View>
      </ProgressRing>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    maxWidth: '76%',
    minHeight: 20,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  status: { fontVariant: ['tabular-nums'] },
});
