import type { Supervisor } from '../../domain/records';
import type { SignInLifetime } from '../../domain/sign-in-lifetime';
import { createSerialQueue } from '../serial-queue';
import type { KeyValueStorage } from '../storage/types';

const TOKEN_KEY = 'token';
const ACCOUNT_KEY = 'account';
const DEVICE_ID_KEY = 'deviceId';

/** The last supervisor who signed in. It outlives a sign-out, which removes only the token. */
export interface Account {
  companyId: string;
  companyCode: string;
  username: string;
  supervisor: Supervisor;
  /** When the token expires, by the server's clock. */
  expiresAt: string;
  lifetime: SignInLifetime;
}

export interface SignIn {
  account: Account;
  token: string;
}

/** Calls run one at a time, so a late renewal cannot undo a sign-out or another sign-in. */
export interface SignInStorage {
  /** Created once per install. */
  getDeviceId(): Promise<string>;
  load(): Promise<{ account: Account | null; token: string | null }>;
  save(signIn: SignIn): Promise<void>;
  /** Replaces the sign-in that has `previousToken`. Returns false if that is no longer stored. */
  renew(previousToken: string, signIn: SignIn): Promise<boolean>;
  updateLifetime(update: (lifetime: SignInLifetime) => SignInLifetime): Promise<void>;
  /** With `expectedToken`, returns false and removes nothing if another token is stored. */
  removeToken(expectedToken?: string): Promise<boolean>;
}

interface Dependencies {
  storage: KeyValueStorage;
  secureStorage: KeyValueStorage;
  system: { createUuid(): string };
}

export function createSignInStorage({
  storage,
  secureStorage,
  system,
}: Dependencies): SignInStorage {
  const enqueue = createSerialQueue();
  const writeAccount = (account: Account) => storage.setItem(ACCOUNT_KEY, JSON.stringify(account));
  const isStoredToken = async (token: string) => (await secureStorage.getItem(TOKEN_KEY)) === token;

  async function load() {
    const json = await storage.getItem(ACCOUNT_KEY);
    // The iOS keychain survives a reinstall, so a token without an account is ignored.
    if (json === null) return { account: null, token: null };
    return { account: JSON.parse(json) as Account, token: await secureStorage.getItem(TOKEN_KEY) };
  }

  return {
    getDeviceId: () =>
      enqueue(async () => {
        const storedId = await storage.getItem(DEVICE_ID_KEY);
        if (storedId !== null) return storedId;
        const deviceId = system.createUuid();
        await storage.setItem(DEVICE_ID_KEY, deviceId);
        return deviceId;
      }),
    load: () => enqueue(load),
    save: ({ account, token }) =>
      enqueue(async () => {
        // In this order, a crash cannot pair one company's token with another's account.
        await secureStorage.removeItem(TOKEN_KEY);
        await writeAccount(account);
        await secureStorage.setItem(TOKEN_KEY, token);
      }),
    renew: (previousToken, { account, token }) =>
      enqueue(async () => {
        if (!(await isStoredToken(previousToken))) return false;
        await secureStorage.setItem(TOKEN_KEY, token);
        await writeAccount(account);
        return true;
      }),
    updateLifetime: (update) =>
      enqueue(async () => {
        const { account } = await load();
        if (account) await writeAccount({ ...account, lifetime: update(account.lifetime) });
      }),
    removeToken: (expectedToken) =>
      enqueue(async () => {
        if (expectedToken !== undefined && !(await isStoredToken(expectedToken))) return false;
        await secureStorage.removeItem(TOKEN_KEY);
        return true;
      }),
  };
}
