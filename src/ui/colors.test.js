import { AVATAR_COLORS, DARK_COLORS, LIGHT_COLORS } from './colors';

// https://www.w3.org/TR/WCAG22/#dfn-relative-luminance
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((channel) => {
    const value = parseInt(channel, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const BACKGROUNDS_BY_TEXT_COLOR = {
  text: ['background', 'surface', 'surfaceMuted', 'surfaceRaised', 'primarySoft', 'wall'],
  textMuted: ['background', 'surface', 'surfaceMuted', 'primarySoft', 'wall'],
  primary: ['background', 'surface', 'primarySoft'],
  danger: ['background', 'surface', 'dangerSoft'],
  rewardText: ['surface', 'rewardSoft'],
  onPrimary: ['primary'],
  onDanger: ['danger'],
  onReward: ['reward'],
  onHero: ['hero', 'heroRaised'],
  onHeroMuted: ['hero', 'heroRaised'],
  onInverse: ['inverse'],
  inverseAccent: ['inverse'],
};

const TEXT_PAIRS = Object.entries(BACKGROUNDS_BY_TEXT_COLOR).flatMap(([text, backgrounds]) =>
  backgrounds.map((background) => [text, background]),
);

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('%s theme', (themeName, colors) => {
  it.each(TEXT_PAIRS)('has a contrast of 4.5 for %s on %s', (text, background) => {
    expect(getContrastRatio(colors[text], colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  it('has a contrast of 3 for control outlines', () => {
    expect(getContrastRatio(colors.borderStrong, colors.surface)).toBeGreaterThanOrEqual(3);
  });
});

it.each(AVATAR_COLORS)(
  'has a contrast of 4.5 for initials on $background',
  ({ text, background }) => {
    expect(getContrastRatio(text, background)).toBeGreaterThanOrEqual(4.5);
  },
);
