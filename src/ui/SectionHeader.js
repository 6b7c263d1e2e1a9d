import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { MIN_TOUCH_SIZE, SPACING } from './theme';

/** The uppercase label above a card. `action` is an optional TextButton. */
export function SectionHeader({ title, color = 'textMuted', action }) {
  return (
    <View style={styles.header}>
      <Text role="heading" variant="label" color={color} numberOfLines={2} style={styles.title}>
        {title}
      </Text>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    // Fits `action`, so that the content below does not move when one appears.
    minHeight: MIN_TOUCH_SIZE + SPACING.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingTop: SPACING.xs,
    paddingLeft: SPACING.xs,
  },
  title: { flex: 1, paddingVertical: 10 },
});
