import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState, type ReactElement, type ReactNode} from 'react';
import {BackHandler, Keyboard, Platform, StyleSheet, View} from 'react-native';

import type {Asset} from '../../api/types';
import GradientHeader from '../../components/GradientHeader';
import SearchBar from '../../components/SearchBar';
import SearchResults from '../../components/SearchResults';
import useOpenSearchResult from '../../hooks/useOpenSearchResult';
import HomeGreeting from './HomeGreeting';

type HomeSearchProps = {
  /** Shown while the user is not searching. Passed in, so that typing does not re-render it. */
  children: ReactNode;
};

export default function HomeSearch({children}: HomeSearchProps): ReactElement {
  const openSearchResult = useOpenSearchResult('VerdictResult');
  /** Null while the user is not searching. */
  const [text, setText] = useState<string | null>(null);
  // A new key empties the uncontrolled field.
  const [searchBarKey, setSearchBarKey] = useState(0);
  const isSearching = text !== null;

  const endSearch = useCallback(() => {
    Keyboard.dismiss();
    setText(null);
    setSearchBarKey(key => key + 1);
  }, []);

  useFocusEffect(
    useCallback(() => {
      if (!isSearching || Platform.OS !== 'android') {
        return undefined;
      }
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => {
          endSearch();
          return true;
        },
      );
      return () => subscription.remove();
    }, [isSearching, endSearch]),
  );

  const openAsset = useCallback(
    (asset: Asset) => {
      openSearchResult(asset);
      endSearch();
    },
    [openSearchResult, endSearch],
  );

  return (
    <View style={styles.screen}>
      <GradientHeader>
        {!isSearching && <HomeGreeting />}
        <SearchBar
          key={searchBarKey}
          hasText={Boolean(text)}
          onChangeText={setText}
          onFocus={() => setText(currentText => currentText ?? '')}
          onCancel={isSearching ? endSearch : undefined}
        />
      </GradientHeader>
      {isSearching ? (
        <SearchResults text={text} onSelect={openAsset} />
      ) : (
        children
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
});
