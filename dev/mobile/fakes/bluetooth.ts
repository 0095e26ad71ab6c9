import type {
  BluetoothCentral,
  BluetoothState,
  ScanFailure,
} from '@yieldband/mobile/services/bluetooth/types';

import { createEmitter } from './emitter';
import type { FakeScale } from './scale';

const ADVERTISING_INTERVAL_MILLISECONDS = 1000;

export interface FakeBluetooth extends BluetoothCentral {
  scales: FakeScale[];
  setState(state: BluetoothState): void;
  /** Applies to the scans that start afterwards. */
  setScanFailure(failure: ScanFailure | null): void;
}

export function createFakeBluetooth(scales: FakeScale[]): FakeBluetooth {
  const stateChanges = createEmitter<BluetoothState>();
  let state: BluetoothState = 'on';
  let scanFailure: ScanFailure | null = null;
  const getReachableScales = () => scales.filter((scale) => state === 'on' && scale.isPoweredOn);

  return {
    scales,
    subscribeToState(listener) {
      listener(state);
      return stateChanges.subscribe(listener);
    },
    scan(onDiscover, onError) {
      if (scanFailure) {
        onError(scanFailure);
        return () => {};
      }
      const advertise = () =>
        getReachableScales().forEach(({ id, name, rssi }) => onDiscover({ id, name, rssi }));
      advertise();
      const timer = setInterval(advertise, ADVERTISING_INTERVAL_MILLISECONDS);
      return () => clearInterval(timer);
    },
    async connect(deviceId, listeners) {
      const scale = getReachableScales().find(({ id }) => id === deviceId);
      if (!scale) throw new Error(`Device ${deviceId} is not reachable`);
      scale.openConnection(listeners);
      return {
        transport: 'serial',
        write: async () => {},
        disconnect: async () => scale.closeConnection(),
      };
    },
    setScanFailure(failure) {
      scanFailure = failure;
    },
    setState(value) {
      state = value;
      if (state !== 'on') scales.forEach((scale) => scale.dropConnection());
      stateChanges.emit(state);
    },
  };
}
