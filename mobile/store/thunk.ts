import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';

import type { SignInStorage } from '../services/auth/sign-in-storage';
import type { Database } from '../services/database/database';
import type { Services } from '../services/services';
import type { SyncScheduler } from '../services/sync/scheduler';
import type { AuthState } from './auth-slice';
import type { SyncStatusState } from './sync-slice';

export type StoreServices = Pick<
  Services,
  'http' | 'sqlite' | 'storage' | 'secureStorage' | 'network' | 'system'
>;

/** The third argument of every thunk, and `extra` in every endpoint. */
export interface ThunkExtra {
  services: StoreServices;
  getDatabase(companyId: string): Database;
  signInStorage: SignInStorage;
  syncScheduler: SyncScheduler;
}

/** The part of the state that thunks and endpoints read. `RootState` would be a circular type. */
export interface ThunkState {
  auth: AuthState;
  sync: SyncStatusState;
}

export type AppThunk<Result = void> = ThunkAction<Result, ThunkState, ThunkExtra, UnknownAction>;
