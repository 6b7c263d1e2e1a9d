import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from './theme';

/** Lays out its buttons side by side at equal widths. */
export function ButtonRow({ children }) {
  return (
    <View style={styles.row}>
      {Children.map(children, (button) => button && <View style={styles.cell}>{button}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  cell: { flex: 1 },
});
