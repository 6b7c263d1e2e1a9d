import { StyleSheet, View } from 'react-native';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { MIN_TOUCH_SIZE, SPACING } from './theme';
import { MAX_CHROME_FONT_SCALE } from './typography';

/** The top bar of a screen above the tabs. `children` are its trailing controls. */
export function ScreenHeader({
  title,
  onBack,
  backIcon = 'chevronLeft',
  backLabel = 'Back',
  color = 'text',
  children,
}) {
  return (
    <View style={styles.header}>
      <IconButton icon={backIcon} label={backLabel} color={color} onPress={() => onBack()} />
      <View style={styles.titleArea}>
        {title && (
          <Text
            role="heading"
            weight="bold"
            color={color}
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
            style={styles.title}
          >
            {title}
          </Text>
        )}
      </View>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 10,
    zIndex: 1,
  },
  titleArea: { flex: 1 },
  title: { fontSize: 17 },
  actions: {
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
});
