import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { createThemedStyles, MIN_TOUCH_SIZE, RADIUS, SPACING } from './theme';
import { Touchable } from './Touchable';

/** Without `onPress` the chip is a static tag. */
export function Chip({
  label,
  accessibilityLabel = label,
  icon,
  trailingIcon,
  isSelected = false,
  onPress,
  style,
  ...props
}) {
  const styles = useStyles();
  const color = isSelected ? 'primary' : 'textMuted';
  const pill = (
    <View style={[styles.pill, isSelected && styles.selectedPill]}>
      {icon && <Icon name={icon} size={16} color={color} />}
      <Text
        variant="callout"
        weight={isSelected ? 'bold' : 'semibold'}
        color={color}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={15} color={color} />}
    </View>
  );
  if (!onPress) return <View style={[styles.target, style]}>{pill}</View>;
  return (
    <Touchable
      label={accessibilityLabel}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.target, style]}
      {...props}
    >
      {pill}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: SPACING.xs,
  },
  pill: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedPill: { borderColor: colors.brand, backgroundColor: colors.primarySoft },
  label: { flexShrink: 1 },
}));
