import type { NetworkMonitor } from '@yieldband/mobile/services/network/types';
import { AxiosError, type AxiosInstance } from 'axios';

import { createEmitter } from './emitter';

export interface FakeNetwork extends NetworkMonitor {
  setConnected(isConnected: boolean): void;
}

export function createFakeNetwork(): FakeNetwork {
  const changes = createEmitter<boolean>();
  let isConnected = true;
  return {
    isConnected: async () => isConnected,
    subscribe: changes.subscribe,
    setConnected(value) {
      isConnected = value;
      changes.emit(value);
    },
  };
}

/** Makes every request of `http` fail as in airplane mode while `network` is disconnected. */
export function failRequestsWhileOffline(http: AxiosInstance, network: NetworkMonitor): void {
  http.interceptors.request.use(async (config) => {
    if (await network.isConnected()) return config;
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  });
}
