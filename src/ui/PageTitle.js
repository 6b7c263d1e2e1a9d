import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { SPACING } from './theme';
import {
  MAX_CHROME_FONT_SCALE,
  MAX_HEADLINE_FONT_SCALE,
  MAX_LARGE_TITLE_LENGTH,
} from './typography';

export function PageTitle({ title, subtitle, subtitleLeading }) {
  const isLong = title.length > MAX_LARGE_TITLE_LENGTH;
  return (
    <View style={styles.container}>
      <Text
        role="heading"
        variant={isLong ? 'heading' : 'title'}
        numberOfLines={3}
        maxFontSizeMultiplier={isLong ? MAX_HEADLINE_FONT_SCALE : MAX_CHROME_FONT_SCALE}
      >
        {title}
      </Text>
      <View style={styles.subtitleLine}>
        {subtitleLeading}
        <Text variant="callout" color="textMuted" style={styles.subtitle}>
          {subtitle}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 2, paddingTop: 2, paddingBottom: SPACING.sm },
  subtitleLine: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  subtitle: { flexShrink: 1 },
});
