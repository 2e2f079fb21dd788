import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {Quote} from '../../api/types';
import AppText from '../../components/AppText';
import {getChangeColor} from '../../components/changeDirection';
import ChangeText from '../../components/ChangeText';
import QuoteTimeLabel from '../../components/QuoteTimeLabel';
import SampleDataBadge from '../../components/SampleDataBadge';
import Skeleton from '../../components/Skeleton';
import Sparkline from '../../components/Sparkline';
import theme from '../../constants/theme';
import useLanguage from '../../hooks/useLanguage';
import {formatPrice, formatPriceChange} from '../../utils/formatNumber';

type MoveHeroProps = {quote: Quote};

export default function MoveHero({quote}: MoveHeroProps): ReactElement {
  const {t} = useTranslation();
  const language = useLanguage();
  const {asset, status, price, prevClose, changePct, recentCloses} = quote;

  return (
    <View style={styles.hero}>
      <View style={styles.changeRow}>
        {status === 'active' ? (
          <ChangeText
            changePct={changePct}
            variant="change"
            weight="extraBold"
            isOverHeader
          />
        ) : (
          <AppText variant="change" color="onHeaderSecondary">
            {t(`tradingStatus.${status}`)}
          </AppText>
        )}
        {status === 'active' && recentCloses && recentCloses.length > 1 && (
          <View style={styles.sparkline}>
            <Sparkline
              closes={recentCloses}
              width={88}
              height={48}
              color={getChangeColor(changePct, 'header')}
            />
          </View>
        )}
      </View>
      <View style={styles.priceRow}>
        <AppText variant="cardTitle" color="onHeader">
          {formatPrice(price, asset.currency, language)}
        </AppText>
        {status === 'active' && prevClose !== null && (
          <AppText weight="semiBold" color="onHeaderSecondary">
            {formatPriceChange(price, prevClose, asset.currency, language)}
          </AppText>
        )}
      </View>
      <View style={styles.timeRow}>
        <QuoteTimeLabel quote={quote} />
        <SampleDataBadge isOverHeader />
      </View>
    </View>
  );
}

export function MoveHeroSkeleton(): ReactElement {
  return (
    <View style={styles.hero}>
      <Skeleton width={160} height={50} color="headerDivider" />
      <Skeleton width={130} height={24} color="headerDivider" />
      <Skeleton width={190} height={16} color="headerDivider" />
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {gap: theme.spacing.xs, paddingTop: theme.spacing.xs},
  changeRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.sm,
  },
  // Beside a very large change, the oldest days are cut off.
  sparkline: {flex: 1, alignItems: 'flex-end', overflow: 'hidden'},
  timeRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: theme.spacing.sm,
  },
  priceRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 6,
  },
});
