import type {ReactElement} from 'react';
import {Circle, Ellipse, G, Path, Rect} from 'react-native-svg';

import colors, {buildStroke} from './mascotColors';

type MascotHeadProps = {
  tiltDegrees: number;
  eyes: ReactElement;
  mouth: ReactElement;
};

export default function MascotHead({
  tiltDegrees,
  eyes,
  mouth,
}: MascotHeadProps): ReactElement {
  return (
    <G transform={`rotate(${tiltDegrees} 114 120)`}>
      <Path
        d="M88 44C70 42 62 28 67 11c5 12 14 17 30 18zM140 44c18-2 26-16 21-33-5 12-14 17-30 18z"
        {...buildStroke(colors.hornOutline, 1.5)}
        fill={colors.horn}
      />
      <Path
        d="M74 54c-12-7-25-4-29 3 5 11 18 16 29 11zM154 54c12-7 25-4 29 3-5 11-18 16-29 11z"
        fill={colors.furShade}
      />
      <Path
        d="M70 58c-7-3-13-2-17 0 4 5 11 8 17 6zM158 58c7-3 13-2 17 0-4 5-11 8-17 6z"
        fill={colors.innerEar}
      />
      <Path
        d="M114 28c29 0 46 17 46 46 0 30-17 50-46 50S68 104 68 74c0-29 17-46 46-46z"
        fill={colors.fur}
      />
      <Path
        d="M97 32c3-9 11-11 15-7 4-7 14-6 16 1 6 0 8 6 4 10-6 7-14 7-18 3-6 5-15 2-17-7z"
        fill={colors.hair}
      />
      <Rect
        x={82}
        y={86}
        width={64}
        height={39}
        rx={19.5}
        fill={colors.muzzle}
      />
      <Ellipse cx={103} cy={97} rx={3} ry={3.8} fill={colors.furShade} />
      <Ellipse cx={125} cy={97} rx={3} ry={3.8} fill={colors.furShade} />
      {mouth}
      <G
        fill={colors.white}
        fillOpacity={0.5}
        stroke={colors.ink}
        strokeWidth={3}>
        <Circle cx={96} cy={69} r={14} />
        <Circle cx={132} cy={69} r={14} />
      </G>
      <Path
        d="M110 67q4-3 8 0M82 66l-12-3M146 66l12-3"
        {...buildStroke(colors.ink, 3)}
      />
      {eyes}
    </G>
  );
}
