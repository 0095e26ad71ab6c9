import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Supervisor } from '../domain/records';
import {
  advanceLifetime,
  getValidity,
  type SignInLifetime,
  type SignInValidity,
} from '../domain/sign-in-lifetime';
import type { Account } from '../services/auth/sign-in-storage';

export type SignOutReason = 'token_rejected' | 'not_authorised';

export interface AuthState {
  status: 'loading' | 'signedOut' | 'signedIn';
  supervisor: Supervisor | null;
  /** These three outlive a sign-out: Sign-in fills its form and shows what is pending. */
  companyId: string | null;
  companyCode: string;
  username: string;
  lifetime: SignInLifetime | null;
  /** When capture will be blocked unless the phone syncs, by the phone's clock. */
  validUntil: number | null;
  validity: SignInValidity;
  /** Why the server ended the sign-in. Null when the supervisor did. */
  signOutReason: SignOutReason | null;
}

const initialState: AuthState = {
  status: 'loading',
  supervisor: null,
  companyId: null,
  companyCode: '',
  username: '',
  lifetime: null,
  validUntil: null,
  validity: 'valid',
  signOutReason: null,
};

function getSignedOutState(
  { companyId, companyCode, username }: Pick<AuthState, 'companyId' | 'companyCode' | 'username'>,
  signOutReason: SignOutReason | null,
): AuthState {
  return { ...initialState, status: 'signedOut', companyId, companyCode, username, signOutReason };
}

function describeLifetime(lifetime: SignInLifetime) {
  const validUntil = lifetime.observedAt + lifetime.remainingMilliseconds;
  return { lifetime, validUntil, validity: getValidity(lifetime) };
}

export const authSlice = createSlice({
  name: 'auth',
  initialState,
  reducers: {
    /** A sign-in was made, loaded or renewed. */
    accountUpdated: (_, { payload: account }: PayloadAction<Account>): AuthState => ({
      ...getSignedOutState(account, null),
      status: 'signedIn',
      supervisor: account.supervisor,
      ...describeLifetime(account.lifetime),
    }),
    clockObserved: (state, { payload: now }: PayloadAction<number>) =>
      state.lifetime
        ? { ...state, ...describeLifetime(advanceLifetime(state.lifetime, now)) }
        : state,
    signInNotFound: (state, { payload: lastAccount }: PayloadAction<Account | null>) =>
      getSignedOutState(lastAccount ?? state, null),
    signedOut: (state, { payload: reason }: PayloadAction<SignOutReason | null>) =>
      getSignedOutState(state, reason),
  },
});

export const { accountUpdated, clockObserved, signInNotFound, signedOut } = authSlice.actions;
