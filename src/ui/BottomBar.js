import { View } from 'react-native';
import { createThemedStyles } from './theme';
import { useBottomPadding } from './useBottomPadding';

/** The bar that holds a composer, as the last child of a Screen that is not scrollable. */
export function BottomBar({ style, ...props }) {
  const styles = useStyles();
  const { paddingBottom } = useBottomPadding();
  return <View style={[styles.bar, { paddingBottom }, style]} {...props} />;
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    paddingTop: 10,
    paddingHorizontal: 14,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
