import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from './theme';

/**
 * `paddingBottom` clears the home indicator. The keyboard covers that area, so a bar above the
 * keyboard may overlap it by `keyboardOverlap`.
 */
export function useBottomPadding() {
  const paddingBottom = Math.max(useSafeAreaInsets().bottom + SPACING.xs, SPACING.md);
  return { paddingBottom, keyboardOverlap: paddingBottom - SPACING.sm };
}
