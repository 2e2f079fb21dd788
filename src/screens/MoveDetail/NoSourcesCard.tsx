import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useMarketConditions} from '../../api/useMarketConditions';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import IconMessage from '../../components/IconMessage';
import RegimeTiles from '../../components/RegimeTiles';
import RetryMessage from '../../components/RetryMessage';

type NoSourcesCardProps = {
  hasNewsFailed: boolean;
  hasDisclosureFailed: boolean;
  isRetrying: boolean;
  onRetry: () => void;
};

/** Tells a quiet day from a failed feed, and shows the regime as the remaining evidence. */
export default function NoSourcesCard({
  hasNewsFailed,
  hasDisclosureFailed,
  isRetrying,
  onRetry,
}: NoSourcesCardProps): ReactElement {
  const {t} = useTranslation();
  const {regime} = useMarketConditions();

  return (
    <Card>
      {hasNewsFailed ? (
        <RetryMessage
          title={t('move.newsFailed')}
          description={t('move.newsFailedDetail')}
          isRetrying={isRetrying}
          onRetry={onRetry}
        />
      ) : (
        <IconMessage
          icon="newspaper-outline"
          title={t('move.noNews')}
          description={t('move.noNewsDetail')}
        />
      )}
      {hasDisclosureFailed && (
        <AppText variant="caption" color="warning">
          {t('move.disclosuresFailed')}
        </AppText>
      )}
      {regime && (
        <>
          <AppText variant="caption" color="textSecondary">
            {t('move.regimeCaption')}
          </AppText>
          <RegimeTiles benchmarkTrends={regime.benchmarkTrends} />
        </>
      )}
    </Card>
  );
}
