import type {ReactElement} from 'react';
import {View, type ViewStyle} from 'react-native';
import type {LinearGradientProps} from '../../src/contexts/ServicesContext';

export default function LinearGradient({
  colors,
  angle,
  style,
}: LinearGradientProps): ReactElement {
  // react-native-web forwards CSS properties that React Native's types do not list.
  const gradientStyle = {
    backgroundImage: `linear-gradient(${angle}deg, ${colors.join(', ')})`,
  } as ViewStyle;

  return <View style={[style, gradientStyle]} />;
}
