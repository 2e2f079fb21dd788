import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import theme, {type GradientName} from '../constants/theme';
import {useServices} from '../contexts/ServicesContext';

type GradientBackgroundProps = {gradient: GradientName};

export default function GradientBackground({
  gradient,
}: GradientBackgroundProps): ReactElement {
  const {LinearGradient} = useServices();

  return (
    <LinearGradient
      colors={[...theme.gradients[gradient]]}
      useAngle
      angle={theme.gradientAngle}
      style={StyleSheet.absoluteFill}
    />
  );
}
