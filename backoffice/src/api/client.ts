import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';
import type { components, paths } from '@yieldband/shared/schema';
import createFetchClient from 'openapi-fetch';
import createQueryHooks from 'openapi-react-query';

import { ApiError, hasStatus, readApiError } from './errors';

export type Schemas = components['schemas'];

const MAXIMUM_RETRY_COUNT = 1;

/** Rejects with an ApiError for every error status, so `data` is defined whenever it resolves. */
export const fetchClient = createFetchClient<paths>({ baseUrl: location.origin });

fetchClient.use({
  async onResponse({ response }) {
    if (!response.ok) throw await readApiError(response);
  },
});

export const api = createQueryHooks(fetchClient);

export const accountQuery = api.queryOptions('get', '/admin/me');

/** After a 401 the account query fails too, and SignedInLayout then asks for the password. */
function recheckAccount(error: unknown): void {
  if (hasStatus(error, 401))
    void queryClient.invalidateQueries({ queryKey: accountQuery.queryKey });
}

function shouldRetry(failureCount: number, error: unknown): boolean {
  const isRefusal = error instanceof ApiError && error.status < 500;
  return !isRefusal && failureCount < MAXIMUM_RETRY_COUNT;
}

export const queryClient: QueryClient = new QueryClient({
  // In the default network mode, a request made offline stays pending instead of failing.
  defaultOptions: {
    queries: { retry: shouldRetry, networkMode: 'always', refetchOnReconnect: true },
    mutations: { networkMode: 'always' },
  },
  queryCache: new QueryCache({
    onError(error, query) {
      if (query.queryKey[1] !== '/admin/me') recheckAccount(error);
    },
  }),
  mutationCache: new MutationCache({
    // A write can change any list or total, so every mounted query is fetched again.
    onSuccess: () => void queryClient.invalidateQueries(),
    onError: recheckAccount,
  }),
});
