import { StyleSheet, View } from 'react-native';
import { RowGroup } from './RowGroup';
import { Skeleton } from './Skeleton';
import { RADIUS, SPACING } from './theme';

const TITLE_WIDTHS = ['60%', '45%', '70%'];

/** The loading state of a card of rows. */
export function SkeletonRows({ style }) {
  return (
    <View accessible role="progressbar" aria-label="Loading" style={style}>
      <RowGroup>
        {TITLE_WIDTHS.map((titleWidth) => (
          <View key={titleWidth} style={styles.row}>
            <Skeleton width={42} height={42} radius={RADIUS.input} />
            <View style={styles.lines}>
              <Skeleton width={titleWidth} height={14} />
              <Skeleton width="90%" height={8} />
            </View>
          </View>
        ))}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: 14 },
  lines: { flex: 1, gap: 10 },
});
