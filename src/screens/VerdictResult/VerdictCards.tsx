import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {FailureKind} from '../../api/failure';
import Banner from '../../components/Banner';
import Disclaimer from '../../components/Disclaimer';
import StaleBanner from '../../components/StaleBanner';
import {
  classifyMoveSize,
  getVerdictCurrentAt,
  type StoredVerdict,
} from '../../services/verdict';
import {formatMoveMultiple} from '../../utils/formatMove';
import ChartCard from './PriceChart/ChartCard';
import ConditionsCard from './Conditions/ConditionsCard';
import HeadlinesCard from './HeadlinesCard';
import TrackRecordCard from './TrackRecordCard';
import ValueViewCard from './ValueViewCard';

type VerdictCardsProps = {
  storedVerdict: StoredVerdict;
  failure: FailureKind | null;
  onRetry: () => void;
};

export default function VerdictCards({
  storedVerdict,
  failure,
  onRetry,
}: VerdictCardsProps): ReactElement {
  const {t} = useTranslation();
  const {quote, verdict} = storedVerdict;

  return (
    <>
      {failure && (
        <StaleBanner
          failure={failure}
          subject="verdict"
          onRetry={onRetry}
          currentAt={getVerdictCurrentAt(storedVerdict)}
        />
      )}
      {quote.zScore !== null &&
        classifyMoveSize(quote.zScore) === 'extreme' && (
          <Banner
            icon="warning-outline"
            tone="danger"
            title={t('verdict.extremeTitle')}
            description={t('verdict.extremeDescription', {
              multiple: formatMoveMultiple(quote.zScore),
            })}
          />
        )}
      <ValueViewCard verdict={verdict} />
      <ChartCard storedVerdict={storedVerdict} />
      <ConditionsCard asset={quote.asset} verdict={verdict} />
      <TrackRecordCard quote={quote} />
      <HeadlinesCard symbol={quote.symbol} />
      <Disclaimer />
    </>
  );
}
