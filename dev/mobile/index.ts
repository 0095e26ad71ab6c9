/**
 * The dev entry: the real app and database, with fake devices. In a browser, `?hideControls` hides
 * the panel's handle, and `?nfcMode=onDemand` reads wristbands as an iPhone does.
 */
import '@expo/metro-runtime';
import '@yieldband/mobile/global.css';

import { setWasmUrl } from '@lottiefiles/dotlottie-react';
import lottieWasm from '@lottiefiles/dotlottie-web/dist/dotlottie-player.wasm';
import { createHttp } from '@yieldband/mobile/services/api/http';
import { expoSqliteDriver } from '@yieldband/mobile/services/database/expo-sqlite-driver';
import type { Services } from '@yieldband/mobile/services/services';
import { asyncStorage } from '@yieldband/mobile/services/storage/async-storage';
import { system } from '@yieldband/mobile/services/system/system';
import { registerRootComponent } from 'expo';
import { Asset } from 'expo-asset';
import { createElement } from 'react';

import { observeSqliteDriver } from './control-panel/observed-sqlite';
import { createFakes } from './fakes';
import { failRequestsWhileOffline } from './fakes/network';
import { Preview } from './Preview';

const pageUrl = new URL(location.href);
const fakes = createFakes(
  pageUrl.searchParams.get('nfcMode') === 'onDemand' ? 'onDemand' : 'continuous',
);
const sqlite = observeSqliteDriver(expoSqliteDriver);
const http = createHttp(process.env.EXPO_PUBLIC_API_URL ?? pageUrl.origin);
failRequestsWhileOffline(http, fakes.network);

const services: Services = {
  ...fakes,
  http,
  sqlite: fakes.disk.wrapDriver(sqlite),
  storage: asyncStorage,
  secureStorage: asyncStorage,
  system: {
    ...fakes.system,
    appVersion: system.appVersion,
    createUuid: system.createUuid,
    getPreferredLanguages: system.getPreferredLanguages,
  },
};

// Lottie's browser player would otherwise fetch this from a CDN.
setWasmUrl(Asset.fromModule(lottieWasm).uri);

const isHandleHidden = pageUrl.searchParams.has('hideControls');
registerRootComponent(() => createElement(Preview, { services, fakes, sqlite, isHandleHidden }));
