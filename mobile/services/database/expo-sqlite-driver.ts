import { openDatabaseAsync } from 'expo-sqlite';

import type { SqliteDriver, SqlValue } from './types';

export const expoSqliteDriver: SqliteDriver = {
  async open(fileName) {
    const database = await openDatabaseAsync(fileName);
    return {
      async execute(sql, parameters) {
        const statement = await database.prepareAsync(sql);
        try {
          const result = await statement.executeForRawResultAsync(parameters);
          return (await result.getAllAsync()) as SqlValue[][];
        } finally {
          await statement.finalizeAsync();
        }
      },
      close: () => database.closeAsync(),
    };
  },
};
