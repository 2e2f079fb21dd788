import {area, line} from 'd3-shape';

import type {ChartPoint} from '../../../services/backtest';
import {createLinearScale} from '../../../utils/linearScale';

/** Vertical positions, in points: a label row, the plot, a label row, then the strip of Buy days. */
export const PLOT_TOP = 22;
export const PLOT_BOTTOM = 158;
export const STRIP_TOP = 182;
export const STRIP_HEIGHT = 6;
export const CHART_HEIGHT = STRIP_TOP + STRIP_HEIGHT;
export const MARKER_RADIUS = 4;

export type ChartLayout = {
  width: number;
  scaleX: (index: number) => number;
  scaleY: (price: number) => number;
  pricePath: string;
  areaPath: string;
  averagePath: string;
};

/** Lays out `points` (oldest first) in `width`, on a price axis that includes `entryCeiling` and the average. */
export function buildChartLayout(
  points: readonly ChartPoint[],
  entryCeiling: number,
  width: number,
): ChartLayout {
  const prices = [
    entryCeiling,
    ...points.flatMap(({close, sma50}) => [close, sma50 ?? close]),
  ];
  const scaleX = createLinearScale(
    [0, points.length - 1],
    [0, width - MARKER_RADIUS - 1],
  );
  const scaleY = createLinearScale(
    [Math.min(...prices), Math.max(...prices)],
    [PLOT_BOTTOM, PLOT_TOP],
  );
  const getX = (_: ChartPoint, index: number): number => scaleX(index);
  const getCloseY = ({close}: ChartPoint): number => scaleY(close);
  const averageLine = line<ChartPoint>(getX, ({sma50}) =>
    scaleY(sma50 ?? 0),
  ).defined(({sma50}) => sma50 !== null);

  return {
    width,
    scaleX,
    scaleY,
    pricePath: line<ChartPoint>(getX, getCloseY)(points) ?? '',
    areaPath: area<ChartPoint>(getX, STRIP_TOP, getCloseY)(points) ?? '',
    averagePath: averageLine(points) ?? '',
  };
}

/** Returns the highest and the lowest close of `points`, with their indexes. */
export function findExtremes(
  points: readonly ChartPoint[],
): Record<'high' | 'low', {index: number; close: number}> {
  const closes = points.map(({close}) => close);
  const high = Math.max(...closes);
  const low = Math.min(...closes);
  return {
    high: {index: closes.indexOf(high), close: high},
    low: {index: closes.indexOf(low), close: low},
  };
}
