import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useDerivedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { MOTION_DURATION_MS, useTheme } from './theme';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

/** A ring for a hero surface, with `children` at its center. `progress` above 1 is a full ring. */
export function ProgressRing({ progress, size, strokeWidth, children }) {
  const { colors } = useTheme();
  const center = size / 2;
  const circle = { cx: center, cy: center, r: center - strokeWidth / 2, strokeWidth, fill: 'none' };
  const circumference = 2 * Math.PI * circle.r;
  const remainingLength = useDerivedValue(() =>
    withTiming(circumference * (1 - Math.min(progress, 1)), { duration: MOTION_DURATION_MS }),
  );
  const arcProps = useAnimatedProps(() => ({ strokeDashoffset: remainingLength.get() }));

  return (
    <View style={[styles.container, { width: size, height: size }]}>
      <View aria-hidden style={styles.ring}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors.heroRaised} />
          <AnimatedCircle
            {...circle}
            stroke={colors.reward}
            strokeOpacity={progress > 0 ? 1 : 0}
            strokeLinecap="round"
            strokeDasharray={circumference}
            animatedProps={arcProps}
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
