import { formatNumber } from '../utils/formatNumbers';
import { useIsNarrowScreen } from './breakpoints';
import { HeaderPill } from './HeaderPill';
import { createThemedStyles, SPACING } from './theme';

/** A number in a header, after the icon in `children`. */
export function StatPill({ label, value, isReward, children }) {
  const styles = useStyles();
  const isNarrowScreen = useIsNarrowScreen();
  return (
    <HeaderPill
      accessible
      aria-label={label}
      text={formatNumber(value)}
      color={isReward ? 'rewardText' : 'text'}
      style={[styles.pill, isReward && styles.rewardPill, isNarrowScreen && styles.narrowPill]}
    >
      {children}
    </HeaderPill>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pill: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  narrowPill: { gap: SPACING.xs, paddingHorizontal: 9 },
  rewardPill: { borderColor: colors.rewardSoft, backgroundColor: colors.rewardSoft },
}));
