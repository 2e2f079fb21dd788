import type {ReactElement} from 'react';
import {StyleSheet, type StyleProp, type ViewStyle} from 'react-native';

import type {ColorName} from '../constants/theme';
import Icon, {type IconName} from './Icon';
import PressableButton from './PressableButton';

type IconButtonProps = {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  size?: number;
  style?: StyleProp<ViewStyle>;
};

export default function IconButton({
  icon,
  label,
  onPress,
  color = 'text',
  size = 24,
  style,
}: IconButtonProps): ReactElement {
  return (
    <PressableButton
      aria-label={label}
      onPress={onPress}
      style={[styles.button, style]}>
      <Icon name={icon} size={size} color={color} />
    </PressableButton>
  );
}

const styles = StyleSheet.create({
  button: {alignItems: 'center', justifyContent: 'center'},
});
