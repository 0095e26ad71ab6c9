import { createContext, use } from 'react';

import type { Schemas } from '../api/client';

type Account = Schemas['AdministratorProfile'];

export const AccountContext = createContext<Account | null>(null);

/** Returns the signed-in administrator and their company. */
export function useAccount(): Account {
  const account = use(AccountContext);
  if (!account) throw new Error('useAccount must be called inside SignedInLayout.');
  return account;
}
