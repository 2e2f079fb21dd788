import {useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';

import GradientHeader from '../components/GradientHeader';
import SearchBar from '../components/SearchBar';
import SearchResults from '../components/SearchResults';
import useOpenSearchResult from '../hooks/useOpenSearchResult';
import type {RootScreenProps} from '../navigation/types';

export default function MoveSearchScreen({
  navigation,
}: RootScreenProps<'MoveSearch'>): ReactElement {
  const [text, setText] = useState('');
  const openSearchResult = useOpenSearchResult('MoveDetail');

  return (
    <SafeAreaView edges={['bottom']} style={styles.screen}>
      <GradientHeader gradient="move">
        <SearchBar
          autoFocus
          hasText={text !== ''}
          onChangeText={setText}
          onCancel={navigation.goBack}
        />
      </GradientHeader>
      <SearchResults text={text} onSelect={openSearchResult} />
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
});
