import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from './breakpoints';
import { SPACING } from './theme';

/** An `avatar`, the lines of text in `children`, and a `button` that moves below large text. */
export function PersonRow({ avatar, button, style, children }) {
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.container, style]}>
      <View style={styles.row}>
        {avatar}
        <View style={styles.lines}>{children}</View>
        {!isLargeText && button}
      </View>
      {isLargeText && button}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  lines: { flex: 1, gap: 2 },
});
