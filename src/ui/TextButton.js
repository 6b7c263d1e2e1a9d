import { StyleSheet } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { SPACING } from './theme';
import { Touchable } from './Touchable';
import { MAX_FONT_SCALE } from './typography';

export function TextButton({
  label,
  accessibilityLabel = label,
  icon,
  color = 'primary',
  maxFontScale = MAX_FONT_SCALE,
  style,
  ...props
}) {
  return (
    <Touchable label={accessibilityLabel} style={[styles.button, style]} {...props}>
      {icon && <Icon name={icon} size={18} color={color} />}
      <Text
        variant="callout"
        weight="bold"
        color={color}
        maxFontSizeMultiplier={maxFontScale}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.xs },
  label: { flexShrink: 1 },
});
