import type {AxiosInstance} from 'axios';
import BootSplash from 'react-native-bootsplash';
import LinearGradient from 'react-native-linear-gradient';
import WebView from 'react-native-webview';
import type {AppServices} from '../../contexts/ServicesContext';
import {shareImage} from './shareImage';
import {triggerHaptic} from './triggerHaptic';

export function createNativeServices(httpClient: AxiosInstance): AppServices {
  return {
    httpClient,
    // The library also accepts numeric colors, which makes its class type incompatible.
    LinearGradient: LinearGradient as AppServices['LinearGradient'],
    WebView,
    shareImage,
    triggerHaptic,
    hideSplash: () => BootSplash.hide({fade: true}),
  };
}
