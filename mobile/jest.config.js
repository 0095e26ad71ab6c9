const androidPreset = require('jest-expo/android/jest-preset');
const iosPreset = require('jest-expo/ios/jest-preset');

const ES_MODULE_PACKAGES = 'immer|react-redux|@reduxjs/toolkit|@shopify/flash-list';

// Reading a global in Jest's sandbox is slow, and React and Drizzle read these in their inner loops.
const FREQUENT_GLOBALS = ['Array', 'Error', 'JSON', 'Math', 'Object', 'String'];

// The tests of code that imports React Native or a native module, other than whole screens.
const NATIVE_TESTS =
  '/(components/.*|services/(bluetooth|date-picker|feedback|nfc|permissions|qr|system)/.*|expo-[^/]*)\\.test\\.tsx?$';

function createProject(displayName, preset, options) {
  const { watchPlugins, ...projectOptions } = preset;
  const [packagePattern, ...otherPatterns] = preset.transformIgnorePatterns;
  return {
    ...projectOptions,
    displayName,
    sandboxInjectedGlobals: FREQUENT_GLOBALS,
    resolver: 'react-native-worklets/jest/resolver.js',
    transformIgnorePatterns: [
      packagePattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES}|`),
      ...otherPatterns,
    ],
    ...options,
  };
}

const screenOptions = {
  testMatch: ['<rootDir>/tests/screens/**/*.test.tsx'],
  setupFilesAfterEnv: ['<rootDir>/tests/support/setup.ts'],
};

module.exports = {
  testTimeout: 60_000,
  // A worker's heap grows by about 50 MB with each screen test file, and freeing a large one takes
  // longer than the 500 ms that Jest allows a worker to exit.
  workerIdleMemoryLimit: '250MB',
  projects: [
    // Without React Native's preset, whose set-up takes longer than any of these files' tests.
    {
      displayName: 'unit',
      sandboxInjectedGlobals: FREQUENT_GLOBALS,
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', NATIVE_TESTS],
    },
    createProject('native', androidPreset, { testMatch: undefined, testRegex: NATIVE_TESTS }),
    createProject('android', androidPreset, screenOptions),
    createProject('ios', iosPreset, screenOptions),
  ],
};
