import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { getInitials } from '../utils/names';
import { AVATAR_COLORS } from './colors';
import { Icon } from './Icon';
import { Text } from './Text';
import { useTheme } from './theme';

const [OWN_COLORS, ...PARTNER_COLORS] = AVATAR_COLORS;
const MIN_SIZE_FOR_TWO_INITIALS = 28;

function getPartnerColors(displayName) {
  const hash = Array.from(displayName).reduce((sum, letter) => sum + letter.codePointAt(0), 0);
  return PARTNER_COLORS[hash % PARTNER_COLORS.length];
}

/** Decorative. `person` is `{displayName, avatarUrl, isDeleted?}`. */
export function Avatar({ person, isOwn, size = 48, style }) {
  const { colors } = useTheme();
  const shape = { width: size, height: size, borderRadius: size / 2 };
  if (person.avatarUrl) {
    // A disk cache would keep the photo after sign-out or unmatching.
    return (
      <Image aria-hidden source={person.avatarUrl} cachePolicy="memory" style={[shape, style]} />
    );
  }

  const initials = getInitials(person.displayName, size < MIN_SIZE_FOR_TWO_INITIALS ? 1 : 2);
  const hasInitials = initials !== '' && !person.isDeleted;
  const { background, text } = isOwn ? OWN_COLORS : getPartnerColors(person.displayName);
  const backgroundColor = hasInitials ? background : colors.surfaceMuted;
  const fontSize = Math.max(10, Math.round(size * 0.35));
  return (
    <View aria-hidden style={[styles.circle, shape, { backgroundColor }, style]}>
      {hasInitials ? (
        <Text
          weight="extrabold"
          allowFontScaling={false}
          style={{ color: text, fontSize, lineHeight: fontSize * 1.3 }}
        >
          {initials}
        </Text>
      ) : (
        <Icon name="user" size={size * 0.45} color="textMuted" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center' },
});
