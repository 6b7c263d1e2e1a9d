import { useWindowDimensions } from 'react-native';
import { MAX_CHROME_FONT_SCALE } from './typography';

const MIN_REGULAR_WINDOW_HEIGHT = 700;
const MIN_REGULAR_WINDOW_WIDTH = 375;

export const useIsShortScreen = () => useWindowDimensions().height < MIN_REGULAR_WINDOW_HEIGHT;

export const useIsNarrowScreen = () => useWindowDimensions().width < MIN_REGULAR_WINDOW_WIDTH;

/** Returns whether the system font is too large for text in side-by-side columns. */
export const useIsLargeText = () => useWindowDimensions().fontScale > MAX_CHROME_FONT_SCALE;
