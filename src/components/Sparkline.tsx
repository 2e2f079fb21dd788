import {line} from 'd3-shape';
import type {ReactElement} from 'react';
import Svg, {Path} from 'react-native-svg';

import type {ColorName} from '../constants/theme';
import {useColors} from '../contexts/ThemeContext';
import {createLinearScale} from '../utils/linearScale';

const STROKE_WIDTH = 1.6;

type SparklineProps = {
  closes: readonly number[];
  width: number;
  height: number;
  color: ColorName;
};

export default function Sparkline({
  closes,
  width,
  height,
  color,
}: SparklineProps): ReactElement {
  const colors = useColors();
  const scaleX = createLinearScale(
    [0, closes.length - 1],
    [STROKE_WIDTH, width - STROKE_WIDTH],
  );
  const scaleY = createLinearScale(
    [Math.min(...closes), Math.max(...closes)],
    [height - STROKE_WIDTH, STROKE_WIDTH],
  );
  const path = line<number>((_, index) => scaleX(index), scaleY)(closes);

  return (
    <Svg width={width} height={height}>
      <Path
        d={path ?? ''}
        fill="none"
        stroke={colors[color]}
        strokeWidth={STROKE_WIDTH}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
