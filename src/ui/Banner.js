import { StyleSheet, View } from 'react-native';
import { useAlertProps } from './accessibility';
import { useIsLargeText, useIsNarrowScreen } from './breakpoints';
import { Icon } from './Icon';
import { Text } from './Text';
import { TextButton } from './TextButton';
import { RADIUS, SPACING, useTheme } from './theme';

const TONES = {
  neutral: { background: 'surfaceMuted', content: 'text' },
  info: { background: 'primarySoft', content: 'primary' },
  danger: { background: 'dangerSoft', content: 'danger' },
};

/** A status strip. `detail` follows the message in a muted color; `actions` are `{label, onPress}`. */
export function Banner({ tone = 'neutral', icon, message, detail, actions = [], style }) {
  const { colors } = useTheme();
  const alertProps = useAlertProps(message);
  const isLargeText = useIsLargeText();
  const isNarrowScreen = useIsNarrowScreen();
  const detailSeparator = isNarrowScreen || actions.length > 0 ? '\n' : ' · ';
  const { background, content } = TONES[tone];
  return (
    <View
      style={[
        styles.banner,
        isLargeText && styles.wrappingBanner,
        { backgroundColor: colors[background] },
        style,
      ]}
    >
      <Icon name={icon} size={18} color={content} />
      <Text {...alertProps} variant="caption" color="textMuted" style={styles.text}>
        <Text variant="caption" weight="semibold" color={content}>
          {message}
        </Text>
        {detail && `${detailSeparator}${detail}`}
      </Text>
      {actions.length > 0 && (
        <View style={[styles.actions, isLargeText && styles.wrappedActions]}>
          {actions.map((action) => (
            <TextButton key={action.label} color={content} {...action} />
          ))}
        </View>
      )}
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
  wrappingBanner: { flexWrap: 'wrap', rowGap: 0 },
  text: { flex: 1, paddingVertical: SPACING.md },
  actions: { flexDirection: 'row', gap: 10 },
  wrappedActions: { width: '100%', justifyContent: 'flex-end' },
});
