import {useLayoutEffect} from 'react';
import type {ViewStyle} from 'react-native';
import {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withRepeat,
  withSequence,
  withSpring,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';

import animations from '../../constants/animations';
import type {MascotPose} from './poses';

const LOWERED_ARM_DEGREES = -55;
const WAVE_DEGREES = 12;
const HEAD_SHAKE_DEGREES = 5;
const WAVE_COUNT = 3;

type ReactionStyles = Record<
  'arm' | 'head' | 'accent',
  AnimatedStyle<ViewStyle>
>;

/** Returns an animation that swings `WAVE_COUNT` times between ±`degrees` and ends at 0. */
function createSwing(degrees: number): number {
  const swing = withSequence(
    withTiming(degrees, animations.mascotWave),
    withTiming(-degrees, animations.mascotWave),
  );
  return withSequence(
    withRepeat(swing, WAVE_COUNT),
    withTiming(0, animations.mascotWave),
  );
}

/** Plays the reaction of `pose` once, on the UI thread, and returns the style of each layer. */
export default function useReactionStyles(
  pose: MascotPose,
  isReacting: boolean,
): ReactionStyles {
  const isMotionReduced = useReducedMotion();
  const armDegrees = useSharedValue(0);
  const headDegrees = useSharedValue(0);
  const accentScale = useSharedValue(1);

  useLayoutEffect(() => {
    if (!isReacting || isMotionReduced) {
      return;
    }
    if (pose === 'thumbsUp') {
      armDegrees.set(LOWERED_ARM_DEGREES);
      armDegrees.set(withSpring(0, animations.mascotSpring));
      accentScale.set(0);
      accentScale.set(
        withDelay(
          animations.mascotSparkleDelayMs,
          withSpring(1, animations.mascotSpring),
        ),
      );
    }
    if (pose === 'waveOff') {
      armDegrees.set(createSwing(WAVE_DEGREES));
      headDegrees.set(createSwing(HEAD_SHAKE_DEGREES));
    }
  }, [pose, isReacting, isMotionReduced, armDegrees, headDegrees, accentScale]);

  return {
    arm: useAnimatedStyle(() => ({
      transform: [{rotate: `${armDegrees.get()}deg`}],
    })),
    head: useAnimatedStyle(() => ({
      transform: [{rotate: `${headDegrees.get()}deg`}],
    })),
    accent: useAnimatedStyle(() => ({
      opacity: accentScale.get(),
      transform: [{scale: 0.7 + 0.3 * accentScale.get()}],
    })),
  };
}
