import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from './breakpoints';
import { Icon } from './Icon';
import { Text } from './Text';
import { ROW_LAYOUT, SPACING } from './theme';
import { Touchable } from './Touchable';

/** A row of a RowGroup. With `onPress` it is a button; `trailing` replaces its chevron. */
export function Row({
  icon,
  label,
  description,
  value,
  trailing,
  isDestructive,
  onPress,
  ...props
}) {
  const chevron = onPress && <Icon name="chevronRight" size={18} color="textMuted" />;
  const trailingElement = trailing === undefined ? chevron : trailing;
  const isLargeText = useIsLargeText();
  const valueText = value && (
    <Text
      color="textMuted"
      numberOfLines={1}
      style={!isLargeText && [styles.trailingValue, trailingElement && styles.valueBeforeIcon]}
    >
      {value}
    </Text>
  );
  const content = (
    <>
      {icon && <Icon name={icon} size={20} color={isDestructive ? 'danger' : 'primary'} />}
      <View style={styles.labels}>
        <Text variant="row" color={isDestructive ? 'danger' : 'text'}>
          {label}
        </Text>
        {description && (
          <Text variant="caption" color="textMuted">
            {description}
          </Text>
        )}
        {isLargeText && valueText}
      </View>
      {!isLargeText && valueText}
      {trailingElement}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      label={value ? `${label}, ${value}` : label}
      accessibilityHint={description}
      onPress={onPress}
      style={styles.row}
      {...props}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { ...ROW_LAYOUT, minHeight: 53, paddingVertical: SPACING.xs },
  labels: { flex: 1, paddingVertical: SPACING.sm },
  trailingValue: { maxWidth: '45%' },
  valueBeforeIcon: { marginRight: -SPACING.xs },
});
