import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';

import type {Asset} from '../api/types';
import {MAX_QUERY_LENGTH, useAssetSearch} from '../api/useAssetSearch';
import theme from '../constants/theme';
import type {AssetRouteName} from '../navigation/types';

import AssetTitleBar from './AssetTitleBar';
import ErrorState, {type ErrorStateProps} from './ErrorState';
import NotFoundState from './NotFoundState';

type AssetErrorScreenProps = ErrorStateProps & {
  asset: Asset;
  routeName: AssetRouteName;
};

function NotFoundContent({
  asset,
  routeName,
}: Pick<AssetErrorScreenProps, 'asset' | 'routeName'>): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {data} = useAssetSearch(asset.name.slice(0, MAX_QUERY_LENGTH));
  const suggestions = [
    ...(data?.assets ?? []),
    ...(data?.suggestions ?? []),
  ].filter(({symbol}) => symbol !== asset.symbol);

  return (
    <NotFoundState
      description={t('errors.notFound.description')}
      suggestions={suggestions}
      onSelect={suggestion =>
        navigation.navigate(routeName, {asset: suggestion})
      }
    />
  );
}

/** An asset's screen when nothing could be loaded and nothing is saved. */
export default function AssetErrorScreen({
  asset,
  routeName,
  ...errorProps
}: AssetErrorScreenProps): ReactElement {
  return (
    <SafeAreaView edges={['bottom']} style={styles.screen}>
      <AssetTitleBar asset={asset} />
      <ScrollView contentContainerStyle={styles.content}>
        {errorProps.failure === 'notFound' ? (
          <NotFoundContent asset={asset} routeName={routeName} />
        ) : (
          <ErrorState {...errorProps} />
        )}
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
  content: {flexGrow: 1, padding: theme.spacing.lg, gap: theme.spacing.md},
});
