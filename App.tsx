import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {QueryClientProvider} from '@tanstack/react-query';
import {useState, type ReactElement} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider as StoreProvider} from 'react-redux';

import {createQueryClient} from './src/api/queryClient';
import AppErrorBoundary from './src/components/AppErrorBoundary';
import StorageGate from './src/components/StorageGate';
import {FigureHelpProvider} from './src/contexts/FigureHelpContext';
import {NetworkProvider} from './src/contexts/NetworkContext';
import PreferencesProvider from './src/contexts/PreferencesProvider';
import {
  ServicesContext,
  type AppServices,
} from './src/contexts/ServicesContext';
import {ToastProvider} from './src/contexts/ToastContext';
import AppNavigator from './src/navigation/AppNavigator';
import {createAppStore, STORAGE_DATABASE_NAME} from './src/store';

type AppProps = {services: AppServices};

export default function App({services}: AppProps): ReactElement {
  const [store] = useState(() =>
    createAppStore(createAsyncStorage(STORAGE_DATABASE_NAME)),
  );
  const [queryClient] = useState(createQueryClient);

  return (
    <ServicesContext value={services}>
      <StoreProvider store={store}>
        <QueryClientProvider client={queryClient}>
          <SafeAreaProvider>
            <StorageGate>
              <PreferencesProvider>
                <AppErrorBoundary onRestart={() => queryClient.clear()}>
                  <GestureHandlerRootView>
                    <NetworkProvider>
                      <ToastProvider>
                        <FigureHelpProvider>
                          <AppNavigator />
                        </FigureHelpProvider>
                      </ToastProvider>
                    </NetworkProvider>
                  </GestureHandlerRootView>
                </AppErrorBoundary>
              </PreferencesProvider>
            </StorageGate>
          </SafeAreaProvider>
        </QueryClientProvider>
      </StoreProvider>
    </ServicesContext>
  );
}
