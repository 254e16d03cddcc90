import { COLORS, GRADIENT_COLORS, TIER_COLORS } from './theme';

const MIN_TEXT_CONTRAST = 4.5;

/** The WCAG 2 relative luminance of a #RRGGBB color. */
function computeLuminance(color) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(color.slice(offset, offset + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(firstColor, secondColor) {
  const luminances = [computeLuminance(firstColor), computeLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function buildPairs(foregrounds, backgrounds) {
  return foregrounds.flatMap((foreground) => backgrounds.map((background) => [foreground, background]));
}

describe.each(['light', 'dark'])('the %s scheme meets WCAG AA', (scheme) => {
  test.each([
    ...buildPairs(
      ['text', 'textSecondary', 'accent'],
      ['background', 'surface', 'surfaceMuted', 'accentSurface', 'border'],
    ),
    ...buildPairs(['danger', 'success', 'warningText'], ['background', 'surface']),
    ...buildPairs(['onFilled'], ['primaryButton', 'accentButton', 'dangerButton']),
    ['secondarySeries', 'surface'],
    ['accent', 'accentBorder'],
    ['danger', 'dangerSurface'],
    ['warningText', 'warningSurface'],
  ])('for %s on %s', (foreground, background) => {
    expect(computeContrast(COLORS[scheme][foreground], COLORS[scheme][background])).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });
});

test.each(buildPairs(['onGradient', 'onGradientSecondary', 'onGradientDanger'], GRADIENT_COLORS))(
  '%s meets WCAG AA on the gradient stop %s',
  (foreground, background) => {
    expect(computeContrast(COLORS.light[foreground], background)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  },
);

test.each(Object.entries(TIER_COLORS))('the letter meets WCAG AA on tier %s', (_, background) => {
  expect(computeContrast(COLORS.light.onTier, background)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});
