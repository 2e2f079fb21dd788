import {useCallback, useState, type ReactElement} from 'react';
import {FlatList, StyleSheet, View, type ViewToken} from 'react-native';

import {useWatchlistQuotes} from '../../api/useWatchlistQuotes';
import PullToRefresh from '../../components/PullToRefresh';
import StorageErrorBanner from '../../components/StorageErrorBanner';
import WatchlistStaleBanner from '../../components/WatchlistStaleBanner';
import theme from '../../constants/theme';
import {
  selectSortedFavorites,
  selectStorageError,
  useAppSelector,
} from '../../store';
import SwipeableFavorite from './SwipeableFavorite';

/** A row that only flies past does not request its verdict. */
const VIEWABILITY_CONFIG = {
  itemVisiblePercentThreshold: 10,
  minimumViewTime: 150,
};

export default function FavoriteList(): ReactElement {
  const favorites = useAppSelector(selectSortedFavorites);
  const hasStorageError = useAppSelector(selectStorageError) !== null;
  const {failedSymbols, failure, refetch} = useWatchlistQuotes();
  const [visibleSymbols, setVisibleSymbols] = useState<string[]>([]);
  const updateVisibleSymbols = useCallback(
    ({viewableItems}: {viewableItems: ViewToken[]}) =>
      setVisibleSymbols(viewableItems.map(({key}) => key)),
    [],
  );

  return (
    <FlatList
      testID="favorite-list"
      data={favorites}
      keyExtractor={({asset}) => asset.symbol}
      renderItem={({item: {asset}, index}) => (
        <SwipeableFavorite
          asset={asset}
          hasFailed={failedSymbols.includes(asset.symbol)}
          isLoading={failure === null}
          isVisible={visibleSymbols.includes(asset.symbol)}
          isFirst={index === 0}
          isLast={index === favorites.length - 1}
        />
      )}
      ListHeaderComponent={
        <View style={(failure !== null || hasStorageError) && styles.banners}>
          <StorageErrorBanner />
          {failure && (
            <WatchlistStaleBanner failure={failure} onRetry={refetch} />
          )}
        </View>
      }
      onViewableItemsChanged={updateVisibleSymbols}
      viewabilityConfig={VIEWABILITY_CONFIG}
      refreshControl={<PullToRefresh onRefresh={refetch} />}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {padding: theme.spacing.lg, paddingTop: 0},
  banners: {gap: theme.spacing.md, marginBottom: theme.spacing.md},
});
