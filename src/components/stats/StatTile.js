import { StyleSheet, View } from 'react-native';
import { BlockIcon } from '../../ui/artwork/BlockIcon';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { MAX_HEADLINE_FONT_SCALE } from '../../ui/typography';
import { formatNumber } from '../../utils/formatNumbers';

const MIN_WIDE_VALUE = 100_000;

export function StatTile({ label, value, isBlocks }) {
  return (
    <Card
      accessible
      aria-label={`${label}: ${formatNumber(value)}`}
      isPadded={false}
      style={[
        styles.tile,
        value >= MIN_WIDE_VALUE && styles.wideTile,
        isBlocks && styles.halfWidthTile,
      ]}
    >
      <View style={styles.value}>
        {isBlocks && <BlockIcon />}
        <Text
          variant="heading"
          maxFontSizeMultiplier={MAX_HEADLINE_FONT_SCALE}
          adjustsFontSizeToFit
          numberOfLines={1}
          style={styles.number}
        >
          {formatNumber(value)}
        </Text>
      </View>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexShrink: 1, padding: SPACING.md, paddingRight: SPACING.xs },
  wideTile: { minWidth: '40%' },
  halfWidthTile: { minWidth: '48%' },
  value: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  number: { flexShrink: 1 },
});
