import {arc} from 'd3-shape';
import {useEffect, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, {Path} from 'react-native-svg';

import animations from '../../constants/animations';
import theme from '../../constants/theme';
import {useColors} from '../../contexts/ThemeContext';
import {EXTREME_Z_SCORE, UNUSUAL_Z_SCORE} from '../../services/verdict';
import {clampValue} from '../../utils/math';

const RADIUS = 104;
const THICKNESS = 12;
const KNOB_SIZE = 22;
const MAX_Z_SCORE = 4;
const SEGMENT_GAP_RADIANS = 0.025;

const SEGMENTS = [
  {start: -MAX_Z_SCORE, end: -EXTREME_Z_SCORE, color: 'gaugeExtreme'},
  {start: -EXTREME_Z_SCORE, end: -UNUSUAL_Z_SCORE, color: 'gaugeUnusual'},
  {start: -UNUSUAL_Z_SCORE, end: UNUSUAL_Z_SCORE, color: 'track'},
  {start: UNUSUAL_Z_SCORE, end: EXTREME_Z_SCORE, color: 'gaugeUnusual'},
  {start: EXTREME_Z_SCORE, end: MAX_Z_SCORE, color: 'gaugeExtreme'},
] as const;

/** Returns the angle of `zScore` in radians, clockwise from the top of the dial. */
function getAngle(zScore: number): number {
  return (clampValue(zScore / MAX_Z_SCORE, -1, 1) * Math.PI) / 2;
}

function buildSegmentPath(start: number, end: number): string {
  const shape = {
    innerRadius: RADIUS - THICKNESS,
    outerRadius: RADIUS,
    startAngle: getAngle(start),
    endAngle: getAngle(end),
    padAngle: SEGMENT_GAP_RADIANS,
  };
  return arc().cornerRadius(3)(shape) ?? '';
}

type GaugeProps = {zScore: number; children: ReactNode};

/** A half dial from a fall on the left to a rise on the right, with `children` inside it. */
export default function Gauge({zScore, children}: GaugeProps): ReactElement {
  const colors = useColors();
  const angle = useSharedValue(0);
  const needleStyle = useAnimatedStyle(() => ({
    transform: [{rotate: `${angle.get()}rad`}],
  }));

  useEffect(
    () => angle.set(withTiming(getAngle(zScore), animations.gaugeSweep)),
    [angle, zScore],
  );

  return (
    <View style={styles.gauge}>
      <Svg
        width={2 * RADIUS}
        height={RADIUS}
        viewBox={`${-RADIUS} ${-RADIUS} ${2 * RADIUS} ${RADIUS}`}>
        {SEGMENTS.map(({start, end, color}) => (
          <Path
            key={start}
            d={buildSegmentPath(start, end)}
            fill={colors[color]}
          />
        ))}
      </Svg>
      <Animated.View testID="gauge-needle" style={[styles.needle, needleStyle]}>
        <View
          style={[
            styles.knob,
            {backgroundColor: colors.text, borderColor: colors.surface},
          ]}
        />
      </Animated.View>
      <View style={styles.readout}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: {marginTop: theme.spacing.sm},
  needle: {
    position: 'absolute',
    top: 0,
    left: RADIUS - KNOB_SIZE / 2,
    width: KNOB_SIZE,
    height: RADIUS,
    transformOrigin: 'bottom',
  },
  knob: {
    width: KNOB_SIZE,
    height: KNOB_SIZE,
    marginTop: (THICKNESS - KNOB_SIZE) / 2,
    borderRadius: theme.radii.pill,
    borderWidth: 3,
  },
  readout: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    alignItems: 'center',
  },
});
