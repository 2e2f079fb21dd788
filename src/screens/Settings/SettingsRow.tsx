import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import AppText from '../../components/AppText';
import Icon, {type IconName} from '../../components/Icon';
import IconBadge from '../../components/IconBadge';
import PressableButton from '../../components/PressableButton';
import theme from '../../constants/theme';

type SettingsRowProps = {
  icon: IconName;
  title: string;
  value?: string;
  hasChevron?: boolean;
  onPress: () => void;
};

export default function SettingsRow({
  icon,
  title,
  value,
  hasChevron = true,
  onPress,
}: SettingsRowProps): ReactElement {
  return (
    <PressableButton onPress={onPress} style={styles.row}>
      <IconBadge icon={icon} />
      <View style={styles.text}>
        <AppText variant="row">{title}</AppText>
        {value !== undefined && (
          <AppText color="textSecondary">{value}</AppText>
        )}
      </View>
      {hasChevron && <Icon name="chevron-forward" size={18} />}
    </PressableButton>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.md,
    paddingVertical: theme.spacing.md,
  },
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: theme.spacing.sm,
  },
});
