import { useState } from 'react';
import { View } from 'react-native';
import { FieldError } from './FieldError';
import { Text } from './Text';
import { TextInput } from './TextInput';
import { createThemedStyles, RADIUS, SPACING } from './theme';

/** A framed input with its label above and its error below. */
export function TextField({ label, error, style, ...props }) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      <Text aria-hidden variant="label" color="textMuted" style={styles.label}>
        {label}
      </Text>
      <TextInput
        label={label}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, isFocused && styles.focused, error && styles.invalid, style]}
        {...props}
      />
      <FieldError message={error} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: SPACING.xs },
  label: { marginLeft: SPACING.xs, marginBottom: SPACING.xs },
  input: {
    minHeight: 54,
    paddingHorizontal: 14,
    borderRadius: RADIUS.input,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
}));
