import { StyleSheet, View } from 'react-native';
import { FRAME_ASPECT_RATIO, FRAME_INSET_RATIO } from '../../utils/wall/wallGeometry';
import { useTheme } from '../theme';

// A dark frame would be invisible on the dark theme's wall.
const LIGHT_THEME_FRAME_COLOR = '#3B2F27';
const DARK_THEME_FRAME_COLOR = '#A67C52';
const BORDER_SHARE = 0.42;

/** A wooden frame and mat of the outer `width`. `children` fill its opening. */
export function PictureFrame({ width, children }) {
  const { isDark } = useTheme();
  const inset = Math.round(width * FRAME_INSET_RATIO);
  const borderWidth = Math.ceil(inset * BORDER_SHARE);
  const frameStyle = {
    width,
    height: Math.round(width / FRAME_ASPECT_RATIO),
    padding: inset - borderWidth,
    borderWidth,
    borderColor: isDark ? DARK_THEME_FRAME_COLOR : LIGHT_THEME_FRAME_COLOR,
    boxShadow: `0 ${borderWidth}px ${inset}px rgba(30, 20, 10, 0.28)`,
  };
  return <View style={[styles.frame, frameStyle]}>{children}</View>;
}

const styles = StyleSheet.create({
  frame: { borderRadius: 2, backgroundColor: '#FFFCF5', pointerEvents: 'none' },
});
