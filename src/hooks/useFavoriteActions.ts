import {useTranslation} from 'react-i18next';

import type {Asset} from '../api/types';
import {useServices} from '../contexts/ServicesContext';
import {useShowToast} from '../contexts/ToastContext';
import {
  addFavorite,
  MAX_FAVORITE_COUNT,
  removeFavorite,
  restoreFavorite,
  useAppDispatch,
  type AddFavoriteOutcome,
} from '../store';
import {getSentenceName} from '../utils/formatAsset';
import useLanguage from './useLanguage';

type FavoriteActions = {
  addToWatchlist: () => void;
  removeFromWatchlist: () => void;
};

/** Returns the watchlist actions for `asset`. Each reports its outcome in a toast. */
export default function useFavoriteActions(asset: Asset): FavoriteActions {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const {triggerHaptic} = useServices();
  const name = getSentenceName(asset, useLanguage());

  function showOutcome(outcome: AddFavoriteOutcome): void {
    showToast({
      message: t(`watchlist.outcomes.${outcome}`, {
        name,
        maxCount: MAX_FAVORITE_COUNT,
      }),
    });
  }

  function addToWatchlist(): void {
    triggerHaptic('selection');
    showOutcome(dispatch(addFavorite(asset)));
  }

  function removeFromWatchlist(): void {
    const removed = dispatch(removeFavorite(asset.symbol));
    if (removed === null) {
      return;
    }
    showToast({
      message: t('watchlist.removed', {name}),
      action: {
        title: t('watchlist.undo'),
        onPress: () => showOutcome(dispatch(restoreFavorite(removed))),
      },
    });
  }

  return {addToWatchlist, removeFromWatchlist};
}
