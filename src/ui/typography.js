import { PlusJakartaSans_500Medium } from '@expo-google-fonts/plus-jakarta-sans/500Medium';
import { PlusJakartaSans_600SemiBold } from '@expo-google-fonts/plus-jakarta-sans/600SemiBold';
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold';
import { PlusJakartaSans_800ExtraBold } from '@expo-google-fonts/plus-jakarta-sans/800ExtraBold';

// Android ignores fontWeight for custom fonts, so each weight is a font family.
export const FONT_FAMILIES = {
  medium: 'PlusJakartaSans_500Medium',
  semibold: 'PlusJakartaSans_600SemiBold',
  bold: 'PlusJakartaSans_700Bold',
  extrabold: 'PlusJakartaSans_800ExtraBold',
};

export const FONT_ASSETS = {
  PlusJakartaSans_500Medium,
  PlusJakartaSans_600SemiBold,
  PlusJakartaSans_700Bold,
  PlusJakartaSans_800ExtraBold,
};

const { medium, semibold, bold, extrabold } = FONT_FAMILIES;

export const TEXT_VARIANTS = {
  title: { fontFamily: extrabold, fontSize: 30, lineHeight: 38, letterSpacing: -0.7 },
  heading: { fontFamily: extrabold, fontSize: 21, lineHeight: 28, letterSpacing: -0.3 },
  row: { fontFamily: semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: medium, fontSize: 16, lineHeight: 22 },
  callout: { fontFamily: medium, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: medium, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: bold, fontSize: 12, lineHeight: 16 },
  label: {
    fontFamily: bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.9,
    textTransform: 'uppercase',
  },
};

export const MAX_FONT_SCALE = 2;

/** For text that is already large or sits in fixed-size chrome, such as the tab bar. */
export const MAX_CHROME_FONT_SCALE = 1.3;

/** Keeps a headline larger than the body text below it. */
export const MAX_HEADLINE_FONT_SCALE = 1.7;

/** For text in a field of fixed height, or in a footer that does not scroll. */
export const MAX_BAR_FONT_SCALE = 1.5;

/** A longer title uses the `heading` variant instead of `title`. */
export const MAX_LARGE_TITLE_LENGTH = 32;
