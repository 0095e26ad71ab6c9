import getPort from 'get-port';
import { preview } from 'vite';

import { createTemporaryDatabase, dropDatabase } from '../../dev/tooling/databases';
import { resolveFromRoot } from '../../dev/tooling/paths';
import {
  createServerEnvironment,
  migrateDatabase,
  startApi,
} from '../../dev/tooling/server-processes';

/** Serves the phone's built preview, with the phone's API routes on the same origin. */
function startPhonePreview(port: number, apiUrl: string) {
  return preview({
    configFile: false,
    logLevel: 'error',
    root: resolveFromRoot('dev/mobile'),
    preview: { host: '127.0.0.1', port, proxy: { '^/(auth|sync|tags)/': apiUrl } },
  });
}

/** Starts the API on a new database. Tests read the addresses through `environment.ts`. */
export default async function startServers() {
  const databaseUrl = await createTemporaryDatabase();
  const serverEnvironment = {
    ...createServerEnvironment(databaseUrl),
    BACKOFFICE_DIRECTORY: resolveFromRoot('backoffice/dist'),
  };
  await migrateDatabase(serverEnvironment);

  const [apiPort, phonePort] = [await getPort(), await getPort()];
  const apiUrl = `http://127.0.0.1:${apiPort}`;
  const api = await startApi(serverEnvironment, apiPort);
  const phonePreview = await startPhonePreview(phonePort, apiUrl);

  process.env.E2E_ENVIRONMENT = JSON.stringify({
    apiUrl,
    phoneUrl: `http://127.0.0.1:${phonePort}`,
    serverEnvironment,
  });

  return async function stopServers() {
    await phonePreview.close();
    await api.stop();
    await dropDatabase(databaseUrl);
  };
}
