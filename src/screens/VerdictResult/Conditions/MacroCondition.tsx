import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import MacroTiles from '../../../components/MacroTiles';
import {
  DXY_WARNING_RISE_PCT,
  MAX_MACRO_PENALTY,
  US10Y_WARNING_RISE_POINTS,
  VIX_WARNING_LEVEL,
  type Verdict,
} from '../../../services/verdict';
import {formatSignedNumber} from '../../../utils/formatNumber';
import Condition from './Condition';

const WARNING_THRESHOLDS = {
  VIX: VIX_WARNING_LEVEL,
  US10Y: US10Y_WARNING_RISE_POINTS,
  DXY: DXY_WARNING_RISE_PCT,
};

type MacroConditionProps = {verdict: Verdict};

export default function MacroCondition({
  verdict,
}: MacroConditionProps): ReactElement {
  const {t} = useTranslation();
  const {conditions, macroPenalty, macroInputs} = verdict;
  const thresholdLines = macroInputs
    .filter(({isWarning}) => isWarning)
    .map(({seriesId, change20d}) =>
      t(`conditions.macro.${seriesId}`, {
        threshold: WARNING_THRESHOLDS[seriesId],
        change: formatSignedNumber(change20d, 2),
      }),
    );

  return (
    <Condition
      figureId="macro"
      title={t('conditions.macro.title')}
      value={t('conditions.macro.warnings', {count: macroPenalty})}
      requirement={t('conditions.macro.requirement')}
      isMet={conditions.macro}
      remedyLines={[
        t('conditions.macro.remedy', {
          neededCount: macroPenalty - MAX_MACRO_PENALTY,
        }),
        ...thresholdLines,
      ]}>
      <MacroTiles macroInputs={macroInputs} />
    </Condition>
  );
}
