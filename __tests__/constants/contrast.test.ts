import {processColor} from 'react-native';

import {TONE_COLORS} from '../../src/components/tones';
import theme, {buildPalette} from '../../src/constants/theme';

const MIN_AA_CONTRAST = 4.5;

const BODY_TEXT_COLORS = [
  'text',
  'textSecondary',
  'primary',
  'warning',
  'danger',
  'priceUp',
  'priceDown',
];
const HEADER_TEXT_COLORS = [
  'onHeader',
  'onHeaderSecondary',
  'headerBuy',
  'headerPass',
  'headerPriceUp',
  'headerPriceDown',
];
const {header: headerTone, ...opaqueTones} = TONE_COLORS;

/** The text colors that are drawn on each opaque background. */
const TEXT_COLORS_BY_BACKGROUND = [
  ['background', BODY_TEXT_COLORS],
  ['surface', BODY_TEXT_COLORS],
  ['surfaceMuted', BODY_TEXT_COLORS],
  ['track', ['textSecondary']],
  ['selectedSegment', ['text']],
  ['primary', ['onPrimary']],
  ['inverseSurface', ['onInverse', 'inversePrimary']],
  ['destructive', ['onDestructive']],
  ...Object.values(opaqueTones).map(tone => [
    tone.background,
    [tone.foreground],
  ]),
];

/** Returns `[alpha, red, green, blue]`, each from 0 to 1. */
function parseColor(color) {
  const argb = processColor(color);
  return [3, 2, 1, 0].map(
    index => (Math.floor(argb / 256 ** index) % 256) / 255,
  );
}

/** Returns the WCAG relative luminance of `layers`, bottom first. */
function calculateLuminance(layers) {
  const [red, green, blue] = layers
    .map(parseColor)
    .reduce(
      (below, [alpha, ...channels]) =>
        channels.map(
          (value, index) => alpha * value + (1 - alpha) * below[index],
        ),
      [0, 0, 0],
    )
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(textColor, backgroundLayers) {
  const ratio =
    (calculateLuminance([textColor]) + 0.05) /
    (calculateLuminance(backgroundLayers) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

test('the contrast formula gives WCAG’s reference values', () => {
  expect(calculateContrast('#000000', ['#FFFFFF'])).toBeCloseTo(21);
  expect(calculateContrast('#767676', ['#FFFFFF'])).toBeCloseTo(4.54);
});

describe.each([
  ['light', 'green'],
  ['light', 'red'],
  ['dark', 'green'],
  ['dark', 'red'],
])('in %s mode with %s rises', (colorScheme, risingColor) => {
  const colors = buildPalette(colorScheme, risingColor);
  const gradientStops = Object.values(theme.gradients).flat();

  function findLowContrastPairs(textColorNames, backgroundLayers) {
    return textColorNames
      .map(name => ({
        name,
        backgroundLayers,
        contrast: calculateContrast(colors[name], backgroundLayers),
      }))
      .filter(({contrast}) => !(contrast >= MIN_AA_CONTRAST));
  }

  test('text on each surface has AA contrast', () => {
    const pairs = TEXT_COLORS_BY_BACKGROUND.flatMap(([background, names]) =>
      findLowContrastPairs(names, [colors[background]]),
    );

    expect(pairs).toEqual([]);
  });

  test('text on each header gradient has AA contrast', () => {
    const pairs = gradientStops.flatMap(stop =>
      findLowContrastPairs(HEADER_TEXT_COLORS, [stop]),
    );

    expect(pairs).toEqual([]);
  });

  test('text on a header’s translucent panel has AA contrast', () => {
    const names = ['onHeader', 'onHeaderSecondary', headerTone.foreground];

    const pairs = gradientStops.flatMap(stop =>
      findLowContrastPairs(names, [stop, colors.headerPanel]),
    );

    expect(pairs).toEqual([]);
  });
});
