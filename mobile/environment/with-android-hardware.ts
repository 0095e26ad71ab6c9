import { withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

// Android 12 (API 31) replaced these with BLUETOOTH_SCAN and BLUETOOTH_CONNECT.
const PRE_ANDROID_12_PERMISSIONS = [
  'android.permission.ACCESS_COARSE_LOCATION',
  'android.permission.ACCESS_FINE_LOCATION',
  'android.permission.BLUETOOTH',
  'android.permission.BLUETOOTH_ADMIN',
];

// A permission makes its hardware a Play Store requirement unless the manifest says otherwise.
const OPTIONAL_FEATURES = [
  'android.hardware.bluetooth',
  'android.hardware.camera',
  'android.hardware.camera.autofocus',
  'android.hardware.location',
  'android.hardware.nfc',
];

/** Limits location to the Android versions that need it to scan, and makes all hardware optional. */
const withAndroidHardware: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const { manifest } = manifestConfig.modResults;
    manifest['uses-permission'] = [
      ...omitNames(manifest['uses-permission'], PRE_ANDROID_12_PERMISSIONS),
      ...PRE_ANDROID_12_PERMISSIONS.map((name) => ({
        $: { 'android:name': name, 'android:maxSdkVersion': '30' },
      })),
    ];
    manifest['uses-feature'] = [
      ...omitNames(manifest['uses-feature'], OPTIONAL_FEATURES),
      ...OPTIONAL_FEATURES.map((name) => ({
        $: { 'android:name': name, 'android:required': 'false' as const },
      })),
    ];
    return manifestConfig;
  });

function omitNames<Element extends { $: { 'android:name': string } }>(
  elements: Element[] = [],
  names: string[],
): Element[] {
  return elements.filter((element) => !names.includes(element.$['android:name']));
}

export default withAndroidHardware;
