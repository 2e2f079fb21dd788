import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {Asset} from '../api/types';
import theme from '../constants/theme';
import useFavoriteActions from '../hooks/useFavoriteActions';
import useIsLargeText from '../hooks/useIsLargeText';
import useIsNarrowWindow from '../hooks/useIsNarrowWindow';
import useLanguage from '../hooks/useLanguage';
import {selectQuote, useAppSelector} from '../store';
import {getDisplayName, getTicker} from '../utils/formatAsset';
import {formatPrice} from '../utils/formatNumber';
import AppText from './AppText';
import Badge from './Badge';
import {getChangeColor} from './changeDirection';
import ChangeText from './ChangeText';
import FavoriteVerdictBadge from './FavoriteVerdictBadge';
import IconBadge from './IconBadge';
import Skeleton from './Skeleton';
import Sparkline from './Sparkline';
import PressableButton from './PressableButton';

export type FavoriteRowProps = {
  asset: Asset;
  /** Whether the last request failed for this symbol alone. */
  hasFailed: boolean;
  /** Whether a missing price may still arrive. */
  isLoading: boolean;
  isVisible: boolean;
  /** Releasing a swipe, or pressing the row to close it, does not open the asset. */
  isSwiped?: boolean;
};

export default function FavoriteRow({
  asset,
  hasFailed,
  isLoading,
  isVisible,
  isSwiped = false,
}: FavoriteRowProps): ReactElement {
  const {t} = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const hasMonogram = !useIsNarrowWindow() && !isLargeText;
  const {removeFromWatchlist} = useFavoriteActions(asset);
  const quote = useAppSelector(state => selectQuote(state, asset.symbol));
  const name = getDisplayName(asset, language);
  const status = quote?.status ?? 'active';
  const closes = (status === 'active' && quote?.recentCloses) || [];

  return (
    <PressableButton
      testID={`favorite-${asset.symbol}`}
      accessibilityActions={[{name: 'delete', label: t('watchlist.remove')}]}
      onAccessibilityAction={removeFromWatchlist}
      onPress={
        isSwiped ? undefined : () => navigation.navigate('MoveDetail', {asset})
      }
      style={[styles.row, isLargeText && styles.stackedRow]}>
      {hasMonogram && <IconBadge monogramOf={name} />}
      <View style={[styles.names, !isLargeText && styles.fill]}>
        <AppText variant="row" numberOfLines={2}>
          {name}
        </AppText>
        <View style={styles.details}>
          <AppText variant="caption" color="textSecondary">
            {getTicker(asset)}
          </AppText>
          {status !== 'active' && (
            <Badge label={t(`tradingStatus.${status}`)} tone="danger" />
          )}
          {status === 'active' && hasFailed && (
            <Badge label={t('watchlist.notUpdated')} tone="danger" />
          )}
          {status === 'active' && !hasFailed && (
            <FavoriteVerdictBadge symbol={asset.symbol} isVisible={isVisible} />
          )}
        </View>
      </View>
      {closes.length > 1 && !isLargeText && (
        <Sparkline
          closes={closes}
          width={48}
          height={24}
          color={getChangeColor((closes.at(-1) ?? 0) - (closes[0] ?? 0))}
        />
      )}
      <View style={[styles.figures, isLargeText && styles.stackedFigures]}>
        {!quote && isLoading && !hasFailed ? (
          <Skeleton width={72} height={32} />
        ) : (
          <AppText
            weight="semiBold"
            color={hasFailed ? 'textSecondary' : 'text'}>
            {quote ? formatPrice(quote.price, asset.currency, language) : '—'}
          </AppText>
        )}
        {quote && status === 'active' && (
          <ChangeText changePct={quote.changePct} />
        )}
      </View>
    </PressableButton>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: 10,
    paddingVertical: theme.spacing.md,
  },
  stackedRow: {flexDirection: 'column', alignItems: 'stretch'},
  names: {gap: 2},
  fill: {flex: 1},
  details: {
    minHeight: 20,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
  },
  figures: {minWidth: 76, alignItems: 'flex-end', gap: 2},
  stackedFigures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: theme.spacing.md,
  },
});
