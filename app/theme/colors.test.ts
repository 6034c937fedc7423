import { DARK_COLORS, LIGHT_COLORS, TILE_COLORS } from './colors';

/** WCAG 2 relative luminance. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map(channel => parseInt(channel, 16) / 255)
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TONES = ['primary', 'success', 'warning', 'danger'];
const TEXT_PAIRS = [
  ...['text', 'secondaryText', ...TONES].flatMap(text =>
    ['background', 'surface', 'fill'].map(background => [text, background]),
  ),
  ...TONES.flatMap(tone => [tone, 'text', 'primary'].map(text => [text, `${tone}Container`])),
  ['onPrimary', 'primary'],
];

it.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('gives all %s text a contrast of at least 4.5', (_scheme, colors) => {
  expect(
    TEXT_PAIRS.filter(
      ([text, background]) => getContrastRatio(colors[text], colors[background]) < 4.5,
    ),
  ).toEqual([]);
});

it('gives every tile glyph a contrast of at least 3', () => {
  expect(
    Object.values(TILE_COLORS).filter(color => getContrastRatio(color, LIGHT_COLORS.onTile) < 3),
  ).toEqual([]);
});
