import type { AxiosInstance } from 'axios';

import type { BluetoothCentral } from './bluetooth/types';
import type { SqliteDriver } from './database/types';
import type { DatePickerComponent } from './date-picker/types';
import type { Feedback } from './feedback/types';
import type { NetworkMonitor } from './network/types';
import type { NfcReader } from './nfc/types';
import type { Permissions } from './permissions/types';
import type { QrScannerComponent } from './qr/types';
import type { KeyValueStorage } from './storage/types';
import type { System } from './system/types';

/** Everything that needs a native module. An entry point creates these and passes them to `App`. */
export interface Services {
  /** An axios instance whose `baseURL` is the API's address. */
  http: AxiosInstance;
  sqlite: SqliteDriver;
  /** Settings, the remembered scale and `lastPull`. */
  storage: KeyValueStorage;
  /** The bearer token. */
  secureStorage: KeyValueStorage;
  network: NetworkMonitor;
  nfc: NfcReader;
  bluetooth: BluetoothCentral;
  permissions: Permissions;
  feedback: Feedback;
  system: System;
  QrScanner: QrScannerComponent;
  DatePicker: DatePickerComponent;
}
