import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from './breakpoints';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { SPACING } from './theme';

/** A titled paragraph beside its icon, or below it when the text is large. */
export function IconParagraph({ icon, title, text, style }) {
  const isLargeText = useIsLargeText();
  return (
    <View style={[isLargeText ? styles.column : styles.row, style]}>
      <IconTile icon={icon} />
      <View style={styles.lines}>
        <Text variant="row">{title}</Text>
        <Text variant="callout" color="textMuted">
          {text}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  column: { gap: SPACING.xs },
  lines: { flexShrink: 1 },
});
