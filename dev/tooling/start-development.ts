/** `npm run dev` and, with `--device`, `npm run dev:device`. */
import { parseArgs } from 'node:util';

import concurrently, { type ConcurrentlyCommandInput } from 'concurrently';
import getPort from 'get-port';
import { lanNetwork } from 'lan-network';
import waitOn from 'wait-on';

import logins from '../logins.json';
import { DATABASE_URL } from './databases';
import { resolveFromRoot, ROOT_DIRECTORY } from './paths';
import {
  PrerequisiteError,
  requireDevelopmentDatabase,
  requireRedis,
  requireServerPackages,
} from './prerequisites';
import { createServerEnvironment, migrateDatabase, seedDemoCompany } from './server-processes';

const LOOPBACK_ADDRESS = '127.0.0.1';

const { device: isDeviceMode } = parseArgs({ options: { device: { type: 'boolean' } } }).values;
const ports = {
  api: await getPort({ port: 8000 }),
  backOffice: await getPort({ port: 5173 }),
  phone: await getPort({ port: 8081 }),
};
const apiHost = isDeviceMode ? (await lanNetwork()).address : LOOPBACK_ADDRESS;
const apiUrl = `http://${apiHost}:${ports.api}`;
const backOfficeUrl = `http://localhost:${ports.backOffice}`;
const phoneUrl = `http://${isDeviceMode ? apiHost : 'localhost'}:${ports.phone}`;
const serverEnvironment = createServerEnvironment(DATABASE_URL);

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
];

async function printAddressesWhenReady(): Promise<void> {
  const healthUrls = [`${apiUrl}/health`, backOfficeUrl, `${phoneUrl}/status`];
  await waitOn({ resources: healthUrls.map((url) => url.replace('http:', 'http-get:')) });
  console.log(`
Yieldband is running. Ctrl-C stops it.

  Phone        ${phoneUrl}  (${isDeviceMode ? 'a development client' : 'a browser or a development client'})
               company ${logins.companyCode}, username ${logins.supervisorUsername}, password ${logins.password}
  Back office  ${backOfficeUrl}
               email ${logins.administratorEmail}, password ${logins.password}
  API          ${apiUrl}
`);
}

try {
  requireServerPackages();
  await requireDevelopmentDatabase();
  await requireRedis();
} catch (error) {
  if (!(error instanceof PrerequisiteError)) throw error;
  console.error(error.message);
  process.exit(1);
}

await migrateDatabase(serverEnvironment);
await seedDemoCompany(serverEnvironment, logins.companyCode);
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
