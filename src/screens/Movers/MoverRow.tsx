import {useNavigation} from '@react-navigation/native';
import {memo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import type {Quote} from '../../api/types';
import AppText from '../../components/AppText';
import ChangeText from '../../components/ChangeText';
import MoveSizeBadge from '../../components/MoveSizeBadge';
import PressableButton from '../../components/PressableButton';
import theme from '../../constants/theme';
import useIsLargeText from '../../hooks/useIsLargeText';
import useLanguage from '../../hooks/useLanguage';
import {classifyMoveSize} from '../../services/verdict';
import {getDisplayName} from '../../utils/formatAsset';
import {formatPrice} from '../../utils/formatNumber';

type MoverRowProps = {rank: number; quote: Quote};

function MoverRow({rank, quote}: MoverRowProps): ReactElement {
  const language = useLanguage();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const {asset} = quote;
  const moveSize = classifyMoveSize(quote.zScore);
  const change = <ChangeText changePct={quote.changePct} variant="row" />;

  return (
    <PressableButton
      testID="mover"
      onPress={() => navigation.navigate('MoveDetail', {asset})}
      style={styles.row}>
      <AppText
        weight="semiBold"
        color="textSecondary"
        align="center"
        style={styles.rank}>
        {rank}
      </AppText>
      <View style={styles.text}>
        <AppText variant="row" numberOfLines={2}>
          {getDisplayName(asset, language)}
        </AppText>
        {isLargeText && change}
        <View style={styles.details}>
          <AppText variant="caption" color="textSecondary">
            {formatPrice(quote.price, asset.currency, language)}
          </AppText>
          {moveSize !== null && moveSize !== 'normal' && (
            <MoveSizeBadge moveSize={moveSize} />
          )}
        </View>
      </View>
      {!isLargeText && change}
    </PressableButton>
  );
}

export default memo(MoverRow);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: theme.spacing.md,
  },
  rank: {minWidth: 20},
  text: {flex: 1, gap: 2},
  details: {
    minHeight: 20,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
  },
});
