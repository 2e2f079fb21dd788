import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {MacroSeriesId} from '../api/types';
import type {MacroInput} from '../services/verdict';
import {formatNumber, formatPercent} from '../utils/formatNumber';
import {getDirection} from './changeDirection';
import FigureTile from './FigureTile';
import TileRow from './TileRow';

// VIX keeps two decimals, so that 25.04 does not read as 25.0 beside its warning.
const VALUE_FORMATTERS: Record<MacroSeriesId, (value: number) => string> = {
  VIX: value => formatNumber(value, 2),
  US10Y: value => formatPercent(value, 2),
  DXY: value => formatNumber(value, 1),
};

type MacroTilesProps = {macroInputs: readonly MacroInput[]};

export default function MacroTiles({
  macroInputs,
}: MacroTilesProps): ReactElement {
  const {t} = useTranslation();

  return (
    <TileRow>
      {macroInputs.map(({seriesId, value, change20d, isWarning}) => {
        const direction = getDirection(change20d);
        return (
          <FigureTile
            key={seriesId}
            figureId={seriesId}
            label={t(`macroSeries.${seriesId}`)}
            value={VALUE_FORMATTERS[seriesId](value)}
            arrow={{
              direction,
              color: isWarning ? 'danger' : 'textSecondary',
              label: t(`directions.${direction}`),
            }}
            isWarning={isWarning}
          />
        );
      })}
    </TileRow>
  );
}
