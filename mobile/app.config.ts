// Expo transpiles only this file; the hook lets it import other TypeScript files.
import 'tsx/cjs';

import { colors } from '@yieldband/shared/tokens';
import type { ExpoConfig } from 'expo/config';

import { permissionTexts } from './environment/permission-texts';
import { version } from './package.json';

const APPLICATION_ID = 'app.yieldband';

const config: ExpoConfig = {
  name: 'Yieldband',
  slug: 'yieldband',
  scheme: 'yieldband',
  version,
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/images/icon.png',
  locales: { es: { ios: permissionTexts.es }, pt: { ios: permissionTexts.pt } },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      ...permissionTexts.en,
      CFBundleAllowMixedLocalizations: true,
      // Local networking lets a development client reach a laptop; api-url.ts guards releases.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APPLICATION_ID,
    // A restored backup would give two phones the same device id.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      backgroundColor: colors.primary,
    },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    './environment/with-android-hardware.ts',
    'expo-asset',
    'expo-font',
    'expo-localization',
    'expo-sqlite',
    '@react-native-community/datetimepicker',
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash-icon.png',
        imageWidth: 160,
        backgroundColor: colors.surface,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    ['expo-camera', { microphonePermission: false, recordAudioAndroid: false }],
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    [
      'expo-location',
      {
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['react-native-ble-plx', { neverForLocation: true }],
    // The NDEF entitlement gets an App Store upload rejected, and reading a UID does not need it.
    ['react-native-nfc-manager', { includeNdefEntitlement: false }],
  ],
};

export default config;
