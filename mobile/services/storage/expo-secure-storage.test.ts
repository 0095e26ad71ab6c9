import { getItemAsync, setItemAsync } from 'expo-secure-store';

import { expoSecureStorage } from './expo-secure-storage';

jest.mock('expo-secure-store', () => ({ getItemAsync: jest.fn(), setItemAsync: jest.fn() }));

test('a value that Android can no longer decrypt reads as missing', async () => {
  getItemAsync.mockRejectedValue(new Error('Could not decrypt the value'));

  expect(await expoSecureStorage.getItem('token')).toBeNull();
});

test('a failed write is reported', async () => {
  setItemAsync.mockRejectedValue(new Error('Could not encrypt the value'));

  await expect(expoSecureStorage.setItem('token', 'value')).rejects.toThrow('encrypt');
});
