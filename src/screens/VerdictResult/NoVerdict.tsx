import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {FailureKind} from '../../api/failure';
import type {Quote} from '../../api/types';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Disclaimer from '../../components/Disclaimer';
import type {IconName} from '../../components/Icon';
import IconMessage from '../../components/IconMessage';
import QuoteTimeLabel from '../../components/QuoteTimeLabel';
import RetryMessage from '../../components/RetryMessage';
import SampleDataBadge from '../../components/SampleDataBadge';
import StaleBanner from '../../components/StaleBanner';
import theme from '../../constants/theme';
import type {UnavailableReason} from '../../services/verdict';
import HeadlinesCard from './HeadlinesCard';
import MascotRow from './MascotRow';
import PriceLine from './PriceLine';

const REASON_ICONS = {
  halted: 'pause-outline',
  delisted: 'close-outline',
  insufficient_history: 'calendar-outline',
  volatility_below_minimum: 'remove-outline',
  extreme_volatility: 'pulse-outline',
} satisfies Record<string, IconName>;

type NoVerdictHeroProps = {quote: Quote};

export function NoVerdictHero({quote}: NoVerdictHeroProps): ReactElement {
  const {t} = useTranslation();

  return (
    <View style={styles.hero}>
      <MascotRow pose="idle">
        <SampleDataBadge isOverHeader />
        <AppText variant="screenTitle" color="onHeader" role="heading">
          {t('noVerdict.title')}
        </AppText>
        {quote.status !== 'active' && (
          <AppText variant="caption" color="onHeaderSecondary">
            {t('noVerdict.lastClose')}
          </AppText>
        )}
        <PriceLine quote={quote} />
        <QuoteTimeLabel quote={quote} />
      </MascotRow>
    </View>
  );
}

type NoVerdictCardsProps = {
  quote: Quote;
  reason: UnavailableReason;
  failure: FailureKind | null;
  isRetrying: boolean;
  onRetry: () => void;
};

export function NoVerdictCards({
  quote,
  reason,
  failure,
  isRetrying,
  onRetry,
}: NoVerdictCardsProps): ReactElement {
  const {t} = useTranslation();
  const inactiveStatus = quote.status === 'delisted' ? 'delisted' : 'halted';
  const cause = reason === 'not_trading' ? inactiveStatus : reason;
  const message = {
    title: t(`noVerdict.${cause}.title`),
    description: t(`noVerdict.${cause}.description`),
  };

  return (
    <>
      {failure && (
        <StaleBanner
          failure={failure}
          subject="prices"
          onRetry={onRetry}
          currentAt={quote.asOf}
        />
      )}
      <Card>
        {cause === 'market_data_missing' ? (
          <RetryMessage
            {...message}
            isRetrying={isRetrying}
            onRetry={onRetry}
          />
        ) : (
          <IconMessage {...message} icon={REASON_ICONS[cause]} tone="warning" />
        )}
      </Card>
      <HeadlinesCard symbol={quote.symbol} />
      <Disclaimer />
    </>
  );
}

const styles = StyleSheet.create({
  // The mascot stands on the header's bottom edge, through its padding.
  hero: {marginBottom: -theme.spacing.header},
});
