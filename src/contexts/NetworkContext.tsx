import NetInfo from '@react-native-community/netinfo';
import {focusManager, onlineManager} from '@tanstack/react-query';
import {
  createContext,
  useContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {AppState} from 'react-native';

import {useServices} from './ServicesContext';

const NetworkContext = createContext(true);

type NetworkProviderProps = {children: ReactNode};

/** Tracks the connection and the foreground state, and reports both to TanStack Query. */
export function NetworkProvider({
  children,
}: NetworkProviderProps): ReactElement {
  const {httpClient} = useServices();
  const [isConnected, setIsConnected] = useState(true);

  useEffect(() => {
    // NetInfo's default reachability check would contact a third party.
    NetInfo.configure({
      reachabilityUrl: httpClient.getUri({url: '/status'}),
      reachabilityMethod: 'GET',
      reachabilityTest: response => Promise.resolve(response.ok),
      reachabilityShouldRun: () => AppState.currentState === 'active',
    });
    return NetInfo.addEventListener(state => {
      setIsConnected(state.isConnected !== false);
      onlineManager.setOnline(
        state.isConnected !== false && state.isInternetReachable !== false,
      );
    });
  }, [httpClient]);

  useEffect(() => {
    // A response proves a connection, whatever NetInfo reported last.
    const {response: interceptors} = httpClient.interceptors;
    const interceptorId = interceptors.use(response => {
      setIsConnected(true);
      return response;
    });
    return () => interceptors.eject(interceptorId);
  }, [httpClient]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', status =>
      focusManager.setFocused(status === 'active'),
    );
    return () => subscription.remove();
  }, []);

  return <NetworkContext value={isConnected}>{children}</NetworkContext>;
}

export function useIsConnected(): boolean {
  return useContext(NetworkContext);
}
