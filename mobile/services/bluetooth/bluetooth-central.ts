import { fromByteArray, toByteArray } from 'base64-js';
import { BleErrorCode, BleManager, ScanMode, State, type Device } from 'react-native-ble-plx';

import { chooseCharacteristics, type ScaleCharacteristics } from './characteristics';
import type {
  BluetoothCentral,
  BluetoothConnection,
  BluetoothState,
  ConnectionListeners,
} from './types';

// `Unknown` and `Resetting` are transient, and another state follows them.
const STATES: Partial<Record<State, BluetoothState>> = {
  [State.PoweredOn]: 'on',
  [State.PoweredOff]: 'off',
  [State.Unauthorized]: 'unauthorized',
  [State.Unsupported]: 'unsupported',
};

/** The constructor returns a singleton. Its first call shows iOS's permission prompt, so it is lazy. */
function getManager(): BleManager {
  return new BleManager();
}

async function closeConnection(device: Device): Promise<void> {
  // Rejects when the device has already disconnected.
  await device.cancelConnection().catch(() => {});
}

async function discoverCharacteristics(device: Device): Promise<ScaleCharacteristics> {
  await device.discoverAllServicesAndCharacteristics();
  const services = await device.services();
  const characteristics = await Promise.all(services.map((service) => service.characteristics()));
  return chooseCharacteristics(characteristics.flat());
}

function monitorDevice(
  device: Device,
  { transport, input, output }: ScaleCharacteristics,
  listeners: ConnectionListeners,
): BluetoothConnection {
  let isOpen = true;

  async function disconnect(): Promise<void> {
    isOpen = false;
    monitorSubscription.remove();
    disconnectSubscription.remove();
    await closeConnection(device);
  }

  // A lost connection reports twice, and removing the monitor reports an error too.
  function handleConnectionLost(): void {
    if (!isOpen) return;
    void disconnect();
    listeners.onDisconnect();
  }

  const disconnectSubscription = device.onDisconnected(handleConnectionLost);
  const monitorSubscription = input.monitor((error, characteristic) => {
    if (error) handleConnectionLost();
    else if (isOpen && characteristic?.value) listeners.onData(toByteArray(characteristic.value));
  });

  return {
    transport,
    disconnect,
    async write(bytes) {
      const value = fromByteArray(bytes);
      if (output?.isWritableWithoutResponse) await output.writeWithoutResponse(value);
      else await output?.writeWithResponse(value);
    },
  };
}

export const bluetoothCentral: BluetoothCentral = {
  subscribeToState(listener) {
    const subscription = getManager().onStateChange((nativeState) => {
      const state = STATES[nativeState];
      if (state) listener(state);
    }, true);
    return () => subscription.remove();
  },

  scan(onDiscover, onError) {
    const manager = getManager();
    // No service filter: many bridges do not advertise their service.
    const options = { allowDuplicates: true, scanMode: ScanMode.LowLatency };
    manager
      .startDeviceScan(null, options, (error, device) => {
        const name = device?.localName ?? device?.name;
        if (error) {
          onError(
            error.errorCode === BleErrorCode.LocationServicesDisabled ? 'locationOff' : 'failed',
          );
        } else if (name && device?.rssi) {
          onDiscover({ id: device.id, name, rssi: device.rssi });
        }
      })
      .catch(() => onError('failed'));
    return () => void manager.stopDeviceScan();
  },

  async connect(deviceId, listeners, timeoutMilliseconds) {
    const device = await getManager().connectToDevice(deviceId, { timeout: timeoutMilliseconds });
    try {
      return monitorDevice(device, await discoverCharacteristics(device), listeners);
    } catch (error) {
      await closeConnection(device);
      throw error;
    }
  },
};
