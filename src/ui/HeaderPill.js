import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { RADIUS, SPACING } from './theme';
import { MAX_CHROME_FONT_SCALE } from './typography';

/** `text` after the icon in `children`. `style` gives the background, and other props go to View. */
export function HeaderPill({ text, color, style, children, ...props }) {
  return (
    <View style={[styles.pill, style]} {...props}>
      {children}
      <Text
        variant="callout"
        weight="bold"
        color={color}
        maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
      >
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.pill,
  },
});
