import { startLifetime } from '../../domain/sign-in-lifetime';
import type { Schemas } from '../api/client';
import { RefusalError, TransportError } from '../api/errors';
import type { Account, SignIn } from './sign-in-storage';

export interface Credentials {
  companyCode: string;
  username: string;
  password: string;
}

export type SignInErrorCode =
  'not_authorised' | 'too_many_attempts' | 'unreachable' | 'server_error' | 'storage_error';

/** Every answer with a token, to a sign-in or to a refresh, starts the 7 days again. */
export function createSignIn(
  { companyCode, username }: Pick<Account, 'companyCode' | 'username'>,
  { token, expiresAt, supervisor }: Schemas['SupervisorToken'],
  now: number,
): SignIn {
  const { companyId } = supervisor;
  const lifetime = startLifetime(now);
  return { token, account: { companyId, companyCode, username, supervisor, expiresAt, lifetime } };
}

export function getSignInErrorCode(error: unknown): SignInErrorCode {
  if (error instanceof TransportError) {
    return error.code === 'server_error' ? 'server_error' : 'unreachable';
  }
  if (!(error instanceof RefusalError)) return 'storage_error';
  if (error.status === 429) return 'too_many_attempts';
  // 422 means credentials that no account can have, such as a username of 100 characters.
  return error.status === 403 || error.status === 422 ? 'not_authorised' : 'server_error';
}
