import { DARK_THEME, LIGHT_THEME } from './theme';

/** WCAG 2 relative luminance of "#RRGGBB". */
function calculateLuminance(color) {
  const [red, green, blue] = [1, 3, 5].map((index) => {
    const channel = parseInt(color.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(foreground, background) {
  const luminances = [foreground, background].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listPairs(foregrounds, backgrounds) {
  return foregrounds.flatMap((foreground) =>
    backgrounds.map((background) => [foreground, background]),
  );
}

const TEXT_PAIRS = [
  ...listPairs(
    ['text', 'textMuted', 'primary', 'warning', 'danger'],
    ['background', 'surface', 'surfaceMuted', 'primaryContainer'],
  ),
  ...listPairs(['onEmphasis', 'onEmphasisMuted', 'accent'], ['emphasisSurface', 'emphasisControl']),
  ['onPrimary', 'primary'],
  ['onSelection', 'selection'],
  ['onAccent', 'accent'],
  ['onDanger', 'danger'],
];
const GRAPHIC_PAIRS = [
  ...listPairs(['favorite'], ['background', 'surface', 'primaryContainer']),
  ['inputBorder', 'surface'],
];

test.each([
  ['#000000', 21],
  ['#767676', 4.54],
])('the formula gives %s on white a contrast of %d', (color, expected) => {
  expect(calculateContrast(color, '#FFFFFF')).toBeCloseTo(expected);
});

describe.each([
  ['light', LIGHT_THEME],
  ['dark', DARK_THEME],
])('%s theme', (_, { colors, tones, formulationColors }) => {
  test.each(TEXT_PAIRS)(
    '%s text on %s has a contrast of at least 4.5',
    (foreground, background) => {
      expect(calculateContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
    },
  );

  test.each(Object.entries({ ...tones, ...formulationColors }))(
    'the %s badge has a contrast of at least 4.5',
    (_name, { foreground, background }) => {
      expect(calculateContrast(foreground, background)).toBeGreaterThanOrEqual(4.5);
    },
  );

  test.each(GRAPHIC_PAIRS)('%s on %s has a contrast of at least 3', (foreground, background) => {
    expect(calculateContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(3);
  });
});
