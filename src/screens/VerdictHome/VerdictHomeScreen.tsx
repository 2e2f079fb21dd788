import type {ReactElement} from 'react';
import {ScrollView, StyleSheet} from 'react-native';

import StorageErrorBanner from '../../components/StorageErrorBanner';
import theme from '../../constants/theme';
import HomeSearch from './HomeSearch';
import MarketTrendCard from './MarketTrendCard';
import RecentSearches from './RecentSearches';
import WatchlistCard from './WatchlistCard';

export default function VerdictHomeScreen(): ReactElement {
  return (
    <HomeSearch>
      <ScrollView contentContainerStyle={styles.content}>
        <StorageErrorBanner />
        <RecentSearches />
        <MarketTrendCard />
        <WatchlistCard />
      </ScrollView>
    </HomeSearch>
  );
}

const styles = StyleSheet.create({
  content: {
    padding: theme.spacing.lg,
    paddingTop: theme.spacing.sm,
    gap: theme.spacing.md,
  },
});
