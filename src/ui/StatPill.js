import { View } from 'react-native';
import { formatNumber } from '../utils/formatNumbers';
import { useIsNarrowScreen } from './breakpoints';
import { Text } from './Text';
import { createThemedStyles, RADIUS, SPACING } from './theme';
import { MAX_CHROME_FONT_SCALE } from './typography';

/** A number in a header, after the icon in `children`. */
export function StatPill({ label, value, isReward, children }) {
  const styles = useStyles();
  const isNarrowScreen = useIsNarrowScreen();
  return (
    <View
      accessible
      aria-label={label}
      style={[styles.pill, isReward && styles.rewardPill, isNarrowScreen && styles.narrowPill]}
    >
      {children}
      <Text
        variant="callout"
        weight="bold"
        color={isReward ? 'rewardText' : 'text'}
        maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
      >
        {formatNumber(value)}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pill: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  narrowPill: { gap: SPACING.xs, paddingHorizontal: 9 },
  rewardPill: { borderColor: colors.rewardSoft, backgroundColor: colors.rewardSoft },
}));
