import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';

import Divider from '../components/Divider';
import MessageState from '../components/MessageState';
import TitleBar from '../components/TitleBar';
import theme from '../constants/theme';
import {useServices} from '../contexts/ServicesContext';
import {useColors} from '../contexts/ThemeContext';
import type {RootScreenProps} from '../navigation/types';
import {getWebHost} from '../utils/webUrl';

/**
 * The page gets no cookies from earlier visits, no files, no second window and, since
 * `onMessage` is unset, no bridge. The whitelist accepts every origin because the library
 * hands any other to the system, which would let a page open other apps.
 */
const ISOLATION_PROPS = {
  incognito: true,
  originWhitelist: ['*'],
  allowFileAccess: false,
  allowFileAccessFromFileURLs: false,
  allowUniversalAccessFromFileURLs: false,
  setSupportMultipleWindows: false,
  mediaCapturePermissionGrantType: 'deny' as const,
  onShouldStartLoadWithRequest: ({url}: {url: string}): boolean =>
    getWebHost(url) !== null,
};

type LoadStatus = 'loading' | 'loaded' | 'failed';

export default function SourceBrowserScreen({
  route,
}: RootScreenProps<'SourceBrowser'>): ReactElement {
  const {url} = route.params;
  const {t} = useTranslation();
  const colors = useColors();
  const {WebView} = useServices();
  const [currentUrl, setCurrentUrl] = useState(url);
  const [loadStatus, setLoadStatus] = useState<LoadStatus>('loading');
  const spinner = loadStatus === 'loading' && (
    <ActivityIndicator
      aria-label={t('common.loading')}
      color={colors.primary}
      style={styles.spinner}
    />
  );

  return (
    <SafeAreaView edges={['bottom']} style={styles.screen}>
      <TitleBar title={getWebHost(currentUrl) ?? ''} accessory={spinner} />
      <Divider />
      {loadStatus === 'failed' || getWebHost(url) === null ? (
        <MessageState
          pose="offline"
          title={t('browser.failedTitle')}
          description={t('browser.failedDescription')}
          action={{
            title: t('common.tryAgain'),
            onPress: () => setLoadStatus('loading'),
          }}
        />
      ) : (
        <View style={styles.screen}>
          <WebView
            {...ISOLATION_PROPS}
            source={{uri: url}}
            onNavigationStateChange={state => setCurrentUrl(state.url)}
            onLoad={() => setLoadStatus('loaded')}
            onError={() => setLoadStatus('failed')}
          />
        </View>
      )}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
  spinner: {marginRight: theme.spacing.md},
});
