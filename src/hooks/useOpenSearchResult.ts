import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';
import {Keyboard} from 'react-native';

import type {Asset} from '../api/types';
import type {AssetRouteName} from '../navigation/types';
import {addRecentSearch, useAppDispatch} from '../store';

/** Returns the function that records an asset as a recent search and opens it on `routeName`. */
export default function useOpenSearchResult(
  routeName: AssetRouteName,
): (asset: Asset) => void {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();

  return useCallback(
    asset => {
      Keyboard.dismiss();
      dispatch(addRecentSearch(asset));
      navigation.navigate(routeName, {asset});
    },
    [dispatch, navigation, routeName],
  );
}
