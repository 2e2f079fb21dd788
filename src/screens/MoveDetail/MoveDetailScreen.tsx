import {useQueryClient} from '@tanstack/react-query';
import type {ReactElement} from 'react';

import {useQuote} from '../../api/useQuote';
import AssetErrorScreen from '../../components/AssetErrorScreen';
import Disclaimer from '../../components/Disclaimer';
import HeroScreen from '../../components/HeroScreen';
import LoadingRegion from '../../components/LoadingRegion';

import SkeletonCard from '../../components/SkeletonCard';
import StaleBanner from '../../components/StaleBanner';
import type {RootScreenProps} from '../../navigation/types';
import {getQuoteCurrentAt} from '../../store';
import MoveActions from './MoveActions';
import MoveCards from './MoveCards';
import MoveHero, {MoveHeroSkeleton} from './MoveHero';

export default function MoveDetailScreen({
  route,
}: RootScreenProps<'MoveDetail'>): ReactElement {
  const {asset} = route.params;
  const queryClient = useQueryClient();
  const {savedQuote, failure, isFetching, refetch} = useQuote(asset.symbol);

  function refreshScreen(): Promise<unknown> {
    void queryClient.invalidateQueries({queryKey: ['sources', asset.symbol]});
    void queryClient.invalidateQueries({
      queryKey: ['explanation', asset.symbol],
    });
    return refetch();
  }

  if (failure && (!savedQuote || failure === 'notFound')) {
    return (
      <AssetErrorScreen
        asset={asset}
        routeName="MoveDetail"
        failure={failure}
        isRetrying={isFetching}
        onRetry={refetch}
      />
    );
  }
  if (!savedQuote) {
    return (
      <HeroScreen
        asset={asset}
        gradient="move"
        hero={<MoveHeroSkeleton />}
        footer={<MoveActions asset={asset} />}>
        <LoadingRegion>
          <SkeletonCard bodyHeight={100} />
          <SkeletonCard bodyHeight={130} />
          <SkeletonCard bodyHeight={90} />
        </LoadingRegion>
      </HeroScreen>
    );
  }
  return (
    <HeroScreen
      asset={asset}
      gradient="move"

      hero={<MoveHero quote={savedQuote.quote} />}
      footer={<MoveActions asset={asset} />}
      onRefresh={refreshScreen}>
      {failure && (
        <StaleBanner
          failure={failure}
          subject="prices"
          onRetry={refreshScreen}
          currentAt={getQuoteCurrentAt(savedQuote)}
        />
      )}
      <MoveCards quote={savedQuote.quote} />
      <Disclaimer />
    </HeroScreen>
  );
}
