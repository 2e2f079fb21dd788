import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {BenchmarkTrend} from '../services/verdict';
import FigureTile from './FigureTile';
import TileRow from './TileRow';

type RegimeTilesProps = {benchmarkTrends: readonly BenchmarkTrend[]};

export default function RegimeTiles({
  benchmarkTrends,
}: RegimeTilesProps): ReactElement {
  const {t} = useTranslation();

  return (
    <TileRow>
      {benchmarkTrends.map(({benchmarkId, direction}) => (
        <FigureTile
          key={benchmarkId}
          figureId="regime"
          label={t(`benchmarks.${benchmarkId}`)}
          value={t(`directions.${direction}`)}
          arrow={{
            direction,
            color: direction === 'up' ? 'priceUp' : 'priceDown',
          }}
        />
      ))}
    </TileRow>
  );
}
