import { StyleSheet, View } from 'react-native';
import { useAlertProps } from './accessibility';
import { Icon } from './Icon';
import { Text } from './Text';
import { SPACING } from './theme';

/** Renders nothing without a `message`. */
export function FieldError({ message, style }) {
  const alertProps = useAlertProps(message);
  if (!message) return null;
  return (
    <View accessible {...alertProps} style={[styles.error, style]}>
      <Icon name="circleAlert" size={15} color="danger" />
      <Text variant="caption" weight="semibold" color="danger" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  error: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingVertical: SPACING.xs },
  message: { flexShrink: 1 },
});
