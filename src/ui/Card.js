import { View } from 'react-native';
import { createThemedStyles, RADIUS, SPACING } from './theme';

/** `variant` is `surface` or `hero`. A card of rows sets `isPadded` to false. */
export function Card({ variant = 'surface', isPadded = true, style, ...props }) {
  const styles = useStyles();
  return <View style={[styles[variant], isPadded && styles.padded, style]} {...props} />;
}

const useStyles = createThemedStyles((colors) => ({
  surface: {
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: `0 2px 8px ${colors.shadow}`,
  },
  hero: { borderRadius: RADIUS.hero, backgroundColor: colors.hero },
  padded: { padding: SPACING.lg },
}));
