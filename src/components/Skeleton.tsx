import {useEffect, type ReactElement} from 'react';
import {StyleSheet, type DimensionValue} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import animations from '../constants/animations';
import theme from '../constants/theme';
import {useColors} from '../contexts/ThemeContext';

type SkeletonProps = {
  width?: DimensionValue;
  height: number;
  radius?: number;
  color?: 'track' | 'headerDivider';
};

/** A pulsing block in the position of content that is loading. */
export default function Skeleton({
  width = '100%',
  height,
  radius = theme.spacing.sm,
  color = 'track',
}: SkeletonProps): ReactElement {
  const colors = useColors();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({opacity: opacity.get()}));

  useEffect(
    () =>
      opacity.set(
        withRepeat(withTiming(0.55, animations.skeletonPulse), -1, true),
      ),
    [opacity],
  );

  return (
    <Animated.View
      style={[
        styles.block,
        {width, height, borderRadius: radius, backgroundColor: colors[color]},
        pulseStyle,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  block: {maxWidth: '100%'},
});
