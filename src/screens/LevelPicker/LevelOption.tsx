import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import type {Level} from '../../api/types';
import type {IconName} from '../../components/Icon';
import IconMessage from '../../components/IconMessage';
import RadioIndicator from '../../components/RadioIndicator';
import PressableButton from '../../components/PressableButton';
import theme from '../../constants/theme';
import {useColors} from '../../contexts/ThemeContext';

const LEVEL_ICONS: Record<Level, IconName> = {
  beginner: 'leaf-outline',
  intermediate: 'trending-up-outline',
  expert: 'analytics-outline',
};

type LevelOptionProps = {
  level: Level;
  isSelected: boolean;
  onPress: () => void;
};

export default function LevelOption({
  level,
  isSelected,
  onPress,
}: LevelOptionProps): ReactElement {
  const {t} = useTranslation();
  const colors = useColors();

  return (
    <PressableButton
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[
        styles.option,
        isSelected && styles.selected,
        {
          backgroundColor: colors.surface,
          borderColor: isSelected ? colors.primary : colors.border,
        },
      ]}>
      <IconMessage
        icon={LEVEL_ICONS[level]}
        title={t(`levels.${level}`)}
        description={t(`levelPicker.descriptions.${level}`)}
        action={<RadioIndicator isSelected={isSelected} />}
      />
    </PressableButton>
  );
}

const styles = StyleSheet.create({
  option: {
    borderRadius: theme.radii.card,
    borderWidth: 1,
    paddingHorizontal: 16,
    paddingVertical: 14,
  },
  // The padding gives up what the thicker border takes, so that the content does not move.
  selected: {borderWidth: 2, paddingHorizontal: 15, paddingVertical: 13},
});
