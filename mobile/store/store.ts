import { combineSlices, configureStore } from '@reduxjs/toolkit';

import { captureReducer } from '../domain/capture/reducer';
import { createSignInStorage } from '../services/auth/sign-in-storage';
import { createDatabaseRegistry } from '../services/database/database';
import { createSyncScheduler } from '../services/sync/scheduler';
import { api } from './api/base';
import { authSlice } from './auth-slice';
import { createCaptureMiddleware } from './capture/effects';
import { scaleSlice } from './scale-slice';
import { settingsSlice } from './settings-slice';
import { syncSlice } from './sync-slice';
import { performSync } from './sync-thunks';
import type { StoreServices, ThunkExtra } from './thunk';

const rootReducer = combineSlices(api, authSlice, syncSlice, scaleSlice, settingsSlice, {
  capture: captureReducer,
});

function configureAppStore(extraArgument: ThunkExtra) {
  return configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      // The development checks walk the whole query cache on every action, which slows a save.
      getDefaultMiddleware({
        thunk: { extraArgument },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(api.middleware, createCaptureMiddleware(extraArgument)),
  });
}

export type AppStore = ReturnType<typeof configureAppStore>;
export type AppDispatch = AppStore['dispatch'];
export type RootState = ReturnType<typeof rootReducer>;

/** Does no I/O. Dispatch `startApp` to load the sign-in and start syncing. */
export function createStore(services: StoreServices): AppStore {
  const store: AppStore = configureAppStore({
    services,
    getDatabase: createDatabaseRegistry(services.sqlite),
    signInStorage: createSignInStorage(services),
    syncScheduler: createSyncScheduler((options) => store.dispatch(performSync(options))),
  });
  return store;
}
