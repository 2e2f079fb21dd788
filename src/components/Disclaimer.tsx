import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import theme from '../constants/theme';
import AppText from './AppText';

export default function Disclaimer(): ReactElement {
  const {t} = useTranslation();

  return (
    <AppText
      variant="caption"
      color="textSecondary"
      align="center"
      style={styles.text}>
      {t('common.disclaimer')}
    </AppText>
  );
}

const styles = StyleSheet.create({
  text: {
    paddingHorizontal: theme.spacing.lg,
    paddingVertical: theme.spacing.xs,
  },
});
