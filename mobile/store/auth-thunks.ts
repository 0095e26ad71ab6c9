import { createAsyncThunk } from '@reduxjs/toolkit';

import { advanceLifetime } from '../domain/sign-in-lifetime';
import { logIn } from '../services/api/client';
import {
  createSignIn,
  getSignInErrorCode,
  type Credentials,
  type SignInErrorCode,
} from '../services/auth/sign-in';
import { api } from './api/base';
import { accountUpdated, clockObserved, signedOut, signInNotFound } from './auth-slice';
import { loadLastSync } from './sync-thunks';
import type { AppThunk, ThunkExtra, ThunkState } from './thunk';

/** Counts the time that has passed against the 7 days, and stores what remains. */
export function observeClock(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services, signInStorage }) => {
    const now = services.system.getTime();
    dispatch(clockObserved(now));
    // On a full disk the countdown continues in memory, and the next call stores it.
    await signInStorage
      .updateLifetime((lifetime) => advanceLifetime(lifetime, now))
      .catch(() => undefined);
  };
}

/** Opens the app with the stored sign-in. It needs no network. */
export function loadSignIn(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { signInStorage }) => {
    // Signing in again replaces an unreadable record, and the database is not affected.
    const { account, token } = await signInStorage
      .load()
      .catch(() => ({ account: null, token: null }));
    dispatch(
      account !== null && token !== null ? accountUpdated(account) : signInNotFound(account),
    );
    await dispatch(observeClock());
    await dispatch(loadLastSync());
  };
}

/** Resolves once signed in. The first download then runs as an ordinary sync. */
export const signIn = createAsyncThunk<
  void,
  Credentials,
  { state: ThunkState; extra: ThunkExtra; rejectValue: { code: SignInErrorCode } }
>('auth/signIn', async (credentials, { dispatch, extra, rejectWithValue }) => {
  const { services, signInStorage, syncScheduler } = extra;
  try {
    const deviceId = await signInStorage.getDeviceId();
    const response = await logIn(services.http, { ...credentials, deviceId });
    const newSignIn = createSignIn(credentials, response, services.system.getTime());
    await signInStorage.save(newSignIn);
    dispatch(accountUpdated(newSignIn.account));
  } catch (error) {
    return rejectWithValue({ code: getSignInErrorCode(error) });
  }
  // The cache can hold the previous company's or supervisor's data.
  dispatch(api.util.resetApiState());
  void dispatch(loadLastSync());
  void syncScheduler.syncNow();
});

/** Keeps the database. Whoever signs in next for the company uploads what is pending. */
export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { signInStorage }) => {
    await signInStorage.removeToken();
    dispatch(signedOut(null));
  };
}
