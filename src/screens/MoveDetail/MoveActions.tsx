import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import type {Asset} from '../../api/types';
import ActionBar from '../../components/ActionBar';
import Button from '../../components/Button';
import StarButton from '../../components/StarButton';
import useFavoriteActions from '../../hooks/useFavoriteActions';
import {selectIsFavorite, useAppSelector} from '../../store';

type MoveActionsProps = {asset: Asset};

export default function MoveActions({asset}: MoveActionsProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {addToWatchlist, removeFromWatchlist} = useFavoriteActions(asset);
  const isFavorite = useAppSelector(state =>
    selectIsFavorite(state, asset.symbol),
  );

  return (
    <ActionBar>
      <StarButton
        label={t(
          isFavorite ? 'watchlist.removeFavorite' : 'verdict.addToWatchlist',
        )}
        isFilled={isFavorite}
        onPress={isFavorite ? removeFromWatchlist : addToWatchlist}
      />
      <Button
        title={t('move.buyOrPass')}
        onPress={() =>
          navigation.navigate('VerdictResult', {asset}, {pop: true})
        }
        style={styles.button}
      />
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  button: {flex: 1},
});
