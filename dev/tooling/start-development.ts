/** `npm run dev` and, with `--device`, `npm run dev:device`. */
import { mkdir } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { parseArgs } from 'node:util';

import concurrently, { type ConcurrentlyCommandInput } from 'concurrently';
import getPort from 'get-port';
import type * as LanNetwork from 'lan-network';
import waitOn from 'wait-on';

import logins from '../logins.json';
import { DATABASE_URL, getDatabaseName } from './databases';
import { getMailServerArguments } from './mail-server';
import { resolveFromRoot, ROOT_DIRECTORY } from './paths';
import {
  checkRedis,
  PrerequisiteError,
  requireDevelopmentDatabase,
  requireServerPackages,
} from './prerequisites';
import {
  createJobEnvironment,
  createServerEnvironment,
  migrateDatabase,
  seedDemoCompany,
} from './server-processes';

// The package exports only to `require`.
const { lanNetwork }: typeof LanNetwork = createRequire(import.meta.url)('lan-network');

const LOOPBACK_ADDRESS = '127.0.0.1';

const { device: isDeviceMode } = parseArgs({ options: { device: { type: 'boolean' } } }).values;
const ports = {
  api: await getPort({ port: 8000 }),
  backOffice: await getPort({ port: 5173 }),
  phone: await getPort({ port: 8081 }),
  smtp: await getPort({ port: 1025 }),
  inbox: await getPort({ port: 1080 }),
};
const apiHost = isDeviceMode ? (await lanNetwork()).address : LOOPBACK_ADDRESS;
const apiUrl = `http://${apiHost}:${ports.api}`;
const backOfficeUrl = `http://localhost:${ports.backOffice}`;
const phoneUrl = `http://${isDeviceMode ? apiHost : 'localhost'}:${ports.phone}`;
const inboxUrl = `http://${LOOPBACK_ADDRESS}:${ports.inbox}`;
const serverEnvironment = {
  ...createServerEnvironment(DATABASE_URL),
  ...createJobEnvironment(getDatabaseName(DATABASE_URL), backOfficeUrl, ports.smtp),
};

const commands: ConcurrentlyCommandInput[] = [
  {
    name: 'api',
    command: `server/.venv/bin/uvicorn dev.server.preview_api:app --host ${apiHost} --port ${ports.api} --reload --reload-dir server/yieldband`,
    env: serverEnvironment,
  },
  {
    name: 'office',
    command: `vite --port ${ports.backOffice} --logLevel warn`,
    cwd: resolveFromRoot('backoffice'),
    env: { API_URL: apiUrl },
  },
  {
    name: 'phone',
    command: `expo start --dev-client --port ${ports.phone} ${isDeviceMode ? '--lan' : '--localhost'}`,
    cwd: resolveFromRoot(isDeviceMode ? 'mobile' : 'dev/mobile'),
    env: { EXPO_PUBLIC_API_URL: apiUrl },
  },
  { name: 'mail', command: `maildev ${getMailServerArguments(ports.smtp, ports.inbox).join(' ')}` },
];
const jobsCommand: ConcurrentlyCommandInput = {
  name: 'jobs',
  command:
    'server/.venv/bin/celery --quiet -A yieldband.celery_app worker --pool solo --beat --schedule .cache/job-schedule',
  env: serverEnvironment,
};

async function printAddressesWhenReady(): Promise<void> {
  const healthUrls = [`${apiUrl}/health`, backOfficeUrl, inboxUrl, `${phoneUrl}/status`];
  await waitOn({ resources: healthUrls.map((url) => url.replace('http:', 'http-get:')) });
  console.log(`
Yieldband is running. Ctrl-C stops it.

  Phone        ${phoneUrl}  (${isDeviceMode ? 'a development client' : 'a browser or a development client'})
               company ${logins.companyCode}, username ${logins.supervisorUsername}, password ${logins.password}
  Back office  ${backOfficeUrl}
               email ${logins.administratorEmail}, password ${logins.password}
  Mail inbox   ${inboxUrl}
  API          ${apiUrl}
`);
}

try {
  requireServerPackages();
  await requireDevelopmentDatabase();
} catch (error) {
  if (!(error instanceof PrerequisiteError)) throw error;
  console.error(error.message);
  process.exit(1);
}

if (await checkRedis()) commands.push(jobsCommand);
await mkdir(resolveFromRoot('.cache'), { recursive: true });
await migrateDatabase(serverEnvironment);
const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
await seedDemoCompany(serverEnvironment, logins.companyCode, timeZone);
const { result } = concurrently(commands, {
  cwd: ROOT_DIRECTORY,
  prefixColors: 'auto',
  killOthersOn: ['success', 'failure'],
});
void printAddressesWhenReady();
result.then(
  () => process.exit(0),
  () => process.exit(1),
);
