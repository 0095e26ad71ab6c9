import { randomUUID } from 'node:crypto';

import type { components, paths } from '@yieldband/shared/schema';
import createClient, { type Client } from 'openapi-fetch';

import { getEnvironment } from './environment';

export type Schemas = components['schemas'];
export type ApiClient = Client<paths>;

export interface Logins {
  companyCode: string;
  administratorEmail: string;
  supervisorUsername: string;
  password: string;
}

/** Creates a client that throws on any error response, so that arranging data fails loudly. */
function createApiClient(headers: Record<string, string> = {}): ApiClient {
  const { apiUrl } = getEnvironment();
  const client = createClient<paths>({ baseUrl: apiUrl, headers: { origin: apiUrl, ...headers } });
  client.use({
    async onResponse({ request, response }) {
      if (response.ok) return;
      const body = await response.text();
      throw new Error(`${request.method} ${request.url} answered ${response.status}: ${body}`);
    },
  });
  return client;
}

export async function readData<Data>(request: Promise<{ data?: Data }>): Promise<Data> {
  return (await request).data!;
}

export async function createAdministratorClient(logins: Logins): Promise<ApiClient> {
  const { response } = await createApiClient().POST('/admin/login', {
    body: { email: logins.administratorEmail, password: logins.password },
  });
  const [cookie] = response.headers.get('set-cookie')!.split(';');
  return createApiClient({ cookie });
}

/** Signs the supervisor in on a new device, for tests that need no phone screen. */
export async function createSupervisorClient(logins: Logins): Promise<ApiClient> {
  const { companyCode, supervisorUsername: username, password } = logins;
  const { token } = await readData(
    createApiClient().POST('/auth/login', {
      body: { companyCode, username, password, deviceId: randomUUID() },
    }),
  );
  return createApiClient({ authorization: `Bearer ${token}` });
}
