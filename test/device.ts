import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import {focusManager} from '@tanstack/react-query';
import {
  AppState,
  Dimensions,
  useColorScheme,
  type AppStateStatus,
} from 'react-native';
import {findBestLanguageTag} from 'react-native-localize';

import type {Language} from '../src/api/types';
import {MemoryStorage, NOW} from './builders';

type NetworkState = {isConnected: boolean; isInternetReachable: boolean};

/** The phone's state behind the mocked native modules. It is reset before each test. */
class Device {
  storage = new MemoryStorage();
  language: Language = 'en';
  colorScheme: 'light' | 'dark' = 'light';
  isConnected = true;
  readonly networkListeners = new Set<(state: NetworkState) => void>();
  readonly appStateListeners = new Set<(status: AppStateStatus) => void>();

  getNetworkState(): NetworkState {
    return {
      isConnected: this.isConnected,
      isInternetReachable: this.isConnected,
    };
  }

  setConnected(isConnected: boolean): void {
    this.isConnected = isConnected;
    this.networkListeners.forEach(listener => listener(this.getNetworkState()));
  }

  setAppState(status: AppStateStatus): void {
    AppState.currentState = status;
    this.appStateListeners.forEach(listener => listener(status));
  }
}

export let device: Device;

beforeEach(() => {
  device = new Device();
  device.setAppState('active');
  focusManager.setFocused(true);
  jest.setSystemTime(NOW);
  Dimensions.set({window: {width: 390, height: 844, scale: 3, fontScale: 1}});

  jest.mocked(createAsyncStorage).mockImplementation(() => device.storage);
  jest.mocked(useColorScheme).mockImplementation(() => device.colorScheme);
  jest
    .mocked(findBestLanguageTag)
    .mockImplementation(() => ({languageTag: device.language, isRTL: false}));
  jest.mocked(NetInfo.addEventListener).mockImplementation(listener => {
    const {networkListeners} = device;
    networkListeners.add(listener);
    listener(device.getNetworkState());
    return () => networkListeners.delete(listener);
  });
  jest.mocked(AppState.addEventListener).mockImplementation((_, listener) => {
    const {appStateListeners} = device;
    appStateListeners.add(listener);
    return {remove: () => appStateListeners.delete(listener)};
  });
});
