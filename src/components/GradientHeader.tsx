import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import theme, {type GradientName} from '../constants/theme';
import GradientBackground from './GradientBackground';
import ScreenStatusBar from './ScreenStatusBar';

type GradientHeaderProps = {
  gradient?: GradientName;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** The dark header that extends under the status bar. */
export default function GradientHeader({
  gradient = 'brand',
  style,
  children,
}: GradientHeaderProps): ReactElement {
  const insets = useSafeAreaInsets();

  return (
    <View
      style={[
        styles.header,
        {paddingTop: insets.top + theme.spacing.md},
        style,
      ]}>
      <ScreenStatusBar isOverHeader />
      <GradientBackground gradient={gradient} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    overflow: 'hidden',
    paddingHorizontal: theme.spacing.header,
    paddingBottom: theme.spacing.header,
    borderBottomLeftRadius: theme.radii.header,
    borderBottomRightRadius: theme.radii.header,
  },
});
