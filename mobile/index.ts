import './global.css';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './app/App';
import { validateApiUrl } from './environment/api-url';
import { createHttp } from './services/api/http';
import { bluetoothCentral } from './services/bluetooth/bluetooth-central';
import { expoSqliteDriver } from './services/database/expo-sqlite-driver';
import { DatePicker } from './services/date-picker/DatePicker';
import { createFeedback } from './services/feedback/feedback';
import { expoNetworkMonitor } from './services/network/expo-network-monitor';
import { createNfcReader } from './services/nfc/nfc-reader';
import { createPermissions } from './services/permissions/permissions';
import { QrScanner } from './services/qr/QrScanner';
import type { Services } from './services/services';
import { asyncStorage } from './services/storage/async-storage';
import { expoSecureStorage } from './services/storage/expo-secure-storage';
import { system } from './services/system/system';

const services: Services = {
  http: createHttp(validateApiUrl(process.env.EXPO_PUBLIC_API_URL, __DEV__)),
  sqlite: expoSqliteDriver,
  storage: asyncStorage,
  secureStorage: expoSecureStorage,
  network: expoNetworkMonitor,
  nfc: createNfcReader(),
  bluetooth: bluetoothCentral,
  permissions: createPermissions(bluetoothCentral, asyncStorage),
  feedback: createFeedback(),
  system,
  QrScanner,
  DatePicker,
};

registerRootComponent(() => createElement(App, { services }));
