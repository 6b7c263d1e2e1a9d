import { TextInput as NativeTextInput, StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, useTheme } from './theme';
import { MAX_FONT_SCALE, TEXT_VARIANTS } from './typography';

/**
 * An unframed input in the app's typeface. Never pass `maxLength`: it cuts emoji, pasted text and
 * Korean composition. Limits are validated instead.
 */
export function TextInput({ label, variant = 'body', color = 'text', style, ...props }) {
  const { colors, isDark } = useTheme();
  const { fontFamily, fontSize } = TEXT_VARIANTS[variant];
  return (
    <NativeTextInput
      aria-label={label}
      placeholderTextColor={colors.textMuted}
      selectionColor={colors.brand}
      cursorColor={colors.primary}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[styles.input, { fontFamily, fontSize, color: colors[color] }, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
