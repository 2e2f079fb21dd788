import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import AppText from '../../components/AppText';
import type {IconName} from '../../components/Icon';
import RadioIndicator from '../../components/RadioIndicator';
import Sheet from '../../components/Sheet';
import PressableButton from '../../components/PressableButton';
import theme from '../../constants/theme';
import SettingsRow from './SettingsRow';

type ChoiceRowProps<Value extends string> = {
  icon: IconName;
  title: string;
  options: readonly Value[];
  value: Value;
  getOptionLabel: (option: Value) => string;
  onChange: (option: Value) => void;
};

/** A settings row that opens its options in a sheet. */
export default function ChoiceRow<Value extends string>({
  icon,
  title,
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
        title={title}
        value={getOptionLabel(value)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          <View role="radiogroup" aria-label={title}>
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
