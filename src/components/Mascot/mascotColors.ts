const mascotColors = {
  jacket: '#3CC48A',
  sleeve: '#1FA56D',
  ink: '#16332A',
  white: '#FFFFFF',
  fur: '#F0B974',
  furShade: '#D9974A',
  hair: '#9A5F2B',
  muzzle: '#FFE7C7',
  horn: '#FFF8E8',
  hornOutline: '#E8D9B5',
  innerEar: '#F7B3A0',
  tongue: '#F58A7A',
  lens: '#D9F5E7',
  lensChart: '#08774A',
  sparkle: '#FFD27A',
  snore: '#8FB3A2',
} as const;

export default mascotColors;

/** Returns the SVG props of an unfilled line with round ends. */
export function buildStroke(
  stroke: string,
  strokeWidth: number,
): {
  fill: 'none';
  stroke: string;
  strokeWidth: number;
  strokeLinecap: 'round';
  strokeLinejoin: 'round';
} {
  return {
    fill: 'none',
    stroke,
    strokeWidth,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  };
}
