import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { BlockIcon } from '../../ui/artwork/BlockIcon';
import { Text } from '../../ui/Text';
import { createThemedStyles, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { MAX_CHROME_FONT_SCALE } from '../../ui/typography';
import { formatCount } from '../../utils/formatNumbers';

export const FLIP_DURATION_MS = 300;
const SHAKE_OFFSETS = [-5, 5, -3, 0];
const SHAKE_STEP_TIMING = { duration: 60 };

/**
 * Covers one part of the poster. In the first half of a flip the gray face turns edge-on. In the
 * second, two masks retract from the center, which looks like the image turning to the front.
 * `onPlace(tileIndex)` returns false to refuse the tile, which then shakes.
 */
export function BuildTile({
  tileIndex,
  cost,
  bounds,
  isRevealed,
  isAffordable,
  isDisabled,
  onPlace,
}) {
  const styles = useStyles();
  const flipProgress = useSharedValue(isRevealed ? 1 : 0);
  const shakeOffset = useSharedValue(0);

  useEffect(() => {
    flipProgress.set(withTiming(isRevealed ? 1 : 0, { duration: FLIP_DURATION_MS }));
  }, [flipProgress, isRevealed]);

  const faceStyle = useAnimatedStyle(() => ({
    opacity: flipProgress.get() < 0.5 ? 1 : 0,
    transform: [
      { perspective: 500 },
      { translateX: shakeOffset.get() },
      { rotateY: `${flipProgress.get() * 180}deg` },
    ],
  }));
  const maskStyle = useAnimatedStyle(() => ({
    opacity: flipProgress.get() < 1 ? 1 : 0,
    transform: [{ scaleX: interpolate(flipProgress.get(), [0, 0.5, 1], [1, 1, 0]) }],
  }));

  function handlePress() {
    if (onPlace(tileIndex)) return;
    const steps = SHAKE_OFFSETS.map((offset) => withTiming(offset, SHAKE_STEP_TIMING));
    shakeOffset.set(withSequence(...steps));
  }

  return (
    <View aria-hidden={isRevealed} style={[styles.tile, bounds, isRevealed && styles.revealed]}>
      <Animated.View style={[styles.mask, styles.leftMask, maskStyle]} />
      <Animated.View style={[styles.mask, styles.rightMask, maskStyle]} />
      <Touchable
        label={`Place tile ${tileIndex + 1} for ${formatCount(cost, 'Block')}`}
        disabled={isDisabled}
        tabIndex={isRevealed ? -1 : 0}
        onPress={handlePress}
        style={styles.target}
      >
        <Animated.View style={[styles.face, faceStyle]}>
          <BlockIcon size={16} isMuted={isDisabled || !isAffordable} />
          <Text variant="callout" weight="bold" maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
            {cost}
          </Text>
        </Animated.View>
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: { position: 'absolute' },
  revealed: { pointerEvents: 'none' },
  // The masks overlap, so that no line of the image shows between them.
  mask: { position: 'absolute', width: '52%', height: '100%', backgroundColor: colors.background },
  leftMask: { left: 0, transformOrigin: 'left' },
  rightMask: { right: 0, transformOrigin: 'right' },
  target: { flex: 1, padding: 2 },
  face: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: SPACING.xs,
    paddingHorizontal: 2,
    borderRadius: 12,
    backgroundColor: colors.tile,
  },
}));
