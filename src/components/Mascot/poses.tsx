import type {ReactElement} from 'react';
import {Circle, Ellipse, G, Path, Rect} from 'react-native-svg';

import colors, {buildStroke} from './mascotColors';

type PoseParts = {
  tiltDegrees: number;
  eyes: ReactElement;
  mouth: ReactElement;
  arm?: ReactElement;
  /** Sparkles, motion lines or snores around the figure. */
  accent?: ReactElement;
};

const sleeveStroke = buildStroke(colors.sleeve, 24);

const openEyes = (
  <>
    <Circle cx={96} cy={70} r={5} fill={colors.ink} />
    <Circle cx={132} cy={70} r={5} fill={colors.ink} />
    <Circle cx={97.8} cy={68.2} r={1.7} fill={colors.white} />
    <Circle cx={133.8} cy={68.2} r={1.7} fill={colors.white} />
  </>
);

const smile = <Path d="M105 108q9 7 18 0" {...buildStroke(colors.ink, 3)} />;

const idle: PoseParts = {tiltDegrees: 0, eyes: openEyes, mouth: smile};

const searching: PoseParts = {
  tiltDegrees: -4,
  eyes: openEyes,
  mouth: smile,
  arm: (
    <>
      <Path d="M86 146Q64 174 52 150" {...sleeveStroke} />
      <Path d="M38 122l12 28" {...buildStroke(colors.hair, 7)} />
      <Circle
        cx={30}
        cy={104}
        r={19}
        fill={colors.lens}
        stroke={colors.hair}
        strokeWidth={5}
      />
      <Path d="M20 110l7-8 5 5 8-10" {...buildStroke(colors.lensChart, 3)} />
      <Circle cx={48} cy={144} r={12} fill={colors.fur} />
    </>
  ),
};

const offline: PoseParts = {
  tiltDegrees: 8,
  eyes: (
    <Path
      d="M89.5 69q6.5 7 13 0M125.5 69q6.5 7 13 0"
      {...buildStroke(colors.ink, 3.4)}
    />
  ),
  mouth: <Ellipse cx={114} cy={110} rx={3.5} ry={4} fill={colors.ink} />,
  accent: (
    <Path
      d="M22 62h14L22 78h14M40 34h10L40 46h10"
      {...buildStroke(colors.snore, 3.5)}
    />
  ),
};

const thumbsUp: PoseParts = {
  tiltDegrees: 5,
  eyes: (
    <Path
      d="M89.5 72q6.5-8 13 0M125.5 72q6.5-8 13 0"
      {...buildStroke(colors.ink, 3.4)}
    />
  ),
  mouth: (
    <>
      <Path d="M102 105h24a12 11 0 0 1-24 0z" fill={colors.ink} />
      <Path d="M107.5 113.5q6.5-5 13 0q-6.5 4.5-13 0z" fill={colors.tongue} />
    </>
  ),
  arm: (
    <>
      <Path d="M86 146Q62 174 46 142" {...sleeveStroke} />
      <G transform="rotate(-8 36 124)" fill={colors.fur}>
        <Path d="M37 112c-1-9-3-14-2-21 1-8 13-8 14 1 1 8 3 14 6 20z" />
        <Rect x={20} y={108} width={38} height={36} rx={13} />
        <G stroke={colors.furShade} strokeWidth={1.8}>
          <Rect x={14} y={107} width={25} height={10} rx={5} />
          <Rect x={13} y={116.5} width={26} height={10} rx={5} />
          <Rect x={15} y={126} width={24} height={9.5} rx={4.75} />
          <Rect x={19} y={135} width={20} height={9} rx={4.5} />
        </G>
      </G>
    </>
  ),
  accent: (
    <G fill={colors.sparkle}>
      <Path d="M18 71q0 9 9 9q-9 0-9 9q0-9-9-9q9 0 9-9z" />
      <Path d="M36 59q0 5 5 5q-5 0-5 5q0-5-5-5q5 0 5-5z" />
      <Path d="M186 23q0 7 7 7q-7 0-7 7q0-7-7-7q7 0 7-7z" />
    </G>
  ),
};

const waveOff: PoseParts = {
  tiltDegrees: -5,
  eyes: (
    <>
      <Path d="M89 68h14M125 68h14" {...buildStroke(colors.ink, 3)} />
      <Path
        d="M91 68a5 5.5 0 0 0 10 0zM127 68a5 5.5 0 0 0 10 0z"
        fill={colors.ink}
      />
    </>
  ),
  mouth: <Path d="M106 112q8-5 16 0" {...buildStroke(colors.ink, 3)} />,
  arm: (
    <>
      <Path d="M86 146Q58 176 44 142" {...sleeveStroke} />
      <G transform="rotate(-14 40 134)">
        <Path
          d="M26 116l-3-19M36 113l-1-24M46 113l1-22M52 126l13-12"
          {...buildStroke(colors.fur, 10)}
        />
        <Path d="M24 122l-9-13" {...buildStroke(colors.fur, 9)} />
        <Rect x={21} y={108} width={34} height={33} rx={15} fill={colors.fur} />
        <Ellipse cx={38} cy={125} rx={9} ry={8} fill={colors.muzzle} />
      </G>
    </>
  ),
  accent: (
    <Path
      d="M7 96q2-9 9-15M45 80q8 1 13 7"
      {...buildStroke(colors.sparkle, 3)}
    />
  ),
};

const poses = {idle, searching, offline, thumbsUp, waveOff};

export type MascotPose = keyof typeof poses;

export default poses;
