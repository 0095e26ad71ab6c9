/** Exports the Android and iOS bundles, and fails when either holds a module from dev/. */
import assert from 'node:assert/strict';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { execa } from 'execa';

import { resolveFromRoot } from './paths';

async function readBundleSources(platform: string): Promise<string[]> {
  const bundleDirectory = resolveFromRoot(`mobile/dist/_expo/static/js/${platform}`);
  const sourceMapName = (await readdir(bundleDirectory)).find((name) => name.endsWith('.map'));
  assert(sourceMapName, `${bundleDirectory} has no source map`);
  const sourceMap = await readFile(path.join(bundleDirectory, sourceMapName), 'utf8');
  return (JSON.parse(sourceMap) as { sources: string[] }).sources;
}

await execa(
  'expo',
  ['export', '--platform', 'android', '--platform', 'ios', '--source-maps', '--no-bytecode'],
  {
    cwd: resolveFromRoot('mobile'),
    env: { EXPO_PUBLIC_API_URL: 'https://yieldband.example.com' },
    stderr: 'inherit',
  },
);

for (const platform of ['android', 'ios']) {
  // Source paths are absolute from the workspace root.
  const sources = await readBundleSources(platform);
  assert(sources.includes('/mobile/app/App.tsx'), `The ${platform} bundle lacks App.tsx`);
  const devSources = sources.filter((source) => source.startsWith('/dev/'));
  assert.deepEqual(devSources, [], `The ${platform} bundle holds modules from dev/`);
  console.log(`${platform}: ${sources.length} modules, none from dev/`);
}
