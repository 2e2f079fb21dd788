import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import AppText from '../../components/AppText';
import Mascot from '../../components/Mascot/Mascot';
import SampleDataBadge from '../../components/SampleDataBadge';
import theme from '../../constants/theme';
import useIsNarrowWindow from '../../hooks/useIsNarrowWindow';

export default function HomeGreeting(): ReactElement {
  const {t} = useTranslation();
  const isNarrowWindow = useIsNarrowWindow();

  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <SampleDataBadge isOverHeader />
        <AppText variant="screenTitle" color="onHeader" role="heading">
          {t('home.title')}
        </AppText>
        <AppText color="onHeaderSecondary">{t('home.subtitle')}</AppText>
      </View>
      <Mascot pose="searching" width={isNarrowWindow ? 92 : 116} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'flex-end'},
  text: {
    flex: 1,
    alignItems: 'flex-start',
    gap: 2,
    paddingBottom: theme.spacing.lg,
  },
});
