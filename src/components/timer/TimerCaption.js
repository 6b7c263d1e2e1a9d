import { StyleSheet } from 'react-native';
import { Text } from '../../ui/Text';
import { MAX_CHROME_FONT_SCALE } from '../../ui/typography';

/** One line of text on a hero surface, which is truncated to leave room for the digits. */
export function TimerCaption(props) {
  return (
    <Text
      variant="callout"
      color="onHeroMuted"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
      style={styles.caption}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  caption: { flexShrink: 1 },
});
