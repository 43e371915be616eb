import { MD3LightTheme } from 'react-native-paper';

import { darkTheme, lightTheme } from './paperTheme';

const TONES = ['neutral', 'success', 'warning', 'info', 'danger'];
const TEXT_AND_BACKGROUND_TOKENS = [
  ...['text', 'textSecondary', 'accent', ...TONES].flatMap((token) => [
    [token, 'surface'],
    [token, 'background'],
  ]),
  ...TONES.map((tone) => [tone, `${tone}Surface`]),
  ...['brand', 'header', 'drawer'].map((token) => ['onBrand', token]),
  ['onAccentSurface', 'accentSurface'],
];

/** Returns the WCAG 2 relative luminance of a #RRGGBB `color`. */
function getLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(colors) {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', lightTheme.colors],
  ['dark', darkTheme.colors],
])('the %s theme', (_, colors) => {
  test('has no text with a contrast under 4.5:1', () => {
    const lowContrastPairs = TEXT_AND_BACKGROUND_TOKENS.filter(
      (tokens) => getContrastRatio(tokens.map((token) => colors[token])) < 4.5,
    );

    expect(lowContrastPairs).toEqual([]);
  });

  test('defines every Paper color', () => {
    expect(Object.keys(MD3LightTheme.colors).filter((token) => !colors[token])).toEqual([]);
  });
});
