import {AppRegistry} from 'react-native';
import App from '../App';
import {name as appName} from '../app.json';
import {createHttpClient} from '../src/api/httpClient';
import type {AppServices} from '../src/contexts/ServicesContext';
import {simulateFontScale} from './simulateFontScale';
import LinearGradient from './standIns/LinearGradient';
import {shareImage} from './standIns/shareImage';
import WebView from './standIns/WebView';

const services: AppServices = {
  // Vite proxies this path to the server.
  httpClient: createHttpClient(`${window.location.origin}/api`),
  LinearGradient,
  WebView,
  shareImage,
  triggerHaptic: kind => console.info(`haptic: ${kind}`),
  hideSplash: async () => document.getElementById('splash')?.remove(),
};

export function renderApp(): void {
  const fontScale = new URLSearchParams(window.location.search).get(
    'fontScale',
  );
  if (fontScale) {
    simulateFontScale(Number(fontScale));
  }

  AppRegistry.registerComponent(appName, () => App);
  AppRegistry.runApplication(appName, {
    rootTag: document.getElementById('root'),
    initialProps: {services},
  });
}
