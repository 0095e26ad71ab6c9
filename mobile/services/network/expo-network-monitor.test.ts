import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

import { expoNetworkMonitor } from './expo-network-monitor';

jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));

test('a LAN without internet access counts as connected', async () => {
  getNetworkStateAsync.mockResolvedValue({ isConnected: true, isInternetReachable: false });

  expect(await expoNetworkMonitor.isConnected()).toBe(true);
});

test('a state without isConnected is reported as disconnected', () => {
  const listener = jest.fn();
  addNetworkStateListener.mockImplementation((emit) => emit({}));

  expoNetworkMonitor.subscribe(listener);

  expect(listener).toHaveBeenCalledWith(false);
});
