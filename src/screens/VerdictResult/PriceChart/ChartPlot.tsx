import {useId, type ReactElement} from 'react';
import Svg, {
  Circle,
  Defs,
  Line,
  LinearGradient,
  Path,
  Rect,
  Stop,
} from 'react-native-svg';

import type {ColorName} from '../../../constants/theme';
import {useColors} from '../../../contexts/ThemeContext';
import type {ChartSeries} from '../../../services/backtest';
import {
  CHART_HEIGHT,
  MARKER_RADIUS,
  STRIP_HEIGHT,
  STRIP_TOP,
  type ChartLayout,
} from './chartLayout';

const STRIP_SHAPE = {y: STRIP_TOP, height: STRIP_HEIGHT, rx: STRIP_HEIGHT / 2};

type ChartPlotProps = {
  series: ChartSeries;
  layout: ChartLayout;
  entryCeiling: number;
  priceColor: ColorName;
  hasRatings: boolean;
};

export default function ChartPlot({
  series,
  layout,
  entryCeiling,
  priceColor,
  hasRatings,
}: ChartPlotProps): ReactElement {
  const colors = useColors();
  const gradientId = useId();
  const {width, scaleX, scaleY} = layout;
  const lastIndex = series.points.length - 1;
  const lastPoint = series.points[lastIndex];
  const ceilingY = scaleY(entryCeiling);

  return (
    <Svg width={width} height={CHART_HEIGHT}>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={colors[priceColor]} stopOpacity={0.2} />
          <Stop offset={1} stopColor={colors[priceColor]} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path d={layout.areaPath} fill={`url(#${gradientId})`} />
      <Path
        d={layout.averagePath}
        fill="none"
        stroke={colors.textSecondary}
        strokeOpacity={0.7}
      />
      <Line
        x1={0}
        x2={width}
        y1={ceilingY}
        y2={ceilingY}
        stroke={colors.warning}
        strokeDasharray="3 4"
      />
      <Path
        d={layout.pricePath}
        fill="none"
        stroke={colors[priceColor]}
        strokeWidth={1.8}
        strokeLinejoin="round"
      />
      {lastPoint && (
        <Circle
          cx={scaleX(lastIndex)}
          cy={scaleY(lastPoint.close)}
          r={MARKER_RADIUS}
          fill={colors[priceColor]}
          stroke={colors.surface}
          strokeWidth={1.5}
        />
      )}
      {hasRatings && (
        <Rect
          {...STRIP_SHAPE}
          x={0}
          width={scaleX(lastIndex + 0.5)}
          fill={colors.track}
        />
      )}
      {hasRatings &&
        series.buyRanges.map(({startIndex, endIndex}) => (
          <Rect
            key={startIndex}
            testID="buy-range"
            {...STRIP_SHAPE}
            x={scaleX(startIndex - 0.5)}
            width={scaleX(endIndex + 1) - scaleX(startIndex)}
            fill={colors.primary}
          />
        ))}
    </Svg>
  );
}
