import { darkColors, lightColors } from '../../src/components/theme/colors.js';

function getRelativeLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexPair) => {
    const channel = parseInt(hexPair, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(getRelativeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const SURFACES = ['ground', 'card', 'sheet'];

const listPairs = (foreground, backgrounds, minRatio) =>
  backgrounds.map((background) => [foreground, background, minRatio]);

const COLOR_PAIRS = [
  ...listPairs(
    'text',
    [...SURFACES, 'fill', 'pressed', 'actionTint', 'warningTint', 'dangerTint'],
    7,
  ),
  ...listPairs('textMuted', SURFACES, 7),
  ...listPairs('onBar', ['bar', 'barFill'], 7),
  ...listPairs('onBarMuted', ['bar', 'barFill'], 7),
  ...listPairs('onInverse', ['inverse'], 7),
  ...listPairs('textMuted', ['fill'], 4.5),
  ...listPairs('placeholder', ['card'], 4.5),
  ...listPairs('action', [...SURFACES, 'actionTint'], 4.5),
  ...listPairs('actionOnBar', ['bar', 'barFill'], 4.5),
  ...listPairs('danger', [...SURFACES, 'dangerTint'], 4.5),
  ...listPairs('warningText', [...SURFACES, 'warningTint'], 4.5),
  ...listPairs('onAction', ['actionFill', 'dangerFill'], 4.5),
  ...listPairs('outline', SURFACES, 3),
  ...listPairs('actionFill', SURFACES, 3),
  ...listPairs('chartSoft', [...SURFACES, 'chartStrong'], 3),
  ...listPairs('chartStrong', SURFACES, 3),
];

test('the contrast formula gives the WCAG ratio for #767676 on white', () => {
  expect(getContrastRatio('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

test('both themes define the same color roles', () => {
  expect(Object.keys(darkColors).sort()).toEqual(Object.keys(lightColors).sort());
});

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('the %s theme', (themeName, colors) => {
  test.each(COLOR_PAIRS)(
    '%s on %s has a contrast of at least %d:1',
    (foreground, background, minRatio) => {
      expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(
        minRatio,
      );
    },
  );

  test.each(Object.entries(colors.severity))(
    'the count on a circle of severity %s has a contrast of at least 4.5:1',
    (severity, { fill, text }) => {
      expect(getContrastRatio(text, fill)).toBeGreaterThanOrEqual(4.5);
    },
  );
});
