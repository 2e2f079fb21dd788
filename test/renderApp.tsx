import {render, screen} from '@testing-library/react-native';
import {View} from 'react-native';
import {captureRef} from 'react-native-view-shot';
import type {WebViewProps} from 'react-native-webview';

import App from '../App';
import type {AppServices} from '../src/contexts/ServicesContext';
import type {Asset} from '../src/api/types';
import {
  addFavorite,
  addRecentSearch,
  completeOnboarding,
  type AppDispatch,
} from '../src/store';
import {ApiStandIn} from './api/ApiStandIn';
import {buildStore, flushStorageWrites, NOW} from './builders';
import {device} from './device';
import {advanceTime, flushUpdates} from './time';

export const PNG_DATA_URI = 'data:image/png;base64,AAAA';

function WebView(props: WebViewProps) {
  return <View testID="web-view" {...props} />;
}

function buildServices(standIn: ApiStandIn) {
  return {
    httpClient: standIn.httpClient,
    LinearGradient: jest.fn(() => null),
    WebView,
    shareImage: jest.fn().mockResolvedValue(undefined),
    triggerHaptic: jest.fn(),
    hideSplash: jest.fn().mockResolvedValue(undefined),
  } satisfies AppServices;
}

/** The server and the platform services of the current test. */
export let api: ApiStandIn;
export let services: ReturnType<typeof buildServices>;

beforeEach(() => {
  api = new ApiStandIn();
  services = buildServices(api);
  jest.mocked(captureRef).mockResolvedValue(PNG_DATA_URI);
});

type SavedState = {
  favorites?: readonly Asset[];
  /** Oldest first. */
  recentSearches?: readonly Asset[];
  /** Any further store actions. */
  actions?: readonly Parameters<AppDispatch>[0][];
};

/** Writes an onboarded beginner's state to the device's storage, through the real store. */
export async function saveState({
  favorites = [],
  recentSearches = [],
  actions = [],
}: SavedState = {}): Promise<void> {
  const {dispatch} = await buildStore(device.storage);
  dispatch(completeOnboarding('beginner'));
  actions.forEach(action => dispatch(action));
  favorites.forEach(asset => dispatch(addFavorite(asset)));
  recentSearches.forEach(asset => dispatch(addRecentSearch(asset)));
  await flushStorageWrites();
  jest.setSystemTime(NOW);
}

/** Starts the app on whatever the device's storage holds. */
export async function launchApp(): Promise<void> {
  render(<App services={services} />);
  await flushUpdates();
}

/** Starts the app of a user who has finished onboarding. */
export async function renderApp(savedState?: SavedState): Promise<void> {
  await saveState(savedState);
  await launchApp();
}

/** Ends the app and starts it again after `elapsedMs`, with nothing but its storage. */
export async function restartApp({
  elapsedMs = 0,
  isConnected = true,
} = {}): Promise<void> {
  await advanceTime(1_000);
  screen.unmount();
  jest.setSystemTime(Date.now() + elapsedMs);
  device.setConnected(isConnected);
  api.clearRequests();
  services.triggerHaptic.mockClear();
  await launchApp();
}
