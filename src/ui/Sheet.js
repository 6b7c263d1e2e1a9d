import { useEffect } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { Text } from './Text';
import { createThemedStyles, MOTION_DURATION_MS, RADIUS, SPACING } from './theme';
import { SheetToastHost } from './ToastHost';
import { MAX_CHROME_FONT_SCALE, MAX_HEADLINE_FONT_SCALE } from './typography';
import { useBottomPadding } from './useBottomPadding';
import { useSheetPresentation } from './useSheetPresentation';

const SLIDE_TIMING = { duration: MOTION_DURATION_MS, easing: Easing.out(Easing.cubic) };
const DISMISS_DISTANCE = 80;

/**
 * A bottom sheet that is open while mounted; mount one at a time. The backdrop, a downward drag and
 * Android's back button call `onClose`, unless `confirmDismissal` returns false. With `isFullHeight`
 * `children` must do their own scrolling. `initialFocusRef` is the input to focus once the sheet has
 * opened; use it instead of `autoFocus`.
 */
export function Sheet({
  title,
  subtitle,
  isFullHeight,
  initialFocusRef,
  confirmDismissal = () => true,
  onClose,
  children,
}) {
  const styles = useStyles();
  const isPresented = useSheetPresentation(initialFocusRef);
  const windowHeight = useWindowDimensions().height;
  const minBackdropHeight = useSafeAreaInsets().top + SPACING.xxl;
  const { paddingBottom, keyboardOverlap } = useBottomPadding();
  const offsetY = useSharedValue(windowHeight);

  useEffect(() => {
    if (isPresented) offsetY.set(withTiming(0, SLIDE_TIMING));
  }, [isPresented, offsetY]);

  function dismissSheet() {
    if (!confirmDismissal()) {
      offsetY.set(withTiming(0, SLIDE_TIMING));
      return;
    }
    // A second dismissal or an unmount cancels the animation, which also runs its callback.
    offsetY.set(
      withTiming(windowHeight, SLIDE_TIMING, (isFinished) => {
        if (isFinished) scheduleOnRN(onClose);
      }),
    );
  }

  const dragGesture = Gesture.Pan()
    .onUpdate(({ translationY }) => offsetY.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      if (translationY > DISMISS_DISTANCE) scheduleOnRN(dismissSheet);
      else offsetY.set(withTiming(0, SLIDE_TIMING));
    });
  const panelStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));
  const scrimStyle = useAnimatedStyle(() => ({ opacity: 1 - offsetY.get() / windowHeight }));

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={isPresented}
      onRequestClose={dismissSheet}
    >
      {/* A modal is a separate window on Android, so it needs its own gesture root. */}
      <GestureHandlerRootView>
        <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, scrimStyle]} />
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-keyboardOverlap}
          style={styles.fill}
        >
          {/* VoiceOver taps the center of a control, so the panel must not overlap this one. */}
          <Pressable
            role="button"
            aria-label="Dismiss"
            onPress={dismissSheet}
            style={[{ height: minBackdropHeight }, !isFullHeight && styles.growingBackdrop]}
          />
          <Animated.View
            onAccessibilityEscape={dismissSheet}
            style={[styles.panel, isFullHeight && styles.fill, { paddingBottom }, panelStyle]}
          >
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false} style={styles.header}>
                <View style={styles.handle} />
                {title && (
                  <Text
                    role="heading"
                    variant="heading"
                    numberOfLines={2}
                    maxFontSizeMultiplier={MAX_HEADLINE_FONT_SCALE}
                    style={styles.title}
                  >
                    {title}
                  </Text>
                )}
                {subtitle && (
                  <Text
                    variant="callout"
                    color="textMuted"
                    maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
                  >
                    {subtitle}
                  </Text>
                )}
              </View>
            </GestureDetector>
            {isFullHeight ? (
              <View style={[styles.content, styles.fill]}>{children}</View>
            ) : (
              <ScrollView
                alwaysBounceVertical={false}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.content}
              >
                {children}
              </ScrollView>
            )}
          </Animated.View>
        </KeyboardAvoidingView>
        <SheetToastHost />
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  fill: { flex: 1 },
  scrim: { backgroundColor: colors.scrim },
  growingBackdrop: { flexGrow: 1 },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  header: { paddingTop: 10, paddingBottom: SPACING.md, paddingHorizontal: SPACING.gutter },
  handle: {
    width: 40,
    height: 5,
    alignSelf: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.tile,
  },
  title: { marginTop: SPACING.lg },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.xs },
}));
