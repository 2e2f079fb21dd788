import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import AppText from '../../components/AppText';
import type {IconName} from '../../components/Icon';
import type {OptionPickerProps} from '../../components/OptionPickerProps';
import RadioIndicator from '../../components/RadioIndicator';
import Sheet from '../../components/Sheet';
import PressableButton from '../../components/PressableButton';
import theme from '../../constants/theme';
import SettingsRow from './SettingsRow';

type ChoiceRowProps<Value extends string> = OptionPickerProps<Value> & {
  icon: IconName;
};

/** A settings row that opens its options in a sheet. */
export default function ChoiceRow<Value extends string>({
  icon,
  label,
  options,
  value,
  getOptionLabel,
  onChange,
}: ChoiceRowProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  function selectOption(option: Value): void {
    setIsOpen(false);
    onChange(option);
  }

  return (
    <>
      <SettingsRow
        icon={icon}
        title={label}
        value={getOptionLabel(value)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          <View role="radiogroup" aria-label={label}>
            {options.map(option => (
              <PressableButton
                key={option}
                role="radio"
                aria-checked={option === value}
                onPress={() => selectOption(option)}
                style={styles.option}>
                <AppText variant="row">{getOptionLabel(option)}</AppText>
                <RadioIndicator isSelected={option === value} />
              </PressableButton>
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: theme.sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
