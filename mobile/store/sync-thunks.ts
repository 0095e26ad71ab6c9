import { createSyncClient } from '../services/api/client';
import { RefusalError, TransportError } from '../services/api/errors';
import { createSignIn } from '../services/auth/sign-in';
import type { SignIn } from '../services/auth/sign-in-storage';
import { getSyncProgress } from '../services/database/sync-progress';
import type { ChangedData, SyncContext } from '../services/sync/context';
import type { SyncOptions } from '../services/sync/scheduler';
import { synchronize } from '../services/sync/synchronize';
import { api, TAG_TYPES } from './api/base';
import { accountUpdated, signedOut } from './auth-slice';
import { lastSyncLoaded, syncFinished, syncStarted, type SyncErrorCode } from './sync-slice';
import type { AppThunk } from './thunk';

const TAGS_BY_CHANGE: Record<ChangedData, (typeof TAG_TYPES)[number][]> = {
  records: ['Entry', 'Session', 'ClockEvent'],
  tagLinks: ['TagLink', 'Worker'],
  masterData: [...TAG_TYPES],
};

/** Resolves when the sync has finished. A failure is reported in `state.sync.errorCode`. */
export function syncNow(): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { syncScheduler }) => syncScheduler.syncNow();
}

export function loadLastSync(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { getDatabase }) => {
    const { companyId } = getState().auth;
    if (companyId === null) return;
    // Screens report an unreadable database through their own queries.
    const progress = await getDatabase(companyId)
      .read(getSyncProgress)
      .catch(() => null);
    dispatch(lastSyncLoaded(progress?.lastSyncAt ?? null));
  };
}

function syncAndRenew({ account, token }: SignIn, options: SyncOptions): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services, getDatabase, signInStorage }) => {
    const { http, storage, system } = services;
    const context: SyncContext = {
      companyId: account.companyId,
      database: getDatabase(account.companyId),
      client: createSyncClient(http, token),
      tokenExpiresAt: account.expiresAt,
      storage,
      system,
      onChange: (data) => dispatch(api.util.invalidateTags(TAGS_BY_CHANGE[data])),
    };
    try {
      const renewal = createSignIn(account, await synchronize(context, options), system.getTime());
      if (await signInStorage.renew(token, renewal)) dispatch(accountUpdated(renewal.account));
      await dispatch(loadLastSync());
    } catch (error) {
      if (!(error instanceof RefusalError) || ![401, 403].includes(error.status)) throw error;
      const reason = error.status === 401 ? 'token_rejected' : 'not_authorised';
      if (await signInStorage.removeToken(token)) dispatch(signedOut(reason));
    }
  };
}

function getSyncErrorCode(error: unknown): SyncErrorCode {
  if (error instanceof TransportError) return error.code;
  return error instanceof RefusalError ? 'server_error' : 'storage_error';
}

/** Only the scheduler dispatches this, one at a time. Screens dispatch `syncNow`. */
export function performSync(options: SyncOptions): AppThunk<Promise<{ needsRetry: boolean }>> {
  return async (dispatch, getState, { signInStorage }) => {
    if (getState().auth.status !== 'signedIn') return { needsRetry: false };
    dispatch(syncStarted());
    try {
      const { account, token } = await signInStorage.load();
      // Without this, a token that the keystore lost would make every sync succeed by doing nothing.
      if (account === null || token === null) dispatch(signedOut('token_rejected'));
      else await dispatch(syncAndRenew({ account, token }, options));
      dispatch(syncFinished(null));
      return { needsRetry: false };
    } catch (error) {
      dispatch(syncFinished(getSyncErrorCode(error)));
      return { needsRetry: true };
    }
  };
}
