import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useAlertProps } from './accessibility';
import { useIsLargeText, useIsNarrowScreen } from './breakpoints';
import { Icon } from './Icon';
import { Text } from './Text';
import { TextButton } from './TextButton';
import { RADIUS, SPACING, useTheme } from './theme';

const ICON_SIZE = 18;

const TONES = {
  neutral: { background: 'surfaceMuted', content: 'text' },
  info: { background: 'primarySoft', content: 'primary' },
  danger: { background: 'dangerSoft', content: 'danger' },
};

/**
 * A status strip. `detail` follows the message in a muted color. `actions` are
 * `{label, onPress, isBusy?}`; progress replaces `icon` while one is busy.
 */
export function Banner({ tone = 'neutral', icon, message, detail, actions = [], style }) {
  const { colors } = useTheme();
  const alertProps = useAlertProps(message);
  const isLargeText = useIsLargeText();
  const isNarrowScreen = useIsNarrowScreen();
  const detailSeparator = isNarrowScreen || isLargeText || actions.length > 0 ? '\n' : ' · ';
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
      {actions.some(({ isBusy }) => isBusy) ? (
        <ActivityIndicator color={colors[content]} style={styles.spinner} />
      ) : (
        <Icon name={icon} size={ICON_SIZE} color={content} />
      )}
      <Text {...alertProps} variant="caption" color="textMuted" style={styles.text}>
        <Text variant="caption" weight="semibold" color={content}>
          {message}
        </Text>
        {detail && `${detailSeparator}${detail}`}
      </Text>
      {actions.length > 0 && (
        <View style={[styles.actions, isLargeText && styles.wrappedActions]}>
          {actions.map(({ isBusy, ...action }) => (
            <TextButton key={action.label} color={content} aria-busy={isBusy} {...action} />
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
  spinner: { width: ICON_SIZE },
  text: { flex: 1, paddingVertical: SPACING.md },
  actions: { flexDirection: 'row', gap: 10 },
  wrappedActions: {
    width: '100%',
    justifyContent: 'flex-end',
    gap: SPACING.xl,
    marginTop: -SPACING.sm,
    marginBottom: SPACING.sm,
  },
});
