/** Shows that the simulation can fail: it must catch the removal of each of these sync rules. */
import { execa } from 'execa';
import { cpSync, mkdirSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { resolveFromRoot } from '../tooling/paths';

interface Mutation {
  file: string;
  original: string;
  replacement: string;
}

const MUTATIONS: Record<string, Mutation> = {
  'Rule 2: an edit uses the unadjusted clock': {
    file: 'mobile/domain/dates.ts',
    original: 'Math.max(now, Date.parse(previousUpdatedAt) + 1)',
    replacement: 'now',
  },
  'Rule 4: a result applies to a row that was edited in flight': {
    file: 'mobile/services/database/upload-queue.ts',
    original: 'storedVersions.get(id) === updatedAt',
    replacement: 'true',
  },
  'Rule 7: the phone stores lastPull before the rows': {
    file: 'mobile/services/sync/download.ts',
    original: 'await storeRows(',
    replacement: 'await storage.setItem(lastPullKey, data.nextSince); await storeRows(',
  },
  "Rule 7: nextSince is the server's clock": {
    file: 'server/yieldband/sync/download.py',
    original: 'next_since=company.master_updated_at',
    replacement: 'next_since=datetime.now().astimezone()',
  },
};

const COPIED_PATHS = [
  'mobile/domain',
  'mobile/services',
  'mobile/store',
  'dev/faults',
  'dev/tooling',
  'dev/mobile/fakes',
  'server/yieldband',
];

// Inside the repository, so that the copy finds the installed packages.
const COPY_DIRECTORY = resolveFromRoot('.cache/mutation');
const resolveInCopy = (relativePath: string) => path.join(COPY_DIRECTORY, relativePath);

function createMutatedCopy({ file, original, replacement }: Mutation): void {
  rmSync(COPY_DIRECTORY, { recursive: true, force: true });
  for (const copiedPath of COPIED_PATHS)
    cpSync(resolveFromRoot(copiedPath), resolveInCopy(copiedPath), { recursive: true });
  mkdirSync(resolveInCopy('node_modules/@yieldband'), { recursive: true });
  symlinkSync(resolveInCopy('mobile'), resolveInCopy('node_modules/@yieldband/mobile'));
  symlinkSync(resolveFromRoot('server/.venv'), resolveInCopy('server/.venv'));

  const source = readFileSync(resolveInCopy(file), 'utf8');
  if (!source.includes(original)) throw new Error(`${file} no longer contains "${original}"`);
  writeFileSync(resolveInCopy(file), source.replace(original, replacement));
}

for (const [name, mutation] of Object.entries(MUTATIONS)) {
  createMutatedCopy(mutation);
  const script = resolveInCopy('dev/faults/run-schedules.ts');
  const { stderr } = await execa(script, process.argv.slice(2), { node: true, reject: false });
  // Only a failed consistency check counts. A crash would prove nothing about the rule.
  const [, check, seed] = stderr.match(/Error: (check\w+) failed.*?Seed (\d+) failed/s) ?? [];
  console.log(`${name}: ${seed ? `caught by ${check} at seed ${seed}` : `NOT CAUGHT\n${stderr}`}`);
  if (!seed) process.exitCode = 1;
}
rmSync(COPY_DIRECTORY, { recursive: true });
