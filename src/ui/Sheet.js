import { useEffect, useState } from 'react';
import {
  Modal,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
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
import { useBottomPadding } from './useBottomPadding';

const SLIDE_TIMING = { duration: MOTION_DURATION_MS, easing: Easing.out(Easing.cubic) };
const DISMISS_DISTANCE = 80;

// iOS cannot present a modal in the same frame in which the previous one is dismissed.
const IOS_PRESENTATION_DELAY_MS = 50;

function useIsPresented() {
  const [isPresented, setIsPresented] = useState(Platform.OS !== 'ios');
  useEffect(() => {
    if (isPresented) return undefined;
    const timeoutId = setTimeout(() => setIsPresented(true), IOS_PRESENTATION_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [isPresented]);
  return isPresented;
}

/**
 * A bottom sheet that is open while mounted; mount one at a time. The backdrop, a downward drag and
 * Android's back button call `onClose`. With `isFullHeight` the content brings its own list.
 */
export function Sheet({ title, subtitle, isFullHeight, onClose, children }) {
  const styles = useStyles();
  const isPresented = useIsPresented();
  const windowHeight = useWindowDimensions().height;
  const paddingTop = useSafeAreaInsets().top + SPACING.xxl;
  const { paddingBottom, keyboardOverlap } = useBottomPadding();
  const offsetY = useSharedValue(windowHeight);

  useEffect(() => {
    if (isPresented) offsetY.set(withTiming(0, SLIDE_TIMING));
  }, [isPresented, offsetY]);

  function dismissSheet() {
    offsetY.set(withTiming(windowHeight, SLIDE_TIMING, () => scheduleOnRN(onClose)));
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
          style={[styles.container, { paddingTop }]}
        >
          <Pressable
            role="button"
            aria-label="Dismiss"
            onPress={dismissSheet}
            style={StyleSheet.absoluteFill}
          />
          <Animated.View
            onAccessibilityEscape={dismissSheet}
            style={[styles.panel, isFullHeight && styles.fill, { paddingBottom }, panelStyle]}
          >
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false} style={styles.header}>
                <View style={styles.handle} />
                {title && (
                  <Text role="heading" variant="heading" numberOfLines={2} style={styles.title}>
                    {title}
                  </Text>
                )}
                {subtitle && (
                  <Text variant="callout" color="textMuted">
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
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  fill: { flex: 1 },
  scrim: { backgroundColor: colors.scrim },
  container: { flex: 1, justifyContent: 'flex-end' },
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
