import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import type {Quote} from '../../api/types';
import AppText from '../../components/AppText';
import ChangeText from '../../components/ChangeText';
import useLanguage from '../../hooks/useLanguage';
import {formatPrice} from '../../utils/formatNumber';

type PriceLineProps = {quote: Quote};

export default function PriceLine({quote}: PriceLineProps): ReactElement {
  const language = useLanguage();

  return (
    <View style={styles.line}>
      <AppText variant="cardTitle" color="onHeader">
        {formatPrice(quote.price, quote.asset.currency, language)}
      </AppText>
      {quote.status === 'active' && (
        <ChangeText changePct={quote.changePct} isOverHeader />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 6,
  },
});
