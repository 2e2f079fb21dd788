import {useNavigation} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import theme from '../constants/theme';
import AppText from './AppText';
import IconButton from './IconButton';
import ScreenStatusBar from './ScreenStatusBar';

export type TitleBarProps = {
  title: string;
  subtitle?: string;
  /** Shown at the end of the bar. */
  accessory?: ReactNode;
  isOverHeader?: boolean;
};

/** The top of a pushed screen: a back button and the title. */
export default function TitleBar({
  title,
  subtitle,
  accessory,
  isOverHeader = false,
}: TitleBarProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const color = isOverHeader ? 'onHeader' : 'text';

  return (
    <View style={[styles.bar, {paddingTop: insets.top + theme.spacing.sm}]}>
      <ScreenStatusBar isOverHeader={isOverHeader} />
      <IconButton
        icon="chevron-back"
        label={t('common.back')}
        color={color}
        onPress={navigation.goBack}
      />
      <View style={styles.titles}>
        <AppText variant="row" color={color} role="heading" numberOfLines={2}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText
            variant="caption"
            color={isOverHeader ? 'onHeaderSecondary' : 'textSecondary'}>
            {subtitle}
          </AppText>
        )}
      </View>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: theme.spacing.sm,
    paddingBottom: theme.spacing.xs,
  },
  titles: {flex: 1, marginRight: theme.spacing.sm},
});
