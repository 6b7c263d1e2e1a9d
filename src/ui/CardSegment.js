import { View } from 'react-native';
import { createThemedStyles, RADIUS } from './theme';

/** One row of a card whose rows are separate items of a virtualized list. */
export function CardSegment({ isFirst, isLast, children }) {
  const styles = useStyles();
  return (
    <View style={[styles.segment, isFirst && styles.first, isLast && styles.last]}>{children}</View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  segment: {
    overflow: 'hidden',
    borderWidth: 1,
    // Adjacent segments overlap, so that their borders form one divider.
    marginBottom: -1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  first: {
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  last: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
}));
