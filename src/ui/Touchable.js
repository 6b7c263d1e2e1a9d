import { Pressable, StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE } from './theme';

/** The base of every control: a role, a label, the minimum touch size and a pressed state. */
export function Touchable({ label, role = 'button', disabled, style, ...props }) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      {...props}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});
