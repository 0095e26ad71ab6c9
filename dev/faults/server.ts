import axios, { type AxiosInstance } from 'axios';
import getPort from 'get-port';
import { Agent } from 'node:http';
import pg from 'pg';
import waitOn from 'wait-on';

import { createTemporaryDatabase, dropDatabase } from '../tooling/databases';
import { resolveFromRoot } from '../tooling/paths';
import {
  createServerEnvironment,
  migrateDatabase,
  startServerProcess,
  type ServerEnvironment,
} from '../tooling/server-processes';

/** The real API, in fault_server.py, on a temporary PostgreSQL database. */
export interface FaultServer {
  databaseUrl: string;
  secretKey: string;
  createHttp(): AxiosInstance;
  query<Row extends pg.QueryResultRow>(sql: string, values: unknown[]): Promise<Row[]>;
  stop(): Promise<void>;
}

async function startProcess(env: ServerEnvironment, port: number) {
  const script = resolveFromRoot('dev/faults/fault_server.py');
  const api = startServerProcess('python', [script, String(port)], env);
  await waitOn({
    resources: [`tcp:127.0.0.1:${port}`],
    interval: 100,
    window: 0,
    timeout: 120_000,
  });
  return api;
}

export async function startFaultServer(): Promise<FaultServer> {
  const databaseUrl = await createTemporaryDatabase();
  // PYTHONPATH makes a mutated copy of the repository run its own server code.
  const env: ServerEnvironment = {
    ...createServerEnvironment(databaseUrl),
    PYTHONPATH: resolveFromRoot('server'),
  };
  await migrateDatabase(env);
  const port = await getPort();
  const api = await startProcess(env, port);
  const client = new pg.Client(databaseUrl);
  await client.connect();
  // A kept-alive connection to a killed server would fail a request that has no fault.
  const httpAgent = new Agent({ keepAlive: false });
  return {
    databaseUrl,
    secretKey: String(env.SECRET_KEY),
    createHttp: () =>
      axios.create({ baseURL: `http://127.0.0.1:${port}`, httpAgent, proxy: false }),
    query: async (sql, values) => (await client.query(sql, values)).rows,
    async stop() {
      await client.end();
      await api.stop();
      await dropDatabase(databaseUrl);
    },
  };
}
