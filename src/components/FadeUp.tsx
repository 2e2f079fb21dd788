import {useEffect, type ReactElement} from 'react';
import type {ViewProps} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import animations from '../constants/animations';

const {cardEntry, cardEntryDistance} = animations;

/** A view that fades in and rises into position when it mounts. */
export default function FadeUp({style, ...viewProps}: ViewProps): ReactElement {
  const progress = useSharedValue(0);
  const entryStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{translateY: (1 - progress.get()) * cardEntryDistance}],
  }));

  useEffect(() => progress.set(withTiming(1, cardEntry)), [progress]);

  return <Animated.View {...viewProps} style={[style, entryStyle]} />;
}
