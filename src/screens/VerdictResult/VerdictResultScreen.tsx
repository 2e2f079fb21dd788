import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useVerdict} from '../../api/useVerdict';
import AssetErrorScreen from '../../components/AssetErrorScreen';
import HeroScreen from '../../components/HeroScreen';
import useLanguage from '../../hooks/useLanguage';
import type {RootScreenProps} from '../../navigation/types';
import {getSentenceName} from '../../utils/formatAsset';
import {NoVerdictCards, NoVerdictHero} from './NoVerdict';
import ShareButton from './ShareButton';
import VerdictActions from './VerdictActions';
import VerdictCards from './VerdictCards';
import VerdictHero from './VerdictHero';
import {VerdictCardsSkeleton, VerdictHeroSkeleton} from './VerdictSkeleton';
import {DECISION_STYLES} from './decisionStyles';

export default function VerdictResultScreen({
  route,
}: RootScreenProps<'VerdictResult'>): ReactElement {
  const {asset} = route.params;
  const {t} = useTranslation();
  const language = useLanguage();
  const {state, isFetching, refetch} = useVerdict(asset.symbol);

  switch (state.status) {
    case 'loading':
      return (
        <HeroScreen
          asset={asset}
          gradient="brand"
          hero={<VerdictHeroSkeleton />}>
          <VerdictCardsSkeleton />
        </HeroScreen>
      );
    case 'failed':
      return (
        <AssetErrorScreen
          asset={asset}
          routeName="VerdictResult"
          failure={state.failure}
          offlineDescription={t('verdict.noSavedVerdict', {
            name: getSentenceName(asset, language),
          })}
          isRetrying={isFetching}
          onRetry={refetch}
        />
      );
    case 'unavailable':
      return (
        <HeroScreen
          asset={asset}
          gradient="move"
          hero={<NoVerdictHero quote={state.quote} />}
          footer={<VerdictActions asset={asset} />}
          onRefresh={refetch}>
          <NoVerdictCards
            {...state}
            isRetrying={isFetching}
            onRetry={refetch}
          />
        </HeroScreen>
      );
    case 'ready': {
      const {storedVerdict, isExpired, failure} = state;
      return (
        <HeroScreen
          asset={asset}
          gradient={DECISION_STYLES[storedVerdict.verdict.decision].gradient}
          titleAccessory={
            <ShareButton storedVerdict={storedVerdict} isExpired={isExpired} />
          }
          hero={
            <VerdictHero storedVerdict={storedVerdict} isExpired={isExpired} />
          }
          footer={<VerdictActions asset={asset} />}
          onRefresh={refetch}>
          <VerdictCards
            storedVerdict={storedVerdict}
            failure={failure}
            onRetry={refetch}
          />
        </HeroScreen>
      );
    }
  }
}
