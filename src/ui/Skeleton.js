import { useEffect } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { RADIUS, useTheme } from './theme';

const PULSE_DURATION_MS = 800;

/** A pulsing placeholder in the shape of content that is loading. */
export function Skeleton({ width, height, radius = RADIUS.card, style }) {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  const shape = { width, height, borderRadius: radius, backgroundColor: colors.border };
  return <Animated.View style={[shape, style, pulseStyle]} />;
}
