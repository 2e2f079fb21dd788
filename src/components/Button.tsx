import type {ReactElement} from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import theme from '../constants/theme';
import {useColors} from '../contexts/ThemeContext';
import AppText from './AppText';
import Icon, {type IconName} from './Icon';
import PressableButton from './PressableButton';

const VARIANT_COLORS = {
  primary: {background: 'primary', foreground: 'onPrimary'},
  secondary: {background: 'primaryMuted', foreground: 'primary'},
} as const;

type ButtonProps = {
  title: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: IconName;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
};

export default function Button({
  title,
  onPress,
  variant = 'primary',
  icon,
  isBusy = false,
  style,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const {background, foreground} = VARIANT_COLORS[variant];

  return (
    <PressableButton
      aria-label={title}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={onPress}
      style={[styles.button, {backgroundColor: colors[background]}, style]}>
      {isBusy && <ActivityIndicator color={colors[foreground]} aria-hidden />}
      {icon && <Icon name={icon} size={18} color={foreground} />}
      <AppText variant="row" color={foreground} align="center">
        {title}
      </AppText>
    </PressableButton>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: theme.sizes.button,
    paddingHorizontal: theme.spacing.md,
    paddingVertical: theme.spacing.xs,
    borderRadius: theme.radii.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
});
