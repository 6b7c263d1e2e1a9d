import { StyleSheet, View } from 'react-native';
import { Button } from './Button';
import { FieldError } from './FieldError';
import { IconTile } from './IconTile';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { SPACING } from './theme';
import { MAX_HEADLINE_FONT_SCALE } from './typography';

const DESTRUCTIVE_TILE_COLORS = { color: 'danger', background: 'dangerSoft' };

/** Asks before an action. `children` appear between the message and the buttons. */
export function ConfirmDialog({
  icon = 'trash',
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = true,
  isConfirmDisabled,
  isBusy,
  error,
  onConfirm,
  onCancel,
  children,
}) {
  return (
    <Sheet onClose={onCancel}>
      <IconTile icon={icon} {...(isDestructive && DESTRUCTIVE_TILE_COLORS)} />
      <View style={styles.text}>
        <Text role="heading" variant="heading" maxFontSizeMultiplier={MAX_HEADLINE_FONT_SCALE}>
          {title}
        </Text>
        <Text color="textMuted">{message}</Text>
      </View>
      {children}
      <FieldError message={error} />
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        isBusy={isBusy}
        disabled={isConfirmDisabled}
        onPress={onConfirm}
      />
      <Button label={cancelLabel} variant="outline" disabled={isBusy} onPress={onCancel} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  text: { gap: SPACING.sm, marginBottom: SPACING.xs },
});
