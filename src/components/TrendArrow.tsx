import type {ReactElement} from 'react';
import Svg, {Path} from 'react-native-svg';

import type {ColorName} from '../constants/theme';
import {useColors} from '../contexts/ThemeContext';

const ARROW_PATHS = {
  up: 'M1 12l4.5-4.5 3 3L15 4M10.5 4H15v4.5',
  down: 'M1 4l4.5 4.5 3-3L15 12M10.5 12H15V7.5',
  flat: 'M1 8h14M11.5 4.5L15 8l-3.5 3.5',
};

export type TrendDirection = keyof typeof ARROW_PATHS;

type TrendArrowProps = {direction: TrendDirection; color: ColorName};

export default function TrendArrow({
  direction,
  color,
}: TrendArrowProps): ReactElement {
  const colors = useColors();

  return (
    <Svg width={16} height={16} viewBox="0 0 16 16">
      <Path
        d={ARROW_PATHS[direction]}
        fill="none"
        stroke={colors[color]}
        strokeWidth={1.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
