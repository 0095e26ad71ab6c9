/** SQLite files for one test, which are closed and deleted after it. */
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setImmediate } from 'node:timers/promises';
import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';

import { createLibsqlDriver } from '../../../dev/mobile/fakes/libsql-driver';

const directories = [];
const connections = [];

export function createTemporaryDirectory() {
  const directory = mkdtempSync(path.join(tmpdir(), 'yieldband-phone-'));
  directories.push(directory);
  return directory;
}

export function createTestDriver(directory) {
  return {
    async open(fileName) {
      const connection = await createLibsqlDriver(directory).open(fileName);
      connections.push(connection);
      return connection;
    },
  };
}

afterEach(async () => {
  for (const connection of connections.splice(0)) await connection.close();
  for (const directory of directories.splice(0)) rmSync(directory, { recursive: true });
});

// libsql releases a closed file only when its statements are garbage collected. Left until the
// worker exits, that takes longer than the 500 ms that Jest allows.
afterAll(async () => {
  setFlagsFromString('--expose-gc');
  runInNewContext('gc')();
  await setImmediate();
});
