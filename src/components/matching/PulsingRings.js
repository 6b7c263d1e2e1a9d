import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { createThemedStyles, RADIUS } from '../../ui/theme';

const PULSE_TIMING = { duration: 3600, easing: Easing.linear };
const RING_PHASES = [0.2, 0.53, 0.86];
const MIN_RING_SCALE = 0.33;

function Ring({ phase, cycleProgress }) {
  const styles = useStyles();
  const pulseStyle = useAnimatedStyle(() => {
    const progress = (cycleProgress.get() + phase) % 1;
    return {
      opacity: interpolate(progress, [0, 0.8, 1], [0.22, 0.13, 0]),
      transform: [{ scale: interpolate(progress, [0, 1], [MIN_RING_SCALE, 1]) }],
    };
  });
  return <Animated.View style={[StyleSheet.absoluteFill, styles.ring, pulseStyle]} />;
}

/** Rings that expand from `children`. They are static when the system asks for reduced motion. */
export function PulsingRings({ size, children }) {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const cycleProgress = useSharedValue(0);
  useEffect(() => {
    if (!isMotionReduced) cycleProgress.set(withRepeat(withTiming(1, PULSE_TIMING), -1));
  }, [isMotionReduced, cycleProgress]);

  return (
    <View aria-hidden style={[styles.container, { width: size, height: size }]}>
      {RING_PHASES.map((phase) => (
        <Ring key={phase} phase={phase} cycleProgress={cycleProgress} />
      ))}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { alignItems: 'center', justifyContent: 'center' },
  ring: { borderRadius: RADIUS.pill, backgroundColor: colors.brand },
}));
