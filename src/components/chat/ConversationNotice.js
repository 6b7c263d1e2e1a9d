import { useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { Illustration } from '../../ui/artwork/Illustration';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { MAX_HEADLINE_FONT_SCALE } from '../../ui/typography';

const MIN_HEIGHT_FOR_ILLUSTRATION = 380;

/**
 * An empty state for the message area. The timer panel and the keyboard can leave it little height,
 * so it scrolls and omits the illustration before it hides its actions (`children`).
 */
export function ConversationNotice({ illustration, title, message, children }) {
  const { fontScale } = useWindowDimensions();
  const [height, setHeight] = useState(MIN_HEIGHT_FOR_ILLUSTRATION);
  const hasIllustration = height / fontScale >= MIN_HEIGHT_FOR_ILLUSTRATION;
  return (
    <ScrollView
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      keyboardShouldPersistTaps="handled"
      style={styles.container}
      contentContainerStyle={styles.content}
    >
      {hasIllustration && <Illustration name={illustration} width={160} />}
      <Text
        role="heading"
        variant="heading"
        align="center"
        maxFontSizeMultiplier={MAX_HEADLINE_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </Text>
      <Text variant="callout" color="textMuted" align="center" style={styles.message}>
        {message}
      </Text>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.md,
  },
  title: { maxWidth: '100%' },
  message: { maxWidth: '100%', marginBottom: SPACING.xs },
});
