import { Text as NativeText } from 'react-native';
import { useTheme } from './theme';
import { FONT_FAMILIES, MAX_CHROME_FONT_SCALE, MAX_FONT_SCALE, TEXT_VARIANTS } from './typography';

/** `variant` is a key of TEXT_VARIANTS, `weight` of FONT_FAMILIES and `color` of the theme. */
export function Text({ variant = 'body', weight, color = 'text', align, style, ...props }) {
  const { colors } = useTheme();
  const isLarge = variant === 'title' || variant === 'heading';
  return (
    <NativeText
      maxFontSizeMultiplier={isLarge ? MAX_CHROME_FONT_SCALE : MAX_FONT_SCALE}
      {...props}
      style={[
        TEXT_VARIANTS[variant],
        { color: colors[color], textAlign: align },
        weight && { fontFamily: FONT_FAMILIES[weight] },
        style,
      ]}
    />
  );
}
