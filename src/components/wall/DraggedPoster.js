import { StyleSheet } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import { FramedPoster } from './FramedPoster';

const LIFTED_SCALE = 1.08;
const LIFTED_ANGLE_DEG = 7;

/** The copy of a poster that follows the pointer. `drag` comes from usePosterDrag. */
export function DraggedPoster({ posterId, size: { width, height }, drag }) {
  const { pointer, restPoint, liftProgress } = drag;
  const dragStyle = useAnimatedStyle(() => {
    const progress = liftProgress.get();
    const centerX = interpolate(progress, [0, 1], [restPoint.get().x, pointer.get().x]);
    const centerY = interpolate(progress, [0, 1], [restPoint.get().y, pointer.get().y]);
    return {
      transform: [
        { translateX: centerX - width / 2 },
        { translateY: centerY - height / 2 },
        { scale: interpolate(progress, [0, 1], [1, LIFTED_SCALE]) },
        { rotate: `${progress * LIFTED_ANGLE_DEG}deg` },
      ],
    };
  });
  return (
    <Animated.View style={[styles.poster, dragStyle]}>
      <FramedPoster posterId={posterId} width={width} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  poster: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
});
