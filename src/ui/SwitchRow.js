import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { Row } from './Row';
import { createThemedStyles, MOTION_DURATION_MS, RADIUS } from './theme';

const THUMB_TRAVEL = 20;

/** The whole row is the switch's touch target. `accessory` is shown before the switch. */
export function SwitchRow({ isOn, onChange, accessory, ...props }) {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: MOTION_DURATION_MS }) },
    ],
  }));
  const trailing = (
    <>
      {accessory}
      <View style={[styles.track, isOn && styles.activeTrack]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </>
  );
  return (
    <Row
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={trailing}
      {...props}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { width: 50, padding: 3, borderRadius: RADIUS.pill, backgroundColor: colors.borderStrong },
  activeTrack: { backgroundColor: colors.primary },
  thumb: { width: 24, height: 24, borderRadius: RADIUS.pill, backgroundColor: colors.surface },
}));
