import { execa } from 'execa';
import waitOn from 'wait-on';

import { getServerExecutable, resolveFromRoot, ROOT_DIRECTORY } from './paths';

export const REDIS_URL = process.env.REDIS_URL ?? 'redis://127.0.0.1:6379/0';

const STARTUP_TIMEOUT_MILLISECONDS = 60_000;

export type ServerEnvironment = Record<string, string>;

export interface RunningProcess {
  stop(signal?: NodeJS.Signals): Promise<void>;
}

export function createServerEnvironment(databaseUrl: string): ServerEnvironment {
  return {
    DATABASE_URL: databaseUrl,
    LOG_LEVEL: 'WARNING',
    REDIS_URL,
    SECRET_KEY: 'development-only-secret-key-that-is-not-for-production',
  };
}

/** The settings of imports and mail. `runName` keeps jobs and files apart from other runs'. */
export function createJobEnvironment(
  runName: string,
  backOfficeUrl: string,
  smtpPort: number,
): ServerEnvironment {
  return {
    JOB_KEY_PREFIX: `${runName}:`,
    UPLOAD_DIRECTORY: resolveFromRoot(`.cache/uploads/${runName}`),
    PUBLIC_URL: backOfficeUrl,
    MAIL_FROM: 'yieldband@example.com',
    SMTP_HOST: '127.0.0.1',
    SMTP_PORT: String(smtpPort),
    SMTP_SECURITY: 'none',
  };
}

export async function migrateDatabase(env: ServerEnvironment): Promise<void> {
  await execa(getServerExecutable('yieldband'), ['migrate'], { env });
}

export async function seedDemoCompany(
  env: ServerEnvironment,
  code: string,
  timeZone = 'UTC',
): Promise<void> {
  const options = ['--code', code, '--time-zone', timeZone];
  await execa(getServerExecutable('python'), ['-m', 'dev.server.seed', ...options], {
    env,
    cwd: ROOT_DIRECTORY,
  });
}

/** Starts an executable of the server's virtual environment, printing only its standard error. */
export function startServerProcess(
  executable: string,
  commandArguments: string[],
  env: ServerEnvironment,
): RunningProcess {
  return startProcess(getServerExecutable(executable), commandArguments, env);
}

export function startProcess(
  file: string,
  commandArguments: string[],
  env: ServerEnvironment = {},
): RunningProcess {
  const subprocess = execa(file, commandArguments, {
    env,
    preferLocal: true,
    cwd: ROOT_DIRECTORY,
    stdout: 'ignore',
    stderr: 'inherit',
  });
  let isStopping = false;
  const exit = subprocess.catch((error: unknown) => {
    if (!isStopping) throw error;
  });
  return {
    async stop(signal = 'SIGTERM') {
      isStopping = true;
      subprocess.kill(signal);
      await exit;
    },
  };
}

/** Starts a Celery worker without the schedule. Jobs wait in Redis until it is ready. */
export function startJobWorker(env: ServerEnvironment): RunningProcess {
  const options = ['--pool=solo', '--without-mingle', '--without-gossip'];
  return startServerProcess('celery', ['-A', 'yieldband.celery_app', 'worker', ...options], env);
}

/** Starts the API on `port`, and resolves when it answers its health check. */
export async function startApi(
  env: ServerEnvironment,
  port: number,
  entryPoint = 'yieldband.main:app',
): Promise<RunningProcess> {
  const api = startServerProcess(
    'uvicorn',
    [entryPoint, '--port', String(port), '--log-level', 'warning'],
    env,
  );
  await waitOn({
    resources: [`http-get://127.0.0.1:${port}/health`],
    interval: 100,
    window: 0,
    timeout: STARTUP_TIMEOUT_MILLISECONDS,
  });
  return api;
}
