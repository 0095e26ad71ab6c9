import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

import type { NetworkMonitor } from './types';

// `isInternetReachable` is not used: Android reports false on a LAN that reaches only the server.
export const expoNetworkMonitor: NetworkMonitor = {
  async isConnected() {
    return (await getNetworkStateAsync()).isConnected === true;
  },
  subscribe(listener) {
    const subscription = addNetworkStateListener((state) => listener(state.isConnected === true));
    return () => subscription.remove();
  },
};
