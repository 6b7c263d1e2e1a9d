import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { useIsHangPending } from '../../hooks/useWall';
import { FramedPoster } from './FramedPoster';

const SWING_ANGLES_DEG = [5, -3, 0];
const SWING_STEP_TIMING = { duration: 100 };

/** A poster in a slot. It swings once when the user has just hung it. */
export function HungPoster({ build, width, isDimmed }) {
  const isHangPending = useIsHangPending(build.id);
  const angleDeg = useSharedValue(0);

  useEffect(() => {
    if (!isHangPending) return;
    const steps = SWING_ANGLES_DEG.map((angle) => withTiming(angle, SWING_STEP_TIMING));
    angleDeg.set(withSequence(...steps));
  }, [angleDeg, isHangPending]);

  const swingStyle = useAnimatedStyle(() => ({ transform: [{ rotate: `${angleDeg.get()}deg` }] }));
  return (
    <Animated.View style={[styles.poster, isDimmed && styles.dimmed, swingStyle]}>
      <FramedPoster posterId={build.posterId} width={width} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  poster: { transformOrigin: 'top' },
  dimmed: { opacity: 0.3 },
});
