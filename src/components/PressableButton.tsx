import type {ReactElement} from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import theme from '../constants/theme';

type PressableButtonProps = Omit<PressableProps, 'style'> & {
  style?: StyleProp<ViewStyle>;
};

/** A button of at least the minimum touch size that dims while pressed. */
export default function PressableButton({
  style,
  ...pressableProps
}: PressableButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      {...pressableProps}
      style={({pressed}) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: theme.sizes.touchTarget,
    minWidth: theme.sizes.touchTarget,
  },
  pressed: {opacity: theme.pressedOpacity},
});
