import { rm } from 'node:fs/promises';

import getPort from 'get-port';
import { preview } from 'vite';

import {
  createTemporaryDatabase,
  dropDatabase,
  getDatabaseName,
} from '../../dev/tooling/databases';
import { startMailServer } from '../../dev/tooling/mail-server';
import { resolveFromRoot } from '../../dev/tooling/paths';
import {
  createJobEnvironment,
  createServerEnvironment,
  migrateDatabase,
  startApi,
  startJobWorker,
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

/** Starts the API and a worker on a new database. Tests read the addresses through `environment.ts`. */
export default async function startServers() {
  const databaseUrl = await createTemporaryDatabase();
  const [apiPort, phonePort] = [await getPort(), await getPort()];
  const [smtpPort, inboxPort] = [await getPort(), await getPort()];
  const apiUrl = `http://127.0.0.1:${apiPort}`;
  const jobEnvironment = createJobEnvironment(getDatabaseName(databaseUrl), apiUrl, smtpPort);
  const serverEnvironment = {
    ...createServerEnvironment(databaseUrl),
    ...jobEnvironment,
    BACKOFFICE_DIRECTORY: resolveFromRoot('backoffice/dist'),
  };
  await migrateDatabase(serverEnvironment);

  const jobWorker = startJobWorker(serverEnvironment);
  const [api, mailServer] = await Promise.all([
    startApi(serverEnvironment, apiPort, 'dev.server.e2e_api:app'),
    startMailServer(smtpPort, inboxPort),
  ]);
  const phonePreview = await startPhonePreview(phonePort, apiUrl);

  process.env.E2E_ENVIRONMENT = JSON.stringify({
    apiUrl,
    phoneUrl: `http://127.0.0.1:${phonePort}`,
    inboxUrl: `http://127.0.0.1:${inboxPort}`,
    serverEnvironment,
  });

  return async function stopServers() {
    await phonePreview.close();
    await Promise.all([api.stop(), jobWorker.stop(), mailServer.stop()]);
    await rm(jobEnvironment.UPLOAD_DIRECTORY, { recursive: true, force: true });
    await dropDatabase(databaseUrl);
  };
}
