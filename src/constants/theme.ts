/** Colors on a header gradient, which is the same in both modes. */
const headerColors = {
  onHeader: '#FFFFFF',
  onHeaderSecondary: '#C6DFD2',
  headerBuy: '#6FE3AE',
  headerPass: '#FFD583',
  headerPanel: 'rgba(255, 255, 255, 0.1)',
  headerDivider: 'rgba(255, 255, 255, 0.16)',
};

const lightColors = {
  ...headerColors,
  background: '#F3F7F4',
  surface: '#FFFFFF',
  surfaceMuted: '#ECF3EF',
  border: '#DFE9E3',
  track: '#DFE9E3',
  text: '#16332A',
  textSecondary: '#52675E',
  primary: '#08774A',
  onPrimary: '#FFFFFF',
  primaryMuted: '#E3F4EB',
  warning: '#7A5209',
  warningMuted: '#FFF3D6',
  danger: '#B02E24',
  dangerMuted: '#FCEAE7',
  selectedSegment: '#FFFFFF',
  inverseSurface: '#16332A',
  onInverse: '#FFFFFF',
  inversePrimary: '#6FE3AE',
  destructive: '#C9372C',
  onDestructive: '#FFFFFF',
  gaugeUnusual: '#F2B84B',
  gaugeExtreme: '#E8655A',
  backdrop: 'rgba(6, 18, 13, 0.55)',
};

const darkColors: typeof lightColors = {
  ...lightColors,
  background: '#0B1511',
  surface: '#15231D',
  surfaceMuted: '#1D2F27',
  border: '#25382F',
  track: '#25382F',
  text: '#EAF3EE',
  textSecondary: '#9DB3A8',
  primary: '#4FD69C',
  onPrimary: '#06231A',
  primaryMuted: '#173A2B',
  warning: '#FFD27A',
  warningMuted: '#3A2F14',
  danger: '#FF9C90',
  dangerMuted: '#40211D',
  selectedSegment: '#3D5749',
  inverseSurface: '#EAF3EE',
  onInverse: '#0B1511',
  inversePrimary: '#08774A',
  backdrop: 'rgba(0, 0, 0, 0.65)',
};

/** Price colors by mode (or `header`), then by the color of a rising price. */
const priceColors = {
  light: {
    green: {up: '#08774A', down: '#C9372C'},
    red: {up: '#C82A37', down: '#1F63D6'},
  },
  dark: {
    green: {up: '#4FD69C', down: '#FF8B7E'},
    red: {up: '#FF8B7E', down: '#7FB2FF'},
  },
  header: {
    green: {up: '#6FE3AE', down: '#FFADA3'},
    red: {up: '#FFADA3', down: '#9CC4FF'},
  },
};

export type ColorScheme = 'light' | 'dark';
export type Palette = typeof lightColors &
  Record<'priceUp' | 'priceDown' | 'headerPriceUp' | 'headerPriceDown', string>;
export type ColorName = keyof Palette;

export function buildPalette(
  colorScheme: ColorScheme,
  risingColor: 'green' | 'red',
): Palette {
  return {
    ...(colorScheme === 'dark' ? darkColors : lightColors),
    priceUp: priceColors[colorScheme][risingColor].up,
    priceDown: priceColors[colorScheme][risingColor].down,
    headerPriceUp: priceColors.header[risingColor].up,
    headerPriceDown: priceColors.header[risingColor].down,
  };
}

const theme = {
  gradients: {
    brand: ['#14362A', '#0C5A3C'],
    pass: ['#23302B', '#4A4330'],
    move: ['#12241D', '#22392F'],
  },
  gradientAngle: 160,

  spacing: {xs: 4, sm: 8, md: 12, lg: 16, header: 20, xl: 24},
  radii: {badge: 6, control: 14, card: 20, header: 28, pill: 999},
  sizes: {button: 52, touchTarget: 44, iconBadge: 40},
  pressedOpacity: 0.6,

  fonts: {
    regular: 'Pretendard-Regular',
    semiBold: 'Pretendard-SemiBold',
    extraBold: 'Pretendard-ExtraBold',
  },
  // `maxScale` limits the system text size for type that is already large.
  typography: {
    verdict: {fontSize: 52, lineHeight: 58, weight: 'extraBold', maxScale: 1.1},
    change: {fontSize: 42, lineHeight: 50, weight: 'extraBold', maxScale: 1.1},
    screenTitle: {
      fontSize: 28,
      lineHeight: 34,
      weight: 'extraBold',
      maxScale: 1.3,
    },
    figure: {fontSize: 22, lineHeight: 30, weight: 'extraBold', maxScale: 1.5},
    cardTitle: {
      fontSize: 18,
      lineHeight: 24,
      weight: 'extraBold',
      maxScale: 1.7,
    },
    row: {fontSize: 16, lineHeight: 22, weight: 'semiBold', maxScale: 2},
    paragraph: {fontSize: 16, lineHeight: 26, weight: 'regular', maxScale: 2},
    body: {fontSize: 14, lineHeight: 20, weight: 'regular', maxScale: 2},
    caption: {fontSize: 12, lineHeight: 16, weight: 'regular', maxScale: 2},
    // Text in a fixed space: chart labels, tab labels and numbered markers.
    label: {fontSize: 11, lineHeight: 14, weight: 'regular', maxScale: 1.2},
  },
} as const;

export type GradientName = keyof typeof theme.gradients;

export default theme;
