import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import FigureTile from '../../../components/FigureTile';
import TileRow from '../../../components/TileRow';
import useLanguage from '../../../hooks/useLanguage';
import {DRAWDOWN_LIMIT_PCT, type Verdict} from '../../../services/verdict';
import {formatDateWithYear} from '../../../utils/formatDate';
import {formatPercent} from '../../../utils/formatNumber';
import Condition from './Condition';

type RiskConditionProps = {verdict: Verdict};

export default function RiskCondition({
  verdict,
}: RiskConditionProps): ReactElement {
  const {t} = useTranslation();
  const language = useLanguage();
  const {
    conditions,
    volatility,
    maxDrawdown,
    drawdownPeakDate,
    drawdownTroughDate,
  } = verdict;
  const remedy = t('conditions.drawdown.remedy', {
    peakDate: formatDateWithYear(drawdownPeakDate, language),
    troughDate: formatDateWithYear(drawdownTroughDate, language),
  });

  return (
    <Condition
      figureId="drawdown"
      title={t('conditions.drawdown.title')}
      value={formatPercent(maxDrawdown)}
      requirement={t('conditions.drawdown.requirement', {
        limit: DRAWDOWN_LIMIT_PCT,
      })}
      isMet={conditions.drawdown}
      remedyLines={[remedy]}>
      <TileRow>
        <FigureTile
          figureId="volatility"
          label={t('conditions.drawdown.volatility')}
          value={t('conditions.drawdown.perYear', {
            percent: formatPercent(volatility),
          })}
        />
        <FigureTile
          figureId="drawdown"
          label={t('conditions.drawdown.maxDrawdown')}
          value={formatPercent(-maxDrawdown)}
          isWarning={!conditions.drawdown}
        />
      </TileRow>
    </Condition>
  );
}
