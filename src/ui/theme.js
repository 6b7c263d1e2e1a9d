import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { DARK_COLORS, LIGHT_COLORS } from './colors';

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, gutter: 18 };
export const RADIUS = {
  checkbox: 9,
  input: 14,
  button: 16,
  card: 20,
  hero: 24,
  sheet: 28,
  pill: 999,
};
/** The horizontal layout of a row in a card. Each row adds its own vertical padding. */
export const ROW_LAYOUT = {
  flexDirection: 'row',
  alignItems: 'center',
  gap: SPACING.md,
  paddingHorizontal: SPACING.lg,
};

export const MIN_TOUCH_SIZE = 44;
export const MOTION_DURATION_MS = 220;

export const LIGHT_THEME = { isDark: false, colors: LIGHT_COLORS };
export const DARK_THEME = { isDark: true, colors: DARK_COLORS };

export const ThemeContext = createContext(LIGHT_THEME);

export function useTheme() {
  return use(ThemeContext);
}

/** Returns a hook that gives the style sheet `createStyles(colors)` for the current theme. */
export function createThemedStyles(createStyles) {
  const lightStyles = StyleSheet.create(createStyles(LIGHT_COLORS));
  const darkStyles = StyleSheet.create(createStyles(DARK_COLORS));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
