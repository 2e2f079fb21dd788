import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions} from 'react-native';

import type {Asset} from '../../api/types';
import ActionBar from '../../components/ActionBar';
import Button from '../../components/Button';
import StarButton from '../../components/StarButton';
import useFavoriteActions from '../../hooks/useFavoriteActions';
import {selectIsFavorite, useAppSelector} from '../../store';

/** In points at the default text size. */
const MIN_WIDTH_FOR_BOTH_TITLES = 360;

type VerdictActionsProps = {asset: Asset};

export default function VerdictActions({
  asset,
}: VerdictActionsProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {addToWatchlist} = useFavoriteActions(asset);
  const isFavorite = useAppSelector(state =>
    selectIsFavorite(state, asset.symbol),
  );
  const {width, fontScale} = useWindowDimensions();
  const hasRoomForBothTitles = width / fontScale >= MIN_WIDTH_FOR_BOTH_TITLES;

  return (
    <ActionBar>
      {hasRoomForBothTitles ? (
        <Button
          title={t('verdict.addToWatchlist')}
          variant="secondary"
          icon={isFavorite ? 'star' : 'star-outline'}
          onPress={addToWatchlist}
          style={styles.button}
        />
      ) : (
        <StarButton
          label={t('verdict.addToWatchlist')}
          isFilled={isFavorite}
          onPress={addToWatchlist}
        />
      )}
      <Button
        title={t('verdict.whyMoving')}
        onPress={() => navigation.navigate('MoveDetail', {asset}, {pop: true})}
        style={styles.button}
      />
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  button: {flexGrow: 1, flexShrink: 1},
});
