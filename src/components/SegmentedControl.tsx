import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import theme from '../constants/theme';
import {useServices} from '../contexts/ServicesContext';
import {useColors} from '../contexts/ThemeContext';
import useIsLargeText from '../hooks/useIsLargeText';
import AppText from './AppText';
import type {OptionPickerProps} from './OptionPickerProps';
import PressableButton from './PressableButton';

export default function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  getOptionLabel,
  onChange,
}: OptionPickerProps<Value>): ReactElement {
  const colors = useColors();
  const {triggerHaptic} = useServices();
  const isStacked = useIsLargeText() && options.length > 2;

  function selectOption(option: Value): void {
    if (option !== value) {
      triggerHaptic('selection');
      onChange(option);
    }
  }

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[
        styles.track,
        !isStacked && styles.row,
        {backgroundColor: colors.track},
      ]}>
      {options.map(option => (
        <PressableButton
          key={option}
          role="radio"
          aria-checked={option === value}
          onPress={() => selectOption(option)}
          style={[
            styles.segment,
            {
              borderColor: colors.track,
              backgroundColor:
                option === value ? colors.selectedSegment : colors.track,
            },
          ]}>
          <AppText
            weight="semiBold"
            align="center"
            color={option === value ? 'text' : 'textSecondary'}>
            {getOptionLabel(option)}
          </AppText>
        </PressableButton>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {borderRadius: theme.radii.control},
  row: {flexDirection: 'row'},
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: theme.spacing.sm,
    borderRadius: theme.radii.control,
    borderWidth: 3,
  },
});
