import { StyleSheet, View } from 'react-native';
import { Illustration } from './artwork/Illustration';
import { useIsLargeText, useIsShortScreen } from './breakpoints';
import { Text } from './Text';
import { SPACING } from './theme';
import { MAX_HEADLINE_FONT_SCALE } from './typography';

/** An illustration, a headline and a sentence. `children` are its actions. */
export function EmptyState({ illustration = 'checklist', title, message, isCompact, children }) {
  const isShortScreen = useIsShortScreen();
  const isLargeText = useIsLargeText();
  const isSpaceLimited = isCompact || isShortScreen || isLargeText;
  return (
    <View style={styles.container}>
      <Illustration name={illustration} width={isSpaceLimited ? 160 : 248} />
      <Text
        role="heading"
        variant="heading"
        align="center"
        maxFontSizeMultiplier={MAX_HEADLINE_FONT_SCALE}
      >
        {title}
      </Text>
      <Text
        color="textMuted"
        align="center"
        style={[styles.message, !isLargeText && styles.narrowMessage]}
      >
        {message}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
    paddingVertical: SPACING.xl,
  },
  message: { marginBottom: SPACING.sm },
  narrowMessage: { maxWidth: 290 },
});
