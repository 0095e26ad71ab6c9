import type { SqliteConnection } from './types';

export async function runTransaction<Result>(
  connection: SqliteConnection,
  operation: () => Promise<Result>,
): Promise<Result> {
  await connection.execute('BEGIN IMMEDIATE', []);
  try {
    const result = await operation();
    await connection.execute('COMMIT', []);
    return result;
  } catch (error) {
    // After a full disk SQLite has rolled back already, and ROLLBACK's error would hide the cause.
    await connection.execute('ROLLBACK', []).catch(() => undefined);
    throw error;
  }
}
