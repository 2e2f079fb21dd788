import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import theme from '../constants/theme';
import AppText from './AppText';
import SampleDataBadge from './SampleDataBadge';
import ScreenStatusBar from './ScreenStatusBar';

type TabScreenProps = {
  title: string;
  subtitle: string;
  accessory?: ReactNode;
  children: ReactNode;
};

/** A tab with a large fixed title above its scrolling content. */
export default function TabScreen({
  title,
  subtitle,
  accessory,
  children,
}: TabScreenProps): ReactElement {
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.screen, {paddingTop: insets.top}]}>
      <ScreenStatusBar />
      <View style={styles.header}>
        <View style={styles.titleRow}>
          <AppText variant="screenTitle" role="heading">
            {title}
          </AppText>
          {accessory}
        </View>
        <View style={styles.subtitleRow}>
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
          <SampleDataBadge />
        </View>
      </View>
      {children}
    </View>
  );
}

export const tabContentStyle = {
  flexGrow: 1,
  padding: theme.spacing.lg,
  paddingTop: 0,
  gap: theme.spacing.md,
};

const styles = StyleSheet.create({
  screen: {flex: 1},
  header: {
    gap: 2,
    paddingLeft: theme.spacing.header,
    paddingRight: theme.spacing.lg,
    paddingVertical: theme.spacing.md,
  },
  titleRow: {
    minHeight: theme.sizes.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: theme.spacing.sm,
  },
  subtitleRow: {
    minHeight: 20,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: theme.spacing.sm,
  },
});
