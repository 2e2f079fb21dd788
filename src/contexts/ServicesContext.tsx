import type {AxiosInstance} from 'axios';
import {createContext, useContext, type ComponentType} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import type {WebViewProps} from 'react-native-webview';

export type HapticKind = 'success' | 'warning' | 'selection';

export type LinearGradientProps = {
  colors: string[];
  useAngle: boolean;
  angle: number;
  style?: StyleProp<ViewStyle>;
};

/** The platform services that an entry point passes to `<App>`. */
export type AppServices = {
  httpClient: AxiosInstance;
  LinearGradient: ComponentType<LinearGradientProps>;
  WebView: ComponentType<WebViewProps>;
  /** Opens the system share sheet. Resolves when the user cancels; rejects on failure. */
  shareImage: (pngDataUri: string, fileName: string) => Promise<void>;
  triggerHaptic: (kind: HapticKind) => void;
  hideSplash: () => Promise<void>;
};

export const ServicesContext = createContext<AppServices | null>(null);

export function useServices(): AppServices {
  const services = useContext(ServicesContext);
  if (services === null) {
    throw new Error('useServices requires an ancestor ServicesContext');
  }
  return services;
}
