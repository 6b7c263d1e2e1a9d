import { View } from 'react-native';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextInput } from './TextInput';
import { createThemedStyles, RADIUS, SPACING } from './theme';
import { MAX_BAR_FONT_SCALE } from './typography';

export function SearchField({ label, value, onChangeText, style, ...props }) {
  const styles = useStyles();
  return (
    <View style={[styles.field, style]}>
      <Icon name="search" size={18} color="textMuted" />
      <TextInput
        label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.input}
        {...props}
      />
      {value !== '' && (
        <IconButton
          icon="x"
          iconSize={18}
          color="textMuted"
          label="Clear search"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: 14,
    borderRadius: RADIUS.input,
    backgroundColor: colors.surfaceMuted,
  },
  input: { flex: 1 },
}));
