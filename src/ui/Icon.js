import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { ICONS } from './icons';
import { useTheme } from './theme';

/** Decorative: the control around it carries the label. `name` is a key of ICONS. */
export const Icon = memo(function Icon({ name, size = 22, color = 'text', isFilled, strokeWidth }) {
  const { colors } = useTheme();
  const LucideIcon = ICONS[name];
  return (
    <LucideIcon
      aria-hidden
      size={size}
      color={colors[color]}
      fill={isFilled ? colors[color] : 'none'}
      strokeWidth={strokeWidth}
      style={styles.icon}
    />
  );
});

const styles = StyleSheet.create({
  icon: { flexShrink: 0 },
});
