import bundle from './migrations/migrations';
import { runTransaction } from './transaction';
import type { SqliteConnection } from './types';

/** The SQL of each migration, in order. `npx drizzle-kit generate` adds one. */
export const MIGRATIONS: string[] = Object.values(bundle.migrations);

/** Applies each outstanding migration atomically. `PRAGMA user_version` counts those applied. */
export async function migrate(
  connection: SqliteConnection,
  migrations: string[] = MIGRATIONS,
): Promise<void> {
  const [versionRow] = await connection.execute('PRAGMA user_version', []);
  for (const [index, migration] of migrations.entries()) {
    if (index < Number(versionRow?.[0])) continue;
    await runTransaction(connection, async () => {
      for (const statement of migration.split('--> statement-breakpoint')) {
        await connection.execute(statement.trim(), []);
      }
      await connection.execute(`PRAGMA user_version = ${index + 1}`, []);
    });
  }
}
