import { Camera, type PermissionResponse } from 'expo-camera';
import { openSettings } from 'expo-linking';
import * as Location from 'expo-location';
import { PermissionsAndroid, Platform } from 'react-native';

import type { BluetoothCentral } from '../bluetooth/types';
import type { KeyValueStorage } from '../storage/types';
import type { Permissions, PermissionStatus } from './types';

const BLUETOOTH_REQUESTED_KEY = 'bluetoothPermissionRequested';
const ANDROID_12_API_LEVEL = 31;

interface BluetoothPermission {
  isGranted(): Promise<boolean>;
  request(): Promise<unknown>;
}

function getAndroidBluetoothPermission(): BluetoothPermission {
  if (Number(Platform.Version) < ANDROID_12_API_LEVEL) {
    return {
      isGranted: async () => (await Location.getForegroundPermissionsAsync()).granted,
      request: () => Location.requestForegroundPermissionsAsync(),
    };
  }
  const { BLUETOOTH_SCAN, BLUETOOTH_CONNECT } = PermissionsAndroid.PERMISSIONS;
  return {
    isGranted: async () =>
      (await PermissionsAndroid.check(BLUETOOTH_SCAN)) &&
      PermissionsAndroid.check(BLUETOOTH_CONNECT),
    request: () => PermissionsAndroid.requestMultiple([BLUETOOTH_SCAN, BLUETOOTH_CONNECT]),
  };
}

/** iOS prompts when the Bluetooth state is first read, and reports a state once the user answers. */
function getIosBluetoothPermission(
  bluetooth: BluetoothCentral,
  wasRequested: () => Promise<boolean>,
): BluetoothPermission {
  async function isAuthorized(): Promise<boolean> {
    let unsubscribe = () => {};
    const state = await new Promise((resolve) => {
      unsubscribe = bluetooth.subscribeToState(resolve);
    });
    unsubscribe();
    return state !== 'unauthorized';
  }
  return { isGranted: async () => (await wasRequested()) && isAuthorized(), request: isAuthorized };
}

function toCameraStatus({ status }: PermissionResponse): PermissionStatus {
  return status === 'undetermined' ? 'requestable' : status;
}

export function createPermissions(
  bluetooth: BluetoothCentral,
  storage: KeyValueStorage,
): Permissions {
  // Neither platform says whether the Bluetooth prompt has been shown, so the app records it.
  const wasRequested = async () => (await storage.getItem(BLUETOOTH_REQUESTED_KEY)) !== null;
  const bluetoothPermission =
    Platform.OS === 'android'
      ? getAndroidBluetoothPermission()
      : getIosBluetoothPermission(bluetooth, wasRequested);

  async function getBluetoothStatus(): Promise<PermissionStatus> {
    if (await bluetoothPermission.isGranted()) return 'granted';
    return (await wasRequested()) ? 'denied' : 'requestable';
  }

  return {
    openSettings,
    async getStatus(name) {
      if (name === 'camera') return toCameraStatus(await Camera.getCameraPermissionsAsync());
      return getBluetoothStatus();
    },
    async request(name) {
      if (name === 'camera') return toCameraStatus(await Camera.requestCameraPermissionsAsync());
      await storage.setItem(BLUETOOTH_REQUESTED_KEY, 'true');
      await bluetoothPermission.request();
      return getBluetoothStatus();
    },
  };
}
