import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING, useTheme } from './theme';
import { useBottomPadding } from './useBottomPadding';
import { useScrollOverflow } from './useScrollOverflow';

/**
 * The layout of every screen: safe areas, a fixed `header`, the content, and a `footer` of buttons
 * that stays above the keyboard. With `isScrollable` the content scrolls inside the page gutter and
 * the focused input is kept visible. Otherwise the content is full width, does its own scrolling, and
 * shrinks when the keyboard opens.
 */
export function Screen({
  header,
  footer,
  isScrollable,
  background = 'background',
  contentStyle,
  children,
}) {
  const { colors } = useTheme();
  const backgroundColor = colors[background];
  const insets = useSafeAreaInsets();
  const { paddingBottom, keyboardOverlap } = useBottomPadding();
  const [footerHeight, setFooterHeight] = useState(0);
  const { isOverflowing, scrollViewProps } = useScrollOverflow();
  const borderTopColor =
    isOverflowing && background === 'background' ? colors.border : backgroundColor;
  const safeAreaStyle = {
    paddingTop: Math.max(insets.top, SPACING.md),
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <View style={[styles.fill, safeAreaStyle, { backgroundColor }]}>
      {header}
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={footerHeight + SPACING.xl}
          keyboardShouldPersistTaps="handled"
          style={styles.fill}
          contentContainerStyle={[styles.scrollContent, !footer && { paddingBottom }, contentStyle]}
          {...(footer && scrollViewProps)}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={footerHeight - keyboardOverlap}
          style={styles.fill}
        >
          <View style={[styles.fill, contentStyle]}>{children}</View>
        </KeyboardAvoidingView>
      )}
      {footer && (
        <KeyboardStickyView
          offset={{ opened: keyboardOverlap }}
          onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          style={[styles.footer, { paddingBottom, backgroundColor, borderTopColor }]}
        >
          {footer}
        </KeyboardStickyView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrollContent: { flexGrow: 1, paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.lg },
  footer: {
    gap: SPACING.md,
    paddingTop: SPACING.md,
    paddingHorizontal: SPACING.gutter,
    borderTopWidth: 1,
  },
});
