import { Children } from 'react';
import { View } from 'react-native';
import { Card } from './Card';
import { createThemedStyles } from './theme';

/** A card with a divider between its rows. A virtualized list uses CardSegment instead. */
export function RowGroup({ children, style }) {
  const styles = useStyles();
  return (
    <Card isPadded={false} style={style}>
      {Children.toArray(children).map((row, index) => (
        <View key={row.key} style={index > 0 && styles.dividedRow}>
          {row}
        </View>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  dividedRow: { borderTopWidth: 1, borderTopColor: colors.border },
}));
