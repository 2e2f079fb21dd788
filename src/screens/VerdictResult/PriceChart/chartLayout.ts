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
export const LABEL_HEIGHT = 18;
export const LABEL_GAP = 3;
const ESTIMATED_CEILING_LABEL_WIDTH = 140;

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

/** A label's top, and its horizontal position from 0 (left edge) to 1 (right edge). */
type LabelAnchor = {top: number; position: number};

/** Returns the anchor beside the ceiling's line, inside the plot, that covers the fewest closes. */
export function findCeilingLabelAnchor(
  points: readonly ChartPoint[],
  {width, scaleX, scaleY}: ChartLayout,
  entryCeiling: number,
): LabelAnchor {
  function countCoveredCloses({top, position}: LabelAnchor): number {
    const left = position * (width - ESTIMATED_CEILING_LABEL_WIDTH);
    return points.filter(({close}, index) => {
      const [x, y] = [scaleX(index) - left, scaleY(close) - top];
      return (
        x >= 0 &&
        x <= ESTIMATED_CEILING_LABEL_WIDTH &&
        y >= 0 &&
        y <= LABEL_HEIGHT
      );
    }).length;
  }

  const lineY = scaleY(entryCeiling);
  return [lineY - LABEL_HEIGHT - LABEL_GAP, lineY + LABEL_GAP]
    .filter(top => top >= PLOT_TOP && top + LABEL_HEIGHT <= PLOT_BOTTOM)
    .flatMap(top => [0, 0.45, 0.9].map(position => ({top, position})))
    .reduce((best, anchor) =>
      countCoveredCloses(anchor) < countCoveredCloses(best) ? anchor : best,
    );
}
