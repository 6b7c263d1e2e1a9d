import { AccessibilityInfo, View } from 'react-native';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { createThemedStyles, RADIUS, SPACING } from './theme';
import { Touchable } from './Touchable';
import { MAX_CHROME_FONT_SCALE } from './typography';

/** An integer from `min` to `max`. `onValuePress` offers a way to type it. */
export function Stepper({ label, value, min, max, onChange, onValuePress }) {
  const styles = useStyles();

  function changeValue(newValue) {
    onChange(newValue);
    AccessibilityInfo.announceForAccessibility(`${label}, ${newValue}`);
  }

  return (
    <View style={styles.stepper}>
      <View style={styles.track} />
      <IconButton
        icon="minus"
        iconSize={18}
        label={`Decrease ${label.toLowerCase()}`}
        disabled={value <= min}
        onPress={() => changeValue(value - 1)}
      />
      <Touchable label={`${label}, ${value}`} onPress={onValuePress} style={styles.value}>
        <Text weight="bold" align="center" maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
          {value}
        </Text>
      </Touchable>
      <IconButton
        icon="plus"
        iconSize={18}
        label={`Increase ${label.toLowerCase()}`}
        disabled={value >= max}
        onPress={() => changeValue(value + 1)}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  stepper: { flexDirection: 'row', marginLeft: -SPACING.xs },
  // The track is lower than the touch targets, so that it fits a row of the usual height.
  track: {
    position: 'absolute',
    top: 4,
    bottom: 4,
    left: 0,
    right: 0,
    borderRadius: RADIUS.input,
    backgroundColor: colors.surfaceMuted,
  },
  value: { justifyContent: 'center' },
}));
