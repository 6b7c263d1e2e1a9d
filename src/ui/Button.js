import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { MIN_TOUCH_SIZE, RADIUS, SPACING, useTheme } from './theme';
import { Touchable } from './Touchable';
import { MAX_FONT_SCALE } from './typography';

const VARIANTS = {
  primary: { background: 'primary', content: 'onPrimary' },
  soft: { background: 'primarySoft', content: 'primary' },
  outline: { background: 'surface', content: 'text', border: 'border' },
  danger: { background: 'danger', content: 'onDanger' },
  heroPrimary: { background: 'onHero', content: 'hero' },
  heroSecondary: { background: 'heroRaised', content: 'onHero' },
};

/** While `isBusy`, shows progress and ignores presses. `leading` and `trailing` are elements. */
export function Button({
  label,
  accessibilityLabel = label,
  variant = 'primary',
  icon,
  isIconFilled,
  leading,
  trailing,
  isCompact,
  isBusy = false,
  maxFontScale = MAX_FONT_SCALE,
  onPress,
  style,
  ...props
}) {
  const { colors } = useTheme();
  const { background, content, border = background } = VARIANTS[variant];
  const graphic = icon ? (
    <Icon name={icon} size={isIconFilled ? 16 : 20} color={content} isFilled={isIconFilled} />
  ) : (
    leading
  );

  function handlePress() {
    if (!isBusy) onPress();
  }

  return (
    <Touchable
      label={accessibilityLabel}
      aria-busy={isBusy}
      onPress={handlePress}
      style={[
        styles.button,
        isCompact && styles.compact,
        { backgroundColor: colors[background], borderColor: colors[border] },
        style,
      ]}
      {...props}
    >
      {isBusy ? <ActivityIndicator color={colors[content]} /> : graphic}
      <Text
        variant={isCompact ? 'callout' : 'body'}
        weight="bold"
        color={content}
        align="center"
        maxFontSizeMultiplier={maxFontScale}
        style={styles.label}
      >
        {label}
      </Text>
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: 112,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.button,
    borderWidth: 1,
  },
  compact: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.input,
  },
  label: { flexShrink: 1 },
});
