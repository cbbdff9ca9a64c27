import { getToneColors, palettes } from './palettes';

const MIN_CONTRAST_RATIO = 4.5;
const TONES = ['neutral', 'accent', 'success', 'warning', 'danger'];
const TEXT_COLORS = [
  'text',
  'textSecondary',
  'textTertiary',
  'accent',
  'success',
  'warning',
  'danger',
];

function parseChannels(color) {
  return color.match(/\w\w/g).map((pair) => parseInt(pair, 16) / 255);
}

/** Composites `layers`, topmost first, and returns the WCAG relative luminance. */
function getLuminance(...layers) {
  const [red, green, blue] = layers
    .map(parseChannels)
    .reduceRight((below, above) => {
      const alpha = above[3] ?? 1;
      return below.map((channel, index) => above[index] * alpha + channel * (1 - alpha));
    })
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(textColor, ...backgroundLayers) {
  const luminances = [getLuminance(textColor), getLuminance(...backgroundLayers)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test('measures the contrast ratios that WCAG defines', () => {
  expect(getContrastRatio('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(getContrastRatio('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

describe.each(['dark', 'light'])('the %s palette', (colorScheme) => {
  const palette = palettes[colorScheme];

  test.each(['background', 'card', 'control', 'subtleControl', 'dangerCard'])(
    'keeps every text colour legible on %s',
    (surface) => {
      const illegibleColors = TEXT_COLORS.filter(
        (name) => getContrastRatio(palette[name], palette[surface]) < MIN_CONTRAST_RATIO,
      );
      expect(illegibleColors).toEqual([]);
    },
  );

  test.each(TONES)('keeps a %s badge legible on its tint over every surface', (tone) => {
    const { foreground, tint } = getToneColors(palette, tone);
    for (const surface of [palette.background, palette.card, palette.dangerCard]) {
      expect(getContrastRatio(foreground, tint, surface)).toBeGreaterThan(MIN_CONTRAST_RATIO);
    }
  });

  test.each(TONES)('keeps the text and the actions of a %s notice legible', (tone) => {
    const { tint } = getToneColors(palette, tone);
    for (const color of [palette.textSecondary, palette.accent]) {
      expect(getContrastRatio(color, tint, palette.background)).toBeGreaterThan(MIN_CONTRAST_RATIO);
    }
  });

  test.each([
    ['onAccent', 'accent'],
    ['onAccent', 'danger'],
    ['text', 'raisedControl'],
  ])('keeps %s legible on a fill of %s', (color, fill) => {
    expect(getContrastRatio(palette[color], palette[fill])).toBeGreaterThan(MIN_CONTRAST_RATIO);
  });
});
