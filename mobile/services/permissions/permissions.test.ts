import { Camera } from 'expo-camera';
import * as Location from 'expo-location';
import { PermissionsAndroid, Platform } from 'react-native';

import { createFakeBluetooth } from '../../../dev/mobile/fakes/bluetooth';
import { createFakeStorage } from '../../../dev/mobile/fakes/storage';
import { createPermissions } from './permissions';

jest.mock('expo-camera', () => ({ Camera: { getCameraPermissionsAsync: jest.fn() } }));
jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));
jest.mock('expo-location', () => ({
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));

const { BLUETOOTH_SCAN, BLUETOOTH_CONNECT } = PermissionsAndroid.PERMISSIONS;

let bluetooth, grantedPermissions;

beforeEach(() => {
  jest.resetAllMocks();
  bluetooth = createFakeBluetooth([]);
  grantedPermissions = [];
  jest
    .spyOn(PermissionsAndroid, 'check')
    .mockImplementation(async (name) => grantedPermissions.includes(name));
  jest.spyOn(PermissionsAndroid, 'requestMultiple').mockResolvedValue({});
});

function createPermissionsOn(platform, version = 0) {
  jest.replaceProperty(Platform, 'OS', platform);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
  return createPermissions(bluetooth, createFakeStorage());
}

test.each([
  ['undetermined', 'requestable'],
  ['granted', 'granted'],
  ['denied', 'denied'],
])('a camera permission that is %s is %s', async (status, expected) => {
  Camera.getCameraPermissionsAsync.mockResolvedValue({ status });
  expect(await createPermissionsOn('android').getStatus('camera')).toBe(expected);
});

test('Android 12 requests the Bluetooth permissions and not location', async () => {
  await createPermissionsOn('android', 31).request('bluetooth');
  expect(PermissionsAndroid.requestMultiple).toHaveBeenCalledWith([
    BLUETOOTH_SCAN,
    BLUETOOTH_CONNECT,
  ]);
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test('Android 11 needs only location', async () => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  expect(await createPermissionsOn('android', 30).request('bluetooth')).toBe('granted');
  expect(Location.requestForegroundPermissionsAsync).toHaveBeenCalled();
});

test('Bluetooth is requestable until it has been requested', async () => {
  expect(await createPermissionsOn('android', 34).getStatus('bluetooth')).toBe('requestable');
});

test('Bluetooth refused at the prompt is denied', async () => {
  expect(await createPermissionsOn('android', 34).request('bluetooth')).toBe('denied');
});

test('Bluetooth allowed in Settings after a refusal is granted', async () => {
  const permissions = createPermissionsOn('android', 34);
  await permissions.request('bluetooth');
  grantedPermissions = [BLUETOOTH_SCAN, BLUETOOTH_CONNECT];
  expect(await permissions.getStatus('bluetooth')).toBe('granted');
});

test('checking the status on iOS does not trigger the Bluetooth prompt', async () => {
  jest.spyOn(bluetooth, 'subscribeToState');
  await createPermissionsOn('ios').getStatus('bluetooth');
  expect(bluetooth.subscribeToState).not.toHaveBeenCalled();
});

test.each([
  ['off', 'granted'],
  ['unauthorized', 'denied'],
])('on iOS, Bluetooth that is %s means %s', async (state, expected) => {
  bluetooth.setState(state);
  expect(await createPermissionsOn('ios').request('bluetooth')).toBe(expected);
});
