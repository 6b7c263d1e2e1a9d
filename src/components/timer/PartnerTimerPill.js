import { View } from 'react-native';
import { usePartner } from '../../hooks/usePartner';
import { usePartnerTimer } from '../../hooks/usePartnerTimer';
import { Avatar } from '../../ui/Avatar';
import { createThemedStyles, RADIUS, SPACING } from '../../ui/theme';
import { TIMER_STATE_LABELS } from '../../utils/timer/timerText';
import { TimerCaption } from './TimerCaption';
import { TimerDigits } from './TimerDigits';

/** Renders nothing unless the match is active. */
export function PartnerTimerPill({ matchId }) {
  const styles = useStyles();
  const partner = usePartner(matchId);
  const timer = usePartnerTimer(matchId);
  if (!partner || !timer) return null;
  return (
    <View accessible role="timer" style={styles.pill}>
      <Avatar person={partner} size={30} />
      <View style={styles.sentence}>
        <TimerCaption color="onHero">{partner.firstName}</TimerCaption>
        <TimerCaption color="onHero" style={styles.stateLabel}>
          is {TIMER_STATE_LABELS[timer.state]}
        </TimerCaption>
      </View>
      {timer.state === 'running' && <TimerDigits timer={timer} fontSize={14} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: 7,
    paddingRight: SPACING.lg,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.heroRaised,
  },
  sentence: { flexShrink: 1, flexDirection: 'row', gap: SPACING.xs },
  stateLabel: { flexShrink: 0 },
}));
