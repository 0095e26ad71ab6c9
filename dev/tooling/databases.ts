import { randomUUID } from 'node:crypto';

import pg from 'pg';

export const DATABASE_URL =
  process.env.DATABASE_URL ?? 'postgresql://postgres@127.0.0.1:5432/yieldband_development';

const CONNECTION_TIMEOUT_MILLISECONDS = 5000;

function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

async function queryMaintenanceDatabase(sql: string, values?: string[]): Promise<pg.QueryResult> {
  const client = new pg.Client({
    connectionString: replaceDatabaseName(DATABASE_URL, 'postgres'),
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MILLISECONDS,
  });
  await client.connect();
  try {
    return await client.query(sql, values);
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  const { rowCount } = await queryMaintenanceDatabase(
    'select from pg_database where datname = $1',
    [name],
  );
  if (rowCount === 0) {
    await queryMaintenanceDatabase(`create database ${pg.escapeIdentifier(name)}`);
  }
}

/** Creates an empty database on the server of `DATABASE_URL`, and returns its URL. */
export async function createTemporaryDatabase(): Promise<string> {
  const databaseUrl = replaceDatabaseName(DATABASE_URL, `yieldband_${randomUUID().slice(0, 8)}`);
  await createDatabaseIfMissing(databaseUrl);
  return databaseUrl;
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const name = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  await queryMaintenanceDatabase(`drop database ${name} with (force)`);
}
