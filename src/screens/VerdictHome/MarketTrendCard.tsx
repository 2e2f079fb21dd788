import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useMarketConditions} from '../../api/useMarketConditions';
import Badge from '../../components/Badge';
import Card from '../../components/Card';
import LoadingRegion from '../../components/LoadingRegion';
import MacroTiles from '../../components/MacroTiles';
import RegimeTiles from '../../components/RegimeTiles';
import RetryMessage from '../../components/RetryMessage';
import Skeleton from '../../components/Skeleton';
import theme from '../../constants/theme';
import {MAX_MACRO_PENALTY, MIN_REGIME_SCORE} from '../../services/verdict';

export default function MarketTrendCard(): ReactElement {
  const {t} = useTranslation();
  const {regime, macro, failure, isPending, isFetching, refetch} =
    useMarketConditions();
  const title = t('home.marketTrend');

  if (isPending) {
    return (
      <Card title={title}>
        <LoadingRegion>
          <Skeleton height={118} radius={theme.radii.control} />
        </LoadingRegion>
      </Card>
    );
  }
  if (regime === null || macro === null) {
    const failureKind = failure ?? 'unavailable';
    return (
      <Card title={title}>
        <RetryMessage
          title={t(`errors.${failureKind}.title`)}
          description={t(`errors.${failureKind}.description`)}
          isRetrying={isFetching}
          onRetry={refetch}
        />
      </Card>
    );
  }

  const isSupportive =
    regime.regimeScore >= MIN_REGIME_SCORE &&
    macro.macroPenalty <= MAX_MACRO_PENALTY;
  const conditionBadge = isSupportive ? (
    <Badge label={t('home.supportive')} tone="positive" />
  ) : (
    <Badge label={t('home.cautious')} tone="warning" />
  );

  return (
    <Card
      title={title}
      accessory={
        failure ? (
          <Badge
            label={t('watchlist.notUpdated')}
            icon="cloud-offline-outline"
          />
        ) : (
          conditionBadge
        )
      }>
      <View style={styles.tiles}>
        <RegimeTiles benchmarkTrends={regime.benchmarkTrends} />
        <MacroTiles macroInputs={macro.macroInputs} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  tiles: {gap: 6},
});
