import type {UseQueryResult} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Market, MoverDirection, MoversResponse} from '../../api/types';
import useFailure from '../../api/useFailure';
import Card from '../../components/Card';
import ErrorState from '../../components/ErrorState';
import MessageState from '../../components/MessageState';
import RowList from '../../components/RowList';
import SkeletonRows from '../../components/SkeletonRows';
import StaleBanner from '../../components/StaleBanner';
import MoverRow from './MoverRow';

type MoversListProps = {
  query: UseQueryResult<MoversResponse>;
  market: Market;
  direction: MoverDirection;
};

export default function MoversList({
  query,
  market,
  direction,
}: MoversListProps): ReactElement {
  const {t} = useTranslation();
  const {data, dataUpdatedAt, error, isFetching, refetch} = query;
  const failure = useFailure(error, data?.isStale);
  const topMover = data?.movers[0];

  if (!topMover && failure) {
    return (
      <ErrorState failure={failure} isRetrying={isFetching} onRetry={refetch} />
    );
  }
  if (!data) {
    return (
      <Card>
        <SkeletonRows rowCount={8} />
      </Card>
    );
  }
  if (!topMover) {
    return (
      <MessageState
        pose="idle"
        title={t(`movers.emptyTitle.${direction}`)}
        description={t('movers.emptyDescription', {
          market: t(`markets.${market}`),
        })}
      />
    );
  }
  return (
    <>
      {failure && (
        <StaleBanner
          failure={failure}
          subject="prices"
          onRetry={refetch}
          currentAt={
            data.isStale ? topMover.asOf : new Date(dataUpdatedAt).toISOString()
          }
        />
      )}
      <Card>
        <RowList>
          {data.movers.map((quote, index) => (
            <MoverRow key={quote.symbol} rank={index + 1} quote={quote} />
          ))}
        </RowList>
      </Card>
    </>
  );
}
