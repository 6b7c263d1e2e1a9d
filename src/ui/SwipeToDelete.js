import { useLayoutEffect, useMemo, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Icon } from './Icon';
import { Text } from './Text';
import { createThemedStyles, MOTION_DURATION_MS } from './theme';
import { Touchable } from './Touchable';
import { MAX_CHROME_FONT_SCALE } from './typography';

const ACTION_WIDTH = 88;
const FULL_SWIPE_DISTANCE = 200;
const ACTIVATION_DISTANCE = 12;

/**
 * A short swipe to the left reveals Delete; a long one deletes at once. A list recycles this
 * component for other items, so it closes whenever `itemId` changes. `onDelete(itemId)` must be stable.
 * The action fills the parent view.
 */
export function SwipeToDelete({ itemId, onDelete, style, children }) {
  const styles = useStyles();
  const offsetX = useSharedValue(0);
  const [swipedItemId, setSwipedItemId] = useState(null);
  if (swipedItemId !== null && swipedItemId !== itemId) setSwipedItemId(null);
  useLayoutEffect(() => offsetX.set(0), [itemId, offsetX]);

  const swipeGesture = useMemo(
    () =>
      Gesture.Pan()
        .withTestId(`swipe-${itemId}`)
        .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .onStart(() => scheduleOnRN(setSwipedItemId, itemId))
        .onChange(({ changeX }) => offsetX.set(Math.min(0, offsetX.get() + changeX)))
        .onEnd((event, isCompleted) => {
          const timing = { duration: MOTION_DURATION_MS };
          if (isCompleted && offsetX.get() < -FULL_SWIPE_DISTANCE) {
            scheduleOnRN(onDelete, itemId);
          } else if (offsetX.get() < -ACTION_WIDTH / 2) {
            offsetX.set(withTiming(-ACTION_WIDTH, timing));
          } else {
            offsetX.set(
              withTiming(0, timing, (isClosed) => isClosed && scheduleOnRN(setSwipedItemId, null)),
            );
          }
        }),
    [itemId, offsetX, onDelete],
  );
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offsetX.get() }] }));

  return (
    <>
      {swipedItemId !== null && (
        <View style={styles.underlay}>
          <Touchable label="Delete" onPress={() => onDelete(itemId)} style={styles.action}>
            <Icon name="trash" size={20} color="onDanger" />
            <Text variant="badge" color="onDanger" maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
              Delete
            </Text>
          </Touchable>
        </View>
      )}
      <GestureDetector gesture={swipeGesture} touchAction="pan-y">
        <Animated.View style={[styles.content, style, slideStyle]}>{children}</Animated.View>
      </GestureDetector>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  underlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'flex-end',
    backgroundColor: colors.danger,
  },
  action: { flex: 1, width: ACTION_WIDTH, alignItems: 'center', justifyContent: 'center', gap: 2 },
  content: { backgroundColor: colors.surface },
}));
