import {memo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import type {Asset} from '../../api/types';
import AppText from '../../components/AppText';
import Divider from '../../components/Divider';
import FavoriteRow, {type FavoriteRowProps} from '../../components/FavoriteRow';
import Icon from '../../components/Icon';
import PressableButton from '../../components/PressableButton';
import theme from '../../constants/theme';
import {useColors} from '../../contexts/ThemeContext';
import useFavoriteActions from '../../hooks/useFavoriteActions';

type RemoveActionProps = {asset: Asset};

/** Hidden from screen readers, which use the row's delete action instead. */
function RemoveAction({asset}: RemoveActionProps): ReactElement {
  const {t} = useTranslation();
  const colors = useColors();
  const {removeFromWatchlist} = useFavoriteActions(asset);

  return (
    <PressableButton
      testID={`remove-${asset.symbol}`}
      aria-hidden
      onPress={removeFromWatchlist}
      style={[styles.action, {backgroundColor: colors.destructive}]}>
      <Icon name="trash-outline" color="onDestructive" />
      <AppText variant="label" weight="semiBold" color="onDestructive">
        {t('watchlist.remove')}
      </AppText>
    </PressableButton>
  );
}

type SwipeableFavoriteProps = FavoriteRowProps & {
  isFirst: boolean;
  isLast: boolean;
};

/** One slice of the list's card: the first and last rows draw its rounded ends. */
function SwipeableFavorite({
  isFirst,
  isLast,
  ...rowProps
}: SwipeableFavoriteProps): ReactElement {
  const colors = useColors();
  const [isSwiped, setIsSwiped] = useState(false);

  return (
    <View
      style={[
        styles.slice,
        isFirst && styles.first,
        isLast && styles.last,
        {borderColor: colors.border},
      ]}>
      <ReanimatedSwipeable
        overshootRight={false}
        onSwipeableOpenStartDrag={() => setIsSwiped(true)}
        onSwipeableClose={() => setIsSwiped(false)}
        renderRightActions={() => <RemoveAction asset={rowProps.asset} />}>
        <View style={[styles.row, {backgroundColor: colors.surface}]}>
          <FavoriteRow {...rowProps} isSwiped={isSwiped} />
          {!isLast && <Divider />}
        </View>
      </ReanimatedSwipeable>
    </View>
  );
}

export default memo(SwipeableFavorite);

const styles = StyleSheet.create({
  slice: {overflow: 'hidden', borderLeftWidth: 1, borderRightWidth: 1},
  first: {
    borderTopWidth: 1,
    borderTopLeftRadius: theme.radii.card,
    borderTopRightRadius: theme.radii.card,
  },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: theme.radii.card,
    borderBottomRightRadius: theme.radii.card,
  },
  row: {paddingHorizontal: theme.spacing.lg},

  action: {width: 80, alignItems: 'center', justifyContent: 'center', gap: 2},
});
