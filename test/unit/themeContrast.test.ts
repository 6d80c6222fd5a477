import { DARK_COLORS, LIGHT_COLORS, TONES } from '../../src/theme';

function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map(offset => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_COLORS = ['text', 'textSecondary', 'primary', 'success', 'warning', 'error'];
const COLOR_PAIRS = [
  ...TEXT_COLORS.flatMap(color =>
    ['background', 'surface', 'inputBackground'].map(ground => [color, ground]),
  ),
  ...Object.values(TONES).map(({ foreground, background }) => [foreground, background]),
  ['primary', 'selectedSegment'],
  ['onPrimary', 'primary'],
  ['onPrimary', 'error'],
  ['identifierValue', 'identifierCard'],
  ['identifierLabel', 'identifierCard'],
  ['textSecondary', 'warningContainer'],
  ['background', 'text'],
  ['primaryContainer', 'text'],
];

test.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('every text colour of the %s theme has a contrast ratio of at least 4.5', (_mode, colors) => {
  const failingPairs = COLOR_PAIRS.filter(
    ([foreground, background]) => getContrastRatio(colors[foreground], colors[background]) < 4.5,
  );

  expect(failingPairs).toEqual([]);
});
