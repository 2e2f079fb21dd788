import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import theme from '../constants/theme';

type LoadingRegionProps = {children: ReactNode};

/** Groups skeletons into one element that a screen reader announces as loading. */
export default function LoadingRegion({
  children,
}: LoadingRegionProps): ReactElement {
  const {t} = useTranslation();

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={styles.region}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  region: {gap: theme.spacing.md},
});
