import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Asset} from '../../../api/types';
import AppText from '../../../components/AppText';
import ProgressBar from '../../../components/ProgressBar';
import useLanguage from '../../../hooks/useLanguage';
import {MIN_TREND_SCORE, type DetailedVerdict} from '../../../services/verdict';
import {formatTickPrice} from '../../../utils/formatNumber';
import Condition from './Condition';

type TrendConditionProps = {asset: Asset; verdict: DetailedVerdict};

export default function TrendCondition({
  asset,
  verdict,
}: TrendConditionProps): ReactElement {
  const {t} = useTranslation();
  const language = useLanguage();
  const {conditions, trendScore, trendTargetPrice, isShortHistory} = verdict;
  const remedy =
    trendTargetPrice === null
      ? t('conditions.trend.noTarget')
      : t('conditions.trend.target', {
          price: formatTickPrice(trendTargetPrice, asset, language),
        });

  return (
    <Condition
      figureId="trendScore"
      title={t('conditions.trend.title')}
      value={`${trendScore} / 100`}
      requirement={t('conditions.trend.requirement', {score: MIN_TREND_SCORE})}
      isMet={conditions.trend}
      remedyLines={[remedy]}>
      <ProgressBar
        fillPct={trendScore}
        markerPct={MIN_TREND_SCORE}
        color={conditions.trend ? 'primary' : 'danger'}
      />
      {isShortHistory && (
        <AppText variant="caption" color="textSecondary">
          {t('verdict.shortHistoryNote')}
        </AppText>
      )}
    </Condition>
  );
}
