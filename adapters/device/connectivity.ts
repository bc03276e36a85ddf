import NetInfo from '@react-native-community/netinfo';

import type { ConnectivityAdapter } from '../types';

export function createConnectivityAdapter(): ConnectivityAdapter {
  // The default reachability probe contacts a Google address. configure() drops earlier listeners.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    subscribe: (listener) => NetInfo.addEventListener(({ isConnected }) => listener(isConnected)),
  };
}
