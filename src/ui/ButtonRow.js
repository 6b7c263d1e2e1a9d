import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from './breakpoints';
import { SPACING } from './theme';

/** Lays out its buttons side by side at equal widths, or in a column when the text is large. */
export function ButtonRow({ children }) {
  if (useIsLargeText()) return <View style={styles.column}>{children}</View>;

  return (
    <View style={styles.row}>
      {Children.map(children, (button) => button && <View style={styles.cell}>{button}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  column: { gap: SPACING.md },
  cell: { flex: 1 },
});
