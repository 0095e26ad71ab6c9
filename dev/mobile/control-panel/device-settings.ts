import type { BluetoothState, ScanFailure } from '@yieldband/mobile/services/bluetooth/types';
import type { PermissionStatus } from '@yieldband/mobile/services/permissions/types';
import { asyncStorage } from '@yieldband/mobile/services/storage/async-storage';

import type { Fakes } from '../fakes';
import type { DiskState } from '../fakes/disk';

const STORAGE_KEY = 'controlPanel';

export interface DeviceSettings {
  isNetworkOff: boolean;
  isNfcOff: boolean;
  bluetoothState: BluetoothState;
  scanFailure: ScanFailure | null;
  diskState: DiskState;
  isCameraCrashing: boolean;
  cameraPermission: PermissionStatus;
  bluetoothPermission: PermissionStatus;
  scaleLoad: string;
  isScaleUnstable: boolean;
  isScaleOverloaded: boolean;
  isScaleNet: boolean;
  isScaleMtSics: boolean;
  isScaleSilent: boolean;
  isScaleDisconnected: boolean;
}

const DEFAULT_SETTINGS: DeviceSettings = {
  isNetworkOff: false,
  isNfcOff: false,
  bluetoothState: 'on',
  scanFailure: null,
  diskState: 'normal',
  isCameraCrashing: false,
  cameraPermission: 'granted',
  bluetoothPermission: 'granted',
  scaleLoad: '0.00',
  isScaleUnstable: false,
  isScaleOverloaded: false,
  isScaleNet: false,
  isScaleMtSics: false,
  isScaleSilent: false,
  isScaleDisconnected: false,
};

export async function loadDeviceSettings(): Promise<DeviceSettings> {
  return { ...DEFAULT_SETTINGS, ...JSON.parse((await asyncStorage.getItem(STORAGE_KEY)) ?? '{}') };
}

export async function saveDeviceSettings(changes: Partial<DeviceSettings>): Promise<void> {
  const settings = { ...(await loadDeviceSettings()), ...changes };
  await asyncStorage.setItem(STORAGE_KEY, JSON.stringify(settings));
}

/** Applies only the settings present in `changes`, so the other fakes emit no event. */
export function applyDeviceSettings(fakes: Fakes, changes: Partial<DeviceSettings>): void {
  const { network, nfc, bluetooth, permissions, scale, system, disk, camera } = fakes;
  const { isNetworkOff, isNfcOff, bluetoothState, cameraPermission, bluetoothPermission } = changes;
  if (isNetworkOff !== undefined) network.setConnected(!isNetworkOff);
  if (isNfcOff !== undefined) nfc.setAvailability(isNfcOff ? 'disabled' : 'available');
  if (bluetoothState) bluetooth.setState(bluetoothState);

  const { scanFailure, diskState, isCameraCrashing } = changes;
  if (scanFailure !== undefined) bluetooth.setScanFailure(scanFailure);
  if (diskState) disk.setState(diskState);
  if (isCameraCrashing !== undefined) camera.setCrashing(isCameraCrashing);

  if (cameraPermission) permissions.statuses.camera = cameraPermission;
  if (bluetoothPermission) permissions.statuses.bluetooth = bluetoothPermission;
  // On a phone, a permission changes in Settings and the app then returns to the foreground.
  if (cameraPermission || bluetoothPermission) system.enterForeground();

  const {
    scaleLoad,
    isScaleUnstable,
    isScaleOverloaded,
    isScaleNet,
    isScaleMtSics,
    isScaleSilent,
    isScaleDisconnected,
  } = changes;
  if (scaleLoad !== undefined) scale.load = scaleLoad;
  if (isScaleUnstable !== undefined) scale.isStable = !isScaleUnstable;
  if (isScaleOverloaded !== undefined) scale.isOverloaded = isScaleOverloaded;
  if (isScaleNet !== undefined) scale.isNet = isScaleNet;
  if (isScaleMtSics !== undefined) scale.isMtSics = isScaleMtSics;
  if (isScaleSilent !== undefined) scale.isStreaming = !isScaleSilent;
  if (isScaleDisconnected !== undefined) {
    bluetooth.scales.forEach((each) => each.setPoweredOn(!isScaleDisconnected));
  }
}
