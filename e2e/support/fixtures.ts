import { randomUUID } from 'node:crypto';

import { test as base, type APIRequestContext, type Page } from '@playwright/test';

import demoLogins from '../../dev/logins.json' with { type: 'json' };
import { seedDemoCompany } from '../../dev/tooling/server-processes';
import { createAdministratorClient, type ApiClient, type Logins } from './api-clients';
import { getEnvironment } from './environment';
import { createFarm, type Farm } from './farm';
import { Phone } from './phone';
import { translate, type TranslationValues } from './translations';

export { expect } from '@playwright/test';

export interface Options {
  /** `empty`: a new company per test. `demo`: the seeded farm, shared by a worker's tests. */
  companyKind: 'empty' | 'demo';
  phoneViewport: { width: number; height: number };
}

interface Fixtures {
  logins: Logins;
  adminApi: ApiClient;
  /** A few records of each kind, added to the empty company. */
  farm: Farm;
  /** A back-office page that is signed in, and blank until `goto`. */
  office: Page;
  translateOffice: (key: string, values?: TranslationValues) => string;
  /** A newly installed phone, blank until `open` or `signIn`. */
  phone: Phone;
}

function generateLogins(): Logins {
  const companyCode = `farm-${randomUUID().slice(0, 8)}`;
  return { ...demoLogins, companyCode, administratorEmail: `admin@${companyCode}.example.com` };
}

let demoCompany: Promise<Logins> | undefined;

async function createDemoCompany(): Promise<Logins> {
  const logins = generateLogins();
  await seedDemoCompany(getEnvironment().serverEnvironment, logins.companyCode);
  return logins;
}

async function createEmptyCompany(request: APIRequestContext): Promise<Logins> {
  const logins = generateLogins();
  const data = {
    code: logins.companyCode,
    name: 'Fundo El Roble',
    timeZone: 'UTC',
    currency: 'USD',
    adminEmail: logins.administratorEmail,
    adminPassword: logins.password,
  };
  await request.post('/e2e/companies', { data, failOnStatusCode: true });
  return logins;
}

export const test = base.extend<Options & Fixtures>({
  companyKind: ['empty', { option: true }],
  phoneViewport: [{ width: 1100, height: 900 }, { option: true }],
  baseURL: ({}, use) => use(getEnvironment().apiUrl),
  logins: async ({ companyKind, request }, use) => {
    const isDemo = companyKind === 'demo';
    await use(await (isDemo ? (demoCompany ??= createDemoCompany()) : createEmptyCompany(request)));
  },
  adminApi: async ({ logins }, use) => use(await createAdministratorClient(logins)),
  farm: async ({ adminApi, logins }, use) => use(await createFarm(adminApi, logins)),
  office: async ({ page, logins, baseURL, locale }, use) => {
    await page.addInitScript(
      (language) => {
        if (!localStorage.getItem('language')) localStorage.setItem('language', language);
      },
      locale!.slice(0, 2),
    );
    await page.request.post('/admin/login', {
      data: { email: logins.administratorEmail, password: logins.password },
      headers: { origin: baseURL! },
      failOnStatusCode: true,
    });
    await use(page);
  },
  translateOffice: ({ locale }, use) =>
    use((key, values) => translate('backoffice/src', locale!.slice(0, 2), key, values)),
  phone: async ({ browser, phoneViewport, locale }, use) => {
    const context = await browser.newContext({ viewport: phoneViewport, reducedMotion: 'reduce' });
    await use(new Phone(await context.newPage(), locale!.slice(0, 2)));
    await context.close();
  },
});
