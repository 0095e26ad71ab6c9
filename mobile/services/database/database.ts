import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import { createSerialQueue } from '../serial-queue';
import { migrate } from './migrate';
import { runTransaction } from './transaction';
import type { SqliteConnection, SqliteDriver } from './types';

/** Drizzle's query builder. It is valid only inside the `read` or `write` call that passed it. */
export type Queries = SqliteRemoteDatabase;

/**
 * One company's SQLite file. Operations run one at a time, in order, after the migrations.
 * An operation must not wait for the network or for another operation.
 */
export interface Database {
  read<Result>(operation: (db: Queries) => Promise<Result>): Promise<Result>;
  /** Runs `operation` in a transaction, and resolves once the commit is on disk. */
  write<Result>(operation: (db: Queries) => Promise<Result>): Promise<Result>;
}

/** Who is writing, and when. */
export interface WriteContext {
  now: number;
  supervisorId: string;
  createUuid(): string;
}

/** Rows per statement or background transaction: few enough not to delay a queued save. */
export const CHUNK_SIZE = 200;

const PRAGMAS = ['journal_mode = WAL', 'synchronous = FULL', 'foreign_keys = ON'];

async function connect(driver: SqliteDriver, fileName: string): Promise<SqliteConnection> {
  const connection = await driver.open(fileName);
  try {
    for (const pragma of PRAGMAS) await connection.execute(`PRAGMA ${pragma}`, []);
    await migrate(connection);
    return connection;
  } catch (error) {
    await connection.close();
    throw error;
  }
}

function createQueries(connection: SqliteConnection): Queries {
  return drizzle(
    async (sql, parameters, method) => {
      const rows = await connection.execute(sql, parameters);
      // For `get`, Drizzle expects the row itself, or undefined, although its type omits that.
      return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
    },
    // Drizzle reads `casing` only from its third argument.
    undefined,
    { casing: 'snake_case' },
  );
}

/** The file opens on first use. If that fails, as on a full disk, the next operation retries. */
export function createDatabase(driver: SqliteDriver, companyId: string): Database {
  const enqueue = createSerialQueue();
  let handles: { connection: SqliteConnection; db: Queries } | undefined;

  async function getHandles() {
    if (handles === undefined) {
      const connection = await connect(driver, `company-${companyId}.db`);
      handles = { connection, db: createQueries(connection) };
    }
    return handles;
  }

  return {
    read: (operation) => enqueue(async () => operation((await getHandles()).db)),
    write: (operation) =>
      enqueue(async () => {
        const { connection, db } = await getHandles();
        return runTransaction(connection, () => operation(db));
      }),
  };
}

/** Returns a function that gives the same `Database`, and so one connection, for each company. */
export function createDatabaseRegistry(driver: SqliteDriver): (companyId: string) => Database {
  const databases = new Map<string, Database>();
  return (companyId) => {
    const database = databases.get(companyId) ?? createDatabase(driver, companyId);
    databases.set(companyId, database);
    return database;
  };
}
