import type {ReactElement} from 'react';

import type {FailureKind} from '../api/failure';
import {selectWatchlistCurrentAt, useAppSelector} from '../store';
import StaleBanner from './StaleBanner';

type WatchlistStaleBannerProps = {failure: FailureKind; onRetry: () => void};

export default function WatchlistStaleBanner({
  failure,
  onRetry,
}: WatchlistStaleBannerProps): ReactElement {
  const currentAt = useAppSelector(selectWatchlistCurrentAt);
  return (
    <StaleBanner
      failure={failure}
      subject="prices"
      currentAt={currentAt}
      onRetry={onRetry}
    />
  );
}
