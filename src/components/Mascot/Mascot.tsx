import type {ReactElement} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import Animated from 'react-native-reanimated';
import Svg from 'react-native-svg';

import MascotBody from './MascotBody';
import MascotHead from './MascotHead';
import poses, {type MascotPose} from './poses';
import useReactionStyles from './useReactionStyles';

export type {MascotPose};

const VIEW_BOX_WIDTH = 200;
const VIEW_BOX_HEIGHT = 180;

export type MascotProps = {
  pose: MascotPose;
  width: number;
  isReacting?: boolean;
  /** The text equivalent. Without one, the mascot is decorative. */
  label?: string;
  style?: StyleProp<ViewStyle>;
};

/** Each moving part is its own layer, so that a reaction animates view transforms only. */
export default function Mascot({
  pose,
  width,
  isReacting = false,
  label,
  style,
}: MascotProps): ReactElement {
  const {arm, accent, ...head} = poses[pose];
  const reactionStyles = useReactionStyles(pose, isReacting);
  const size = {width, height: (width * VIEW_BOX_HEIGHT) / VIEW_BOX_WIDTH};
  const canvas = {...size, viewBox: `0 0 ${VIEW_BOX_WIDTH} ${VIEW_BOX_HEIGHT}`};
  const isDecorative = label === undefined;

  return (
    <View
      accessible={!isDecorative}
      aria-hidden={isDecorative}
      role="img"
      aria-label={label}
      style={[styles.figure, size, style]}>
      <Animated.View
        testID="mascot-arm"
        style={[
          StyleSheet.absoluteFill,
          styles.shoulderPivot,
          reactionStyles.arm,
        ]}>
        <Svg {...canvas}>{arm}</Svg>
      </Animated.View>
      <View style={StyleSheet.absoluteFill}>
        <Svg {...canvas}>
          <MascotBody />
        </Svg>
      </View>
      <Animated.View
        style={[
          StyleSheet.absoluteFill,
          styles.neckPivot,
          reactionStyles.head,
        ]}>
        <Svg {...canvas}>
          <MascotHead {...head} />
        </Svg>
      </Animated.View>
      <Animated.View style={[StyleSheet.absoluteFill, reactionStyles.accent]}>
        <Svg {...canvas}>{accent}</Svg>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  figure: {overflow: 'hidden'},
  shoulderPivot: {transformOrigin: '43% 81%'},
  neckPivot: {transformOrigin: '57% 67%'},
});
