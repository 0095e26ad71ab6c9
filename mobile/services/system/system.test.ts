import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState } from 'react-native';

import { system } from './system';

jest.mock('expo-crypto', () => ({ randomUUID: () => crypto.randomUUID() }));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

test('only the active state counts as the foreground', () => {
  const listener = jest.fn();
  system.subscribeToForeground(listener);
  const [, emit] = AppState.addEventListener.mock.lastCall;
  ['inactive', 'background', 'active'].forEach(emit);
  expect(listener).toHaveBeenCalledTimes(1);
});

test("one caller's release leaves the screen awake for another", () => {
  const activeTags = new Set();
  activateKeepAwakeAsync.mockImplementation((tag) => activeTags.add(tag));
  deactivateKeepAwake.mockImplementation((tag) => activeTags.delete(tag));
  const release = system.keepScreenAwake();
  system.keepScreenAwake();
  release();
  expect(activeTags.size).toBe(1);
});
