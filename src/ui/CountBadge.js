import { View } from 'react-native';
import { Text } from './Text';
import { createThemedStyles, RADIUS } from './theme';
import { MAX_CHROME_FONT_SCALE } from './typography';

/** Renders nothing for a `count` of 0. */
export function CountBadge({ count, style }) {
  const styles = useStyles();
  if (count === 0) return null;
  return (
    <View style={[styles.badge, style]}>
      <Text variant="badge" color="onPrimary" maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    minWidth: 20,
    minHeight: 20,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 5,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primary,
  },
}));
