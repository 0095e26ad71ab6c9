const androidPreset = require('jest-expo/android/jest-preset');
const iosPreset = require('jest-expo/ios/jest-preset');

const ES_MODULE_PACKAGES = 'immer|react-redux|@reduxjs/toolkit|@shopify/flash-list';

function createProject(displayName, preset, options) {
  const { watchPlugins, ...projectOptions } = preset;
  const [packagePattern, ...otherPatterns] = preset.transformIgnorePatterns;
  return {
    ...projectOptions,
    displayName,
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
  projects: [
    createProject('unit', androidPreset, {
      testMatch: ['<rootDir>/**/*.test.{ts,tsx}'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/tests/screens/'],
    }),
    createProject('android', androidPreset, screenOptions),
    createProject('ios', iosPreset, screenOptions),
  ],
};
