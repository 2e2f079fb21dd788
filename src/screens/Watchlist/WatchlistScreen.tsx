import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';

import Chip from '../../components/Chip';
import MessageState from '../../components/MessageState';
import StorageErrorBanner from '../../components/StorageErrorBanner';
import TabScreen, {tabContentStyle} from '../../components/TabScreen';

import useWatchlistAge from '../../hooks/useWatchlistAge';
import {
  MAX_FAVORITE_COUNT,
  selectFavorites,
  selectSettings,
  setWatchlistSort,
  useAppDispatch,
  useAppSelector,
} from '../../store';

import FavoriteList from './FavoriteList';

function SortButton(): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const sort = useAppSelector(state => selectSettings(state).watchlistSort);
  const label = t(`watchlist.sorts.${sort}`);

  return (
    <Chip
      icon="swap-vertical"
      label={label}
      accessibilityLabel={t('watchlist.sortLabel', {sort: label})}
      onPress={() =>
        dispatch(setWatchlistSort(sort === 'added' ? 'change' : 'added'))
      }
    />
  );
}

export default function WatchlistScreen(): ReactElement {
  const {t} = useTranslation();

  const navigation = useNavigation();

  const favoriteCount = useAppSelector(state => selectFavorites(state).length);
  const age = useWatchlistAge();
  const subtitleParts = [
    t(
      favoriteCount < MAX_FAVORITE_COUNT ? 'watchlist.count' : 'watchlist.full',
      {favoriteCount, maxCount: MAX_FAVORITE_COUNT},
    ),
    age && t('watchlist.updated', {age}),
  ];

  return (
    <TabScreen
      title={t('tabs.Watchlist')}
      subtitle={subtitleParts.filter(Boolean).join(' · ')}
      accessory={favoriteCount > 1 && <SortButton />}>
      {favoriteCount > 0 ? (
        <FavoriteList />
      ) : (
        <ScrollView contentContainerStyle={tabContentStyle}>
          <StorageErrorBanner />
          <MessageState
            pose="idle"
            title={t('watchlist.emptyTitle')}
            description={t('watchlist.emptyDescription')}
            action={{
              title: t('watchlist.find'),
              onPress: () => navigation.navigate('Home', {screen: 'Verdict'}),
            }}
          />
        </ScrollView>
      )}
    </TabScreen>
  );
}
