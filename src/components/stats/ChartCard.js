import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../ui/breakpoints';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { MAX_HEADLINE_FONT_SCALE } from '../../ui/typography';

export function ChartCard({ title, subtitle, valueText, children }) {
  const isLargeText = useIsLargeText();
  return (
    <Card style={styles.card}>
      <View
        accessible
        aria-label={`${title}: ${valueText}, ${subtitle}`}
        style={!isLargeText && styles.header}
      >
        <View style={!isLargeText && styles.titles}>
          <Text weight="bold">{title}</Text>
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        </View>
        <Text variant="heading" color="primary" maxFontSizeMultiplier={MAX_HEADLINE_FONT_SCALE}>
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
