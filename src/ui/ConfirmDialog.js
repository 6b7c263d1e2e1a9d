import { StyleSheet, View } from 'react-native';
import { Button } from './Button';
import { FieldError } from './FieldError';
import { IconTile } from './IconTile';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { SPACING } from './theme';

/** Asks before a destructive action. `children` appear between the message and the buttons. */
export function ConfirmDialog({
  icon = 'trash',
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isConfirmDisabled,
  isBusy,
  error,
  onConfirm,
  onCancel,
  children,
}) {
  return (
    <Sheet onClose={onCancel}>
      <IconTile icon={icon} color="danger" background="dangerSoft" />
      <View style={styles.text}>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        <Text color="textMuted">{message}</Text>
      </View>
      {children}
      <FieldError message={error} />
      <Button
        label={confirmLabel}
        variant="danger"
        isBusy={isBusy}
        disabled={isConfirmDisabled}
        onPress={onConfirm}
      />
      <Button label={cancelLabel} variant="outline" onPress={onCancel} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  text: { gap: SPACING.sm, marginBottom: SPACING.xs },
});
