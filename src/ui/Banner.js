import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { TextButton } from './TextButton';
import { RADIUS, SPACING, useTheme } from './theme';

const TONES = {
  neutral: { background: 'surfaceMuted', content: 'text' },
  info: { background: 'primarySoft', content: 'primary' },
  danger: { background: 'dangerSoft', content: 'danger' },
};

/** A status strip. `detail` follows the message in a quieter style; `actions` are `{label, onPress}`. */
export function Banner({ tone = 'neutral', icon, message, detail, actions = [], style }) {
  const { colors } = useTheme();
  const { background, content } = TONES[tone];
  return (
    <View style={[styles.banner, { backgroundColor: colors[background] }, style]}>
      <Icon name={icon} size={18} color={content} />
      <Text role="alert" aria-live="polite" variant="caption" color="textMuted" style={styles.text}>
        <Text variant="caption" weight="semibold" color={content}>
          {message}
        </Text>
        {detail && ` · ${detail}`}
      </Text>
      {actions.map((action) => (
        <TextButton key={action.label} color={content} {...action} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    borderRadius: RADIUS.input,
  },
  text: { flex: 1, paddingVertical: SPACING.md },
});
