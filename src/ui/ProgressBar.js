import { View } from 'react-native';
import { clamp } from 'react-native-reanimated';
import { createThemedStyles, RADIUS } from './theme';

/** Decorative: nearby text states the values. `progress` is clamped to [0, 1]. */
export function ProgressBar({ progress, style }) {
  const styles = useStyles();
  const percentage = clamp(progress, 0, 1) * 100;
  return (
    <View style={[styles.track, style]}>
      <View style={[styles.fill, { width: `${percentage}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { height: 6, borderRadius: RADIUS.pill, backgroundColor: colors.surfaceMuted },
  fill: { height: 6, borderRadius: RADIUS.pill, backgroundColor: colors.brand },
}));
