/** `npm run check:native`: generates the native projects in a temporary directory and checks them. */
import assert from 'node:assert/strict';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, test } from 'node:test';

import configPlugins from 'expo/config-plugins.js';
import { execa } from 'execa';

import { resolveFromRoot } from './paths';

const PROJECT_FILES = ['package.json', 'app.config.ts', 'environment', 'assets'];
const projectDirectory = mkdtempSync(path.join(tmpdir(), 'yieldband-prebuild-'));

function readProjectFile(filePath: string): string {
  return readFileSync(path.join(projectDirectory, filePath), 'utf8');
}

function readManifest() {
  const manifestPath = path.join(projectDirectory, 'android/app/src/main/AndroidManifest.xml');
  return configPlugins.AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
}

/** Returns the short names of the manifest's permissions whose attributes satisfy `predicate`. */
async function listPermissions(
  predicate: (attributes: Record<string, string | undefined>) => boolean,
) {
  const permissions = (await readManifest()).manifest['uses-permission'] ?? [];
  return permissions
    .filter((permission) => predicate(permission.$))
    .map((permission) => permission.$['android:name'].replace('android.permission.', ''))
    .sort();
}

before(async () => {
  for (const name of PROJECT_FILES) {
    cpSync(resolveFromRoot(`mobile/${name}`), path.join(projectDirectory, name), {
      recursive: true,
    });
  }
  symlinkSync(resolveFromRoot('node_modules'), path.join(projectDirectory, 'node_modules'));
  await execa({
    cwd: projectDirectory,
    preferLocal: true,
    env: { CI: '1' },
  })`expo prebuild --no-install`;
});

after(() => rmSync(projectDirectory, { recursive: true }));

test('Android 12 and newer gets only the permissions that the app uses', async () => {
  assert.deepEqual(
    await listPermissions(
      (attributes) => !attributes['tools:node'] && !attributes['android:maxSdkVersion'],
    ),
    [
      'BLUETOOTH_CONNECT',
      'BLUETOOTH_SCAN',
      'CAMERA',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'NFC',
      'VIBRATE',
    ],
  );
});

test('Android requests location only up to API level 30', async () => {
  assert.deepEqual(
    await listPermissions((attributes) => attributes['android:maxSdkVersion'] === '30'),
    ['ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION', 'BLUETOOTH', 'BLUETOOTH_ADMIN'],
  );
});

test('Android scans for Bluetooth devices without deriving location', async () => {
  assert.deepEqual(
    await listPermissions(
      (attributes) => attributes['android:usesPermissionFlags'] === 'neverForLocation',
    ),
    ['BLUETOOTH_SCAN'],
  );
});

test("Android removes libraries' unused permissions", async () => {
  assert.deepEqual(await listPermissions((attributes) => attributes['tools:node'] === 'remove'), [
    'READ_EXTERNAL_STORAGE',
    'RECORD_AUDIO',
    'SYSTEM_ALERT_WINDOW',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('Android backups are off', async () => {
  const [application] = (await readManifest()).manifest.application ?? [];
  assert.equal(application?.$['android:allowBackup'], 'false');
});

test('Android release builds refuse cleartext traffic', () => {
  assert.doesNotMatch(
    readProjectFile('android/app/src/main/AndroidManifest.xml'),
    /usesCleartextTraffic="true"/,
  );
});

test('iOS refuses arbitrary HTTP loads', () => {
  assert.match(
    readProjectFile('ios/Yieldband/Info.plist'),
    /NSAllowsArbitraryLoads<\/key>\s*<false\/>/,
  );
});

test('iOS declares only the expected permissions', () => {
  // expo-dev-client removes the local network text from release builds.
  assert.deepEqual(
    readProjectFile('ios/Yieldband/Info.plist')
      .match(/\w+(?=UsageDescription<)/g)
      ?.sort(),
    ['NFCReader', 'NSBluetoothAlways', 'NSCamera', 'NSLocalNetwork', 'NSLocationWhenInUse'],
  );
});

test('iOS has permission texts in Spanish and Portuguese', () => {
  for (const language of ['es', 'pt']) {
    assert.match(
      readProjectFile(`ios/Yieldband/Supporting/${language}.lproj/InfoPlist.strings`),
      /NSCameraUsageDescription/,
    );
  }
});

test('iOS has the NFC tag entitlement and not the NDEF one', () => {
  assert.deepEqual(
    readProjectFile('ios/Yieldband/Yieldband.entitlements').match(/(?<=<string>)\w+/g),
    ['TAG'],
  );
});

for (const apiUrl of ['', 'http://farm.example']) {
  test(`bundling a release fails when EXPO_PUBLIC_API_URL is "${apiUrl}"`, async () => {
    const options = {
      cwd: resolveFromRoot('mobile'),
      preferLocal: true,
      env: { EXPO_PUBLIC_API_URL: apiUrl },
    };

    const bundling = execa(
      options,
    )`expo export --platform android --output-dir .expo/refused-export`;

    await assert.rejects(bundling, /EXPO_PUBLIC_API_URL must/);
  });
}
