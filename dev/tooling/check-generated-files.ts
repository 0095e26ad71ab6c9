/** Runs the generators, and fails when that changes a file. */
import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';

import { execa } from 'execa';

import { resolveFromRoot, ROOT_DIRECTORY } from './paths';

const GENERATED_FILES = [
  'server/openapi.json',
  'packages/shared/schema.d.ts',
  'mobile/services/database/migrations/meta/_journal.json',
];

function readGeneratedFiles(): Promise<string[]> {
  return Promise.all(GENERATED_FILES.map((file) => readFile(resolveFromRoot(file), 'utf8')));
}

const contentsBefore = await readGeneratedFiles();
await execa('npm', ['run', 'generate'], { cwd: ROOT_DIRECTORY });
await execa('drizzle-kit', ['generate'], { cwd: resolveFromRoot('mobile') });
const contentsAfter = await readGeneratedFiles();

const staleFiles = GENERATED_FILES.filter(
  (_file, index) => contentsBefore[index] !== contentsAfter[index],
);
assert.deepEqual(staleFiles, [], 'These files did not match the code. Commit their new versions.');
