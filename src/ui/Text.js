import { Text as NativeText, StyleSheet } from 'react-native';
import { createThemedStyles } from './theme';
import { FONT_FAMILIES, MAX_CHROME_FONT_SCALE, MAX_FONT_SCALE, TEXT_VARIANTS } from './typography';

/** `variant` is a key of TEXT_VARIANTS, `weight` of FONT_FAMILIES and `color` of the theme. */
export function Text({ variant = 'body', weight, color = 'text', align, style, ...props }) {
  const colorStyles = useColorStyles();
  const isLarge = variant === 'title' || variant === 'heading';
  return (
    <NativeText
      maxFontSizeMultiplier={isLarge ? MAX_CHROME_FONT_SCALE : MAX_FONT_SCALE}
      {...props}
      style={[
        variantStyles[variant],
        colorStyles[color],
        weightStyles[weight],
        align && { textAlign: align },
        style,
      ]}
    />
  );
}

/** Returns a `{[property]: value}` style for each key of `valuesByKey`. */
function createPropertyStyles(property, valuesByKey) {
  return Object.fromEntries(
    Object.entries(valuesByKey).map(([key, value]) => [key, { [property]: value }]),
  );
}

const variantStyles = StyleSheet.create(TEXT_VARIANTS);
const weightStyles = StyleSheet.create(createPropertyStyles('fontFamily', FONT_FAMILIES));
const useColorStyles = createThemedStyles((colors) => createPropertyStyles('color', colors));
