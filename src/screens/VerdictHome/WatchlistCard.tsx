import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useWatchlistQuotes} from '../../api/useWatchlistQuotes';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import FavoriteRow from '../../components/FavoriteRow';
import IconMessage from '../../components/IconMessage';
import RowList from '../../components/RowList';
import TextButton from '../../components/TextButton';
import WatchlistStaleBanner from '../../components/WatchlistStaleBanner';
import useWatchlistAge from '../../hooks/useWatchlistAge';
import {selectSortedFavorites, useAppSelector} from '../../store';

const MAX_ROW_COUNT = 3;

export default function WatchlistCard(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const favorites = useAppSelector(selectSortedFavorites);
  const {failedSymbols, failure, refetch} = useWatchlistQuotes();
  const age = useWatchlistAge();

  if (favorites.length === 0) {
    return (
      <Card title={t('home.watchlist')}>
        <IconMessage
          icon="star-outline"
          title={t('watchlist.emptyTitle')}
          description={t('watchlist.emptyDescription')}
        />
      </Card>
    );
  }

  const seeAllButton = (
    <View style={styles.seeAll}>
      <TextButton
        title={t('home.seeAll')}
        onPress={() => navigation.navigate('Home', {screen: 'Watchlist'})}
      />
    </View>
  );

  return (
    <Card title={t('home.watchlist')} accessory={seeAllButton}>
      {failure && <WatchlistStaleBanner failure={failure} onRetry={refetch} />}
      <RowList>
        {favorites.slice(0, MAX_ROW_COUNT).map(({asset}) => (
          <FavoriteRow
            key={asset.symbol}
            asset={asset}
            hasFailed={failedSymbols.includes(asset.symbol)}
            isLoading={failure === null}
            isVisible
          />
        ))}
      </RowList>
      {age && !failure && (
        <AppText variant="caption" color="textSecondary">
          {t('home.pricesUpdated', {age})}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  // The touch target is taller than the title row.
  seeAll: {marginVertical: -10},
});
