import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {Quote} from '../../api/types';
import useFailure from '../../api/useFailure';
import {useTrackRecord} from '../../api/useTrackRecord';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import ChangeText from '../../components/ChangeText';
import IconMessage from '../../components/IconMessage';
import LoadingRegion from '../../components/LoadingRegion';
import RetryMessage from '../../components/RetryMessage';
import Skeleton from '../../components/Skeleton';
import TileRow from '../../components/TileRow';
import theme from '../../constants/theme';
import useLanguage from '../../hooks/useLanguage';
import {
  MIN_SUMMARY_DAY_COUNT,
  type Backtest,
  type DecisionSummary,
} from '../../services/backtest';
import type {Decision} from '../../services/verdict';
import {getSentenceName} from '../../utils/formatAsset';
import {formatNumber, formatPercent} from '../../utils/formatNumber';

/** Medians closer than this, in percentage points, read as about the same. */
const MIN_MEDIAN_DIFFERENCE = 0.1;

/** Returns the decision whose days did better, or null when a group has too few days. */
function compareDecisions({buy, pass}: Backtest): Decision | 'equal' | null {
  if (buy.statistics === null || pass.statistics === null) {
    return null;
  }
  const difference =
    buy.statistics.medianChangePct - pass.statistics.medianChangePct;
  if (Math.abs(difference) < MIN_MEDIAN_DIFFERENCE) {
    return 'equal';
  }
  return difference > 0 ? 'buy' : 'pass';
}

type OutcomeProps = {decision: Decision; summary: DecisionSummary};

function Outcome({
  decision,
  summary: {dayCount, statistics},
}: OutcomeProps): ReactElement {
  const {t} = useTranslation();

  return (
    <View accessible style={styles.outcome}>
      <AppText variant="caption" color="textSecondary">
        {t(`trackRecord.after.${decision}`)}
      </AppText>
      {statistics ? (
        <ChangeText
          changePct={statistics.medianChangePct}
          decimalCount={1}
          variant="cardTitle"
          weight="extraBold"
        />
      ) : (
        <AppText variant="cardTitle" weight="semiBold" color="textSecondary">
          {t('trackRecord.tooFew')}
        </AppText>
      )}
      <AppText variant="caption" color="textSecondary">
        {statistics
          ? t('trackRecord.outcome', {
              dayCount: formatNumber(dayCount),
              positiveShare: formatPercent(statistics.positiveReturnPct, 0),
            })
          : t('trackRecord.tooFewDetail', {
              dayCount,
              minDayCount: MIN_SUMMARY_DAY_COUNT,
            })}
      </AppText>
    </View>
  );
}

type TrackRecordCardProps = {quote: Quote};

function TrackRecordContent({quote}: TrackRecordCardProps): ReactElement {
  const {t} = useTranslation();
  const language = useLanguage();
  const {data: backtest, error, isFetching, refetch} = useTrackRecord(quote);
  const failure = useFailure(error);

  if (!backtest && failure) {
    return (
      <RetryMessage
        title={t(`errors.${failure}.title`)}
        description={t(`errors.${failure}.description`)}
        isRetrying={isFetching}
        onRetry={refetch}
      />
    );
  }
  if (!backtest) {
    return (
      <LoadingRegion>
        <Skeleton height={32} />
        <Skeleton height={80} radius={theme.radii.control} />
      </LoadingRegion>
    );
  }
  if (backtest.buy.statistics === null && backtest.pass.statistics === null) {
    return (
      <IconMessage
        icon="calendar-outline"
        tone="neutral"
        title={t('trackRecord.tooLittleTitle')}
        description={t('trackRecord.tooLittleDescription')}
      />
    );
  }

  const comparison = compareDecisions(backtest);
  return (
    <>
      <AppText variant="caption" color="textSecondary">
        {t('trackRecord.method', {
          name: getSentenceName(quote.asset, language),
        })}
      </AppText>
      <TileRow>
        <Outcome decision="buy" summary={backtest.buy} />
        <Outcome decision="pass" summary={backtest.pass} />
      </TileRow>
      {comparison && (
        <AppText weight="semiBold">
          {t(`trackRecord.comparison.${comparison}`)}
        </AppText>
      )}
      <AppText variant="caption" color="textSecondary">
        {t('trackRecord.caveat')}
      </AppText>
    </>
  );
}

export default function TrackRecordCard({
  quote,
}: TrackRecordCardProps): ReactElement {
  const {t} = useTranslation();

  return (
    <Card title={t('trackRecord.title')}>
      <TrackRecordContent quote={quote} />
    </Card>
  );
}

const styles = StyleSheet.create({
  outcome: {gap: 2, paddingVertical: 6},
});
