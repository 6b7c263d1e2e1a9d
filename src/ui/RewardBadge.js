import { View } from 'react-native';
import { formatCount } from '../utils/formatNumbers';
import { BlockIcon } from './artwork/BlockIcon';
import { Text } from './Text';
import { createThemedStyles, RADIUS, SPACING } from './theme';
import { MAX_CHROME_FONT_SCALE } from './typography';

export function RewardBadge({ amount, style }) {
  const styles = useStyles();
  return (
    <View
      accessible
      aria-label={`Plus ${formatCount(amount, 'Block')}`}
      style={[styles.badge, style]}
    >
      <BlockIcon size={14} />
      <Text variant="badge" color="rewardText" maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
        +{amount}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.rewardSoft,
  },
}));
