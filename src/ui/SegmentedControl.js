import { View } from 'react-native';
import { TAB_LIST_PROPS } from './accessibility';
import { Text } from './Text';
import { createThemedStyles, RADIUS } from './theme';
import { Touchable } from './Touchable';
import { MAX_CHROME_FONT_SCALE } from './typography';

const SEGMENT_INSET = 4;

/** Switches between the sections of a screen. `options` are `{value, label}`. */
export function SegmentedControl({ options, selectedValue, onSelect, style }) {
  const styles = useStyles();
  return (
    <View {...TAB_LIST_PROPS} style={[styles.track, style]}>
      {options.map(({ value, label }) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            role="tab"
            label={label}
            aria-selected={isSelected}
            onPress={() => onSelect(value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <Text
                variant="callout"
                weight={isSelected ? 'bold' : 'semibold'}
                color={isSelected ? 'text' : 'textMuted'}
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
              >
                {label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { flexDirection: 'row', borderRadius: RADIUS.input, backgroundColor: colors.surfaceMuted },
  target: { flex: 1, padding: SEGMENT_INSET },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.input - SEGMENT_INSET,
    backgroundColor: colors.surfaceMuted,
  },
  selectedSegment: {
    backgroundColor: colors.surfaceRaised,
    boxShadow: `0 1px 4px ${colors.shadow}`,
  },
}));
