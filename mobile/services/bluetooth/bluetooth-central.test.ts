import { BleManager } from 'react-native-ble-plx';

import { bluetoothCentral } from './bluetooth-central';

jest.mock('react-native-ble-plx', () => ({
  BleManager: jest.fn(),
  BleErrorCode: { LocationServicesDisabled: 601 },
  ScanMode: { LowLatency: 2 },
  State: {
    PoweredOn: 'PoweredOn',
    PoweredOff: 'PoweredOff',
    Unauthorized: 'Unauthorized',
    Unsupported: 'Unsupported',
  },
}));

const expandUuid = (uuid) => `0000${uuid}-0000-1000-8000-00805f9b34fb`;
const toNordicUuid = (index) => `6e40000${index}-b5a3-f393-e0a9-e50e24dcca9e`;

let manager, listeners;

beforeEach(() => {
  manager = { stopDeviceScan: jest.fn() };
  BleManager.mockImplementation(() => manager);
  listeners = { onData: jest.fn(), onDisconnect: jest.fn() };
});

function createCharacteristic(serviceUUID, uuid, properties) {
  const characteristic = {
    serviceUUID,
    uuid,
    writeWithResponse: jest.fn(),
    writeWithoutResponse: jest.fn(),
    monitor(listener) {
      characteristic.notify = listener;
      // The library reports a removed monitor as error 2, OperationCancelled.
      return { remove: () => queueMicrotask(() => listener({ errorCode: 2 }, null)) };
    },
    ...properties,
  };
  return characteristic;
}

const createHm10 = () =>
  createCharacteristic(expandUuid('ffe0'), expandUuid('ffe1'), {
    isNotifiable: true,
    isWritableWithoutResponse: true,
  });
const createBatteryLevel = () =>
  createCharacteristic(expandUuid('180f'), expandUuid('2a19'), { isNotifiable: true });

function installDevice(...characteristics) {
  let discovered = [];
  const device = {
    discoverAllServicesAndCharacteristics: async () => (discovered = characteristics),
    services: async () => discovered.map((item) => ({ characteristics: async () => [item] })),
    cancelConnection: jest.fn().mockRejectedValue({ errorCode: 205 }),
    onDisconnected(listener) {
      device.emitDisconnected = () => listener(null, device);
      return { remove: () => {} };
    },
  };
  manager.connectToDevice = jest.fn(async () => device);
  return device;
}

const connect = () => bluetoothCentral.connect('scale', listeners, 4000);

test("the caller's timeout replaces the library's", async () => {
  installDevice(createHm10());
  await connect();
  expect(manager.connectToDevice).toHaveBeenCalledWith('scale', { timeout: 4000 });
});

test('notifications arrive as bytes, including ones that are not UTF-8', async () => {
  const bridge = createHm10();
  installDevice(bridge);
  await connect();
  bridge.notify(null, { value: Buffer.from([0x53, 0xc4]).toString('base64') });
  expect([...listeners.onData.mock.lastCall[0]]).toEqual([0x53, 0xc4]);
});

test('an HM-10 is written without response', async () => {
  const bridge = createHm10();
  installDevice(bridge);
  await (await connect()).write(Buffer.from('SI'));
  expect(bridge.writeWithoutResponse).toHaveBeenCalledWith(btoa('SI'));
});

test('swapped Nordic characteristics are told apart by their properties', async () => {
  const input = createCharacteristic(toNordicUuid(1), toNordicUuid(2), { isNotifiable: true });
  const output = createCharacteristic(toNordicUuid(1), toNordicUuid(3), {
    isWritableWithResponse: true,
  });
  installDevice(input, output);
  await (await connect()).write(Buffer.from('SI'));
  expect(input.notify).toBeDefined();
  expect(output.writeWithResponse).toHaveBeenCalled();
});

test('the indicate-only weight measurement gives the weight service transport', async () => {
  installDevice(
    createCharacteristic(expandUuid('181d'), expandUuid('2a9d'), { isIndicatable: true }),
  );
  expect((await connect()).transport).toBe('weightService');
});

test('an unknown bridge is chosen over the battery level', async () => {
  const bridge = createCharacteristic(expandUuid('fff0'), expandUuid('fff1'), {
    isNotifiable: true,
  });
  installDevice(createBatteryLevel(), bridge);
  await connect();
  expect(bridge.notify).toBeDefined();
});

test('a device with nothing to read is disconnected and refused', async () => {
  const device = installDevice(createBatteryLevel());
  await expect(connect()).rejects.toThrow('no characteristic');
  expect(device.cancelConnection).toHaveBeenCalled();
});

test('a lost connection is reported once, although the library reports it twice', async () => {
  const bridge = createHm10();
  const device = installDevice(bridge);
  await connect();
  bridge.notify({ errorCode: 201 }, null);
  device.emitDisconnected();
  expect(listeners.onDisconnect).toHaveBeenCalledTimes(1);
});

test('an intentional disconnect is not reported', async () => {
  const device = installDevice(createHm10());
  await (await connect()).disconnect();
  device.emitDisconnected();
  expect(listeners.onDisconnect).not.toHaveBeenCalled();
});

test('transient adapter states are not reported', () => {
  const listener = jest.fn();
  manager.onStateChange = (emit) =>
    ['Unknown', 'Resetting', 'PoweredOn'].forEach((state) => emit(state));
  bluetoothCentral.subscribeToState(listener);
  expect(listener.mock.calls).toEqual([['on']]);
});

test('a scan omits devices without a name', () => {
  const onDiscover = jest.fn();
  manager.startDeviceScan = async (uuids, options, emit) => {
    emit(null, { id: 'beacon', name: null, localName: null, rssi: -40 });
    emit(null, { id: 'scale', name: null, localName: 'Platform', rssi: -60 });
  };
  bluetoothCentral.scan(onDiscover, jest.fn());
  expect(onDiscover.mock.calls).toEqual([[{ id: 'scale', name: 'Platform', rssi: -60 }]]);
});

test.each([
  [601, 'locationOff'],
  [600, 'failed'],
])('scan error %i is reported as %s', (errorCode, expected) => {
  const onError = jest.fn();
  manager.startDeviceScan = async (uuids, options, emit) => emit({ errorCode }, null);
  bluetoothCentral.scan(jest.fn(), onError);
  expect(onError).toHaveBeenCalledWith(expected);
});
