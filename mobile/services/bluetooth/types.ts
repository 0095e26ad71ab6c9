import type { Unsubscribe } from '../subscription';

export type BluetoothState = 'on' | 'off' | 'unauthorized' | 'unsupported';

/** Android 11 and older cannot scan while location services are off. */
export type ScanFailure = 'locationOff' | 'failed';

export interface Advertisement {
  id: string;
  name: string;
  rssi: number;
}

export interface BluetoothConnection {
  /** `weightService` is the Bluetooth SIG profile; `serial` is a byte stream from a bridge. */
  transport: 'weightService' | 'serial';
  write(bytes: Uint8Array): Promise<void>;
  /** Never rejects. */
  disconnect(): Promise<void>;
}

export interface ConnectionListeners {
  onData(bytes: Uint8Array): void;
  /** Called when an established connection ends without a call to `disconnect`. */
  onDisconnect(): void;
}

export interface BluetoothCentral {
  /** Calls `listener` with the current state and on every change. */
  subscribeToState(listener: (state: BluetoothState) => void): Unsubscribe;
  scan(
    onDiscover: (advertisement: Advertisement) => void,
    onError: (failure: ScanFailure) => void,
  ): Unsubscribe;
  /** Rejects if the device has not answered within `timeoutMilliseconds`. */
  connect(
    deviceId: string,
    listeners: ConnectionListeners,
    timeoutMilliseconds: number,
  ): Promise<BluetoothConnection>;
}
