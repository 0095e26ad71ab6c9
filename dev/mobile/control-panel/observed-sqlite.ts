import type { SqliteConnection, SqliteDriver } from '@yieldband/mobile/services/database/types';

const SEARCH_STATEMENT = `
  SELECT id, full_name, nfc_uid, qr_code FROM workers
  WHERE full_name LIKE ? AND (nfc_uid IS NOT NULL OR qr_code IS NOT NULL)
  ORDER BY full_name LIMIT 4`;
const CLOSE_SESSIONS_STATEMENT = `
  UPDATE work_sessions SET status = 'closed', closed_at = ? WHERE status = 'open'`;

export type SyncedWorker = [id: string, name: string, nfcUid: string | null, qrCode: string | null];

export interface ObservedSqliteDriver extends SqliteDriver {
  /** Searches the database that the app opened last. */
  searchWorkers(text: string): Promise<SyncedWorker[]>;
  /** Bypasses the app, which notices at its next save. */
  closeOpenSessions(): Promise<void>;
}

/** Shares the app's connection with the panel, since a browser allows only one. */
export function observeSqliteDriver(driver: SqliteDriver): ObservedSqliteDriver {
  let connection: SqliteConnection | undefined;
  return {
    async open(fileName) {
      connection = await driver.open(fileName);
      return connection;
    },
    async searchWorkers(text) {
      const rows = await connection?.execute(SEARCH_STATEMENT, [`%${text}%`]);
      return (rows ?? []) as SyncedWorker[];
    },
    async closeOpenSessions() {
      await connection?.execute(CLOSE_SESSIONS_STATEMENT, [new Date().toISOString()]);
    },
  };
}
