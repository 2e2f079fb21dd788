import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Asset} from '../../../api/types';
import AppText from '../../../components/AppText';
import Badge from '../../../components/Badge';
import Card from '../../../components/Card';
import RowList from '../../../components/RowList';
import {DECISION_TONES} from '../../../components/tones';
import useLanguage from '../../../hooks/useLanguage';
import type {DetailedVerdict} from '../../../services/verdict';
import {formatTickPrice} from '../../../utils/formatNumber';
import MacroCondition from './MacroCondition';
import RegimeCondition from './RegimeCondition';
import RiskCondition from './RiskCondition';
import TrendCondition from './TrendCondition';

type ConditionsCardProps = {asset: Asset; verdict: DetailedVerdict};

export default function ConditionsCard({
  asset,
  verdict,
}: ConditionsCardProps): ReactElement {
  const {t} = useTranslation();
  const language = useLanguage();
  const metCount = Object.values(verdict.conditions).filter(Boolean).length;

  return (
    <Card
      title={t(`conditions.title.${verdict.decision}`)}
      accessory={
        <Badge
          label={t('conditions.metCount', {metCount})}
          tone={DECISION_TONES[verdict.decision]}
        />
      }>
      {verdict.decision === 'pass' && (
        <AppText variant="caption" color="textSecondary">
          {t('verdict.checkAgainNote', {
            price: formatTickPrice(verdict.entryCeiling, asset, language),
          })}
        </AppText>
      )}
      <RowList>
        <TrendCondition asset={asset} verdict={verdict} />
        <RegimeCondition verdict={verdict} />
        <MacroCondition verdict={verdict} />
        <RiskCondition verdict={verdict} />
      </RowList>
    </Card>
  );
}
