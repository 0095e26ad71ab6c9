import { openDatabaseAsync } from 'expo-sqlite';

import { expoSqliteDriver } from './expo-sqlite-driver';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

async function openConnection(executeForRawResultAsync, finalizeAsync = jest.fn()) {
  const statement = { executeForRawResultAsync, finalizeAsync };
  openDatabaseAsync.mockResolvedValue({ prepareAsync: async () => statement });
  return expoSqliteDriver.open('company.db');
}

test('a statement returns its rows as arrays of values', async () => {
  const connection = await openConnection(async (parameters) => ({
    getAllAsync: async () => [parameters],
  }));

  expect(await connection.execute('SELECT ?, ?', [1, 'a'])).toEqual([[1, 'a']]);
});

test('a statement that fails is finalised', async () => {
  const finalizeAsync = jest.fn();
  const connection = await openConnection(
    () => Promise.reject(new Error('disk is full')),
    finalizeAsync,
  );

  await expect(connection.execute('COMMIT', [])).rejects.toThrow('disk is full');
  expect(finalizeAsync).toHaveBeenCalledTimes(1);
});
