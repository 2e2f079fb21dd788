import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import RegimeTiles from '../../../components/RegimeTiles';
import {MIN_REGIME_SCORE, type Verdict} from '../../../services/verdict';
import {formatPercent, formatSignedNumber} from '../../../utils/formatNumber';
import Condition from './Condition';

/** A benchmark that turns up changes its −1 to +1. */
const SCORE_GAIN_PER_BENCHMARK = 2;

type RegimeConditionProps = {verdict: Verdict};

export default function RegimeCondition({
  verdict,
}: RegimeConditionProps): ReactElement {
  const {t} = useTranslation();
  const {conditions, regimeScore, benchmarkTrends} = verdict;
  const neededCount = Math.ceil(
    (MIN_REGIME_SCORE - regimeScore) / SCORE_GAIN_PER_BENCHMARK,
  );
  const gapLines = benchmarkTrends
    .filter(({direction}) => direction === 'down')
    .map(({benchmarkId, sma50GapPct}) =>
      t('conditions.regime.benchmarkGap', {
        name: t(`benchmarks.${benchmarkId}`),
        gap: formatPercent(Math.abs(sma50GapPct)),
      }),
    );

  return (
    <Condition
      figureId="regime"
      title={t('conditions.regime.title')}
      value={formatSignedNumber(regimeScore)}
      requirement={t('conditions.regime.requirement')}
      isMet={conditions.regime}
      remedyLines={[t('conditions.regime.remedy', {neededCount}), ...gapLines]}>
      <RegimeTiles benchmarkTrends={benchmarkTrends} />
    </Condition>
  );
}
