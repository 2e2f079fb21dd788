import type {ReactElement} from 'react';

import type {Quote} from '../../api/types';
import {useMoveExplanation} from '../../api/useMoveExplanation';
import {useSources} from '../../api/useSources';
import {mergeSources} from '../../utils/sources';
import DriverCard from './DriverCard';
import GaugeCard from './GaugeCard';
import NoSourcesCard from './NoSourcesCard';
import SourcesCard from './SourcesCard';
import SummaryCard, {SummarySkeletonCard} from './SummaryCard';

type MoveCardsProps = {quote: Quote};

/** The summary, gauge, market comparison and sources. Only the first card waits for the summary. */
export default function MoveCards({quote}: MoveCardsProps): ReactElement {
  const {data, isPending, isError, isFetching, refetch} = useSources(
    quote.symbol,
  );
  const latestSources = data?.sources ?? [];
  const summary = useMoveExplanation(quote, latestSources.length > 0);
  const rows = mergeSources(summary.explanation?.sources ?? [], latestSources);
  const hasNewsFailed = data
    ? data.failedSourceKinds.includes('news')
    : isError;
  const hasDisclosureFailed =
    data?.failedSourceKinds.includes('disclosure') ?? false;

  return (
    <>
      {isPending && <SummarySkeletonCard />}
      {!isPending && rows.length > 0 && <SummaryCard {...summary} />}
      {!isPending && rows.length === 0 && (
        <NoSourcesCard
          hasNewsFailed={hasNewsFailed}
          hasDisclosureFailed={hasDisclosureFailed}
          isRetrying={isFetching}
          onRetry={refetch}
        />
      )}
      {quote.status === 'active' && <GaugeCard quote={quote} />}
      {quote.status === 'active' && <DriverCard quote={quote} />}
      {rows.length > 0 && (
        <SourcesCard
          rows={rows}
          hasNewsFailed={hasNewsFailed}
          hasDisclosureFailed={hasDisclosureFailed}
        />
      )}
    </>
  );
}
