import { existsSync } from 'node:fs';
import { once } from 'node:events';
import { connect } from 'node:net';

import { createDatabaseIfMissing, DATABASE_URL } from './databases';
import { getServerExecutable } from './paths';
import { REDIS_URL } from './server-processes';

const DEFAULT_REDIS_PORT = 6379;

/** A prerequisite is absent. The message is one line that says what to do. */
export class PrerequisiteError extends Error {}

export function requireServerPackages(): void {
  if (!existsSync(getServerExecutable('yieldband'))) {
    throw new PrerequisiteError(
      'The server’s packages are not installed. Run `poetry -P server install`.',
    );
  }
}

export async function requireDevelopmentDatabase(): Promise<void> {
  try {
    await createDatabaseIfMissing(DATABASE_URL);
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new PrerequisiteError(
      `Cannot use PostgreSQL (${message || code}). Start it, or set DATABASE_URL to postgresql://user:password@host:5432/yieldband_development.`,
    );
  }
}

/** Only imports, mail and live updates need Redis, so its absence is a warning. */
export async function checkRedis(): Promise<boolean> {
  const { hostname, port } = new URL(REDIS_URL);
  const socket = connect(Number(port || DEFAULT_REDIS_PORT), hostname);
  try {
    await once(socket, 'connect');
    return true;
  } catch {
    console.warn(
      `Cannot reach Redis at ${hostname}:${port}, so imports, mail and live updates are off. Start it, or set REDIS_URL to redis://host:6379/0.`,
    );
    return false;
  } finally {
    socket.destroy();
  }
}
