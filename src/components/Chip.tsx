import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import theme from '../constants/theme';
import {useColors} from '../contexts/ThemeContext';
import AppText from './AppText';
import Icon, {type IconName} from './Icon';
import PressableButton from './PressableButton';

type ChipProps = {
  label: string;
  onPress: () => void;
  icon?: IconName;
  /** Makes the chip one option of a radio group. */
  isSelected?: boolean;
  accessibilityLabel?: string;
};

export default function Chip({
  label,
  onPress,
  icon,
  isSelected,
  accessibilityLabel,
}: ChipProps): ReactElement {
  const colors = useColors();
  const isOption = isSelected !== undefined;
  const fill = isSelected
    ? {
        backgroundColor: colors.inverseSurface,
        borderColor: colors.inverseSurface,
      }
    : {backgroundColor: colors.surface, borderColor: colors.border};

  return (
    <PressableButton
      role={isOption ? 'radio' : 'button'}
      aria-checked={isSelected}
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={[styles.chip, isOption && styles.option, fill]}>
      {icon && <Icon name={icon} size={16} color="text" />}
      <AppText
        weight="semiBold"
        color={isSelected ? 'onInverse' : 'text'}
        numberOfLines={1}>
        {label}
      </AppText>
    </PressableButton>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: 280,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 10,
    borderRadius: theme.radii.pill,
    borderWidth: 1,
  },
  // Options share the row's width.
  option: {flexGrow: 1, paddingHorizontal: 7},
});
