import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { signedOut } from './auth-slice';

export type SyncErrorCode =
  | 'unreachable'
  | 'server_error'
  /** Something other than the server answered, such as a Wi-Fi sign-in page. */
  | 'invalid_response'
  | 'storage_error';

export interface SyncStatusState {
  isConnected: boolean;
  isSyncing: boolean;
  lastSyncAt: string | null;
  /** Why the last sync failed. Null after a successful one. */
  errorCode: SyncErrorCode | null;
}

const initialState: SyncStatusState = {
  isConnected: true,
  isSyncing: false,
  lastSyncAt: null,
  errorCode: null,
};

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    connectivityChanged(state, { payload }: PayloadAction<boolean>) {
      state.isConnected = payload;
    },
    lastSyncLoaded(state, { payload }: PayloadAction<string | null>) {
      state.lastSyncAt = payload;
    },
    syncStarted(state) {
      state.isSyncing = true;
    },
    syncFinished(state, { payload }: PayloadAction<SyncErrorCode | null>) {
      state.isSyncing = false;
      state.errorCode = payload;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(signedOut, (state) => {
      state.errorCode = null;
    }),
});

export const { connectivityChanged, lastSyncLoaded, syncStarted, syncFinished } = syncSlice.actions;
