import { StyleSheet, View } from 'react-native';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';

export function ChartCard({ title, subtitle, valueText, children }) {
  return (
    <Card style={styles.card}>
      <View accessible aria-label={`${title}: ${valueText}, ${subtitle}`} style={styles.header}>
        <View style={styles.titles}>
          <Text weight="bold">{title}</Text>
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        </View>
        <Text variant="heading" color="primary">
          {valueText}
        </Text>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  titles: { flex: 1 },
});
