import type { Page } from '@playwright/test';

import { getDate } from '../support/crew-clock';
import { uploadEntry } from '../support/farm';
import { expect, test } from '../support/fixtures';
import { openLoadedPage } from '../support/office-loading';
import { saveScreenshot } from '../support/screenshots';

const LIST_PAGES = ['today', 'supervisors', 'administrators', 'phones', 'activity'];

test.use({ contextOptions: { reducedMotion: 'reduce' } });

async function capturePage(office: Page, path: string, name: string) {
  await openLoadedPage(office, path);
  await saveScreenshot(office, name);
}

test.describe('with the demo farm', () => {
  test.use({ companyKind: 'demo' });

  test('full pages', async ({ office, translateOffice: t }) => {
    for (const name of [...LIST_PAGES, 'settings']) await capturePage(office, `/${name}`, name);
    await capturePage(office, '/administrators/new', 'administrator-form');

    await office.goto('/supervisors');
    await office.getByRole('link', { name: 'Elena Soto' }).click();
    await expect(office.getByLabel(t('access:password.new'))).toBeVisible();
    await saveScreenshot(office, 'supervisor-form');
  });
});

test('pages of a new company', async ({ office }) => {
  for (const name of ['today', 'supervisors', 'phones', 'activity']) {
    await capturePage(office, `/${name}`, `${name}-empty`);
  }
});

test('a first day', async ({ office, farm, translateOffice: t }) => {
  await capturePage(office, '/today', 'today-checklist');

  await uploadEntry(farm, { quantity: '12', date: getDate(-1) });
  await capturePage(office, '/today', 'today-no-yield');

  await uploadEntry(farm, { quantity: '18.5', task: farm.weightTask });
  await farm.phoneApi.POST('/auth/refresh', { body: { appVersion: '1.0.0', pendingCount: 14 } });
  await office.routeWebSocket('**/admin/live', (socket) => socket.close());
  await capturePage(office, '/today', 'today-not-live');

  await office.goto('/phones');
  await office.getByRole('button', { name: t('access:signOut.action') }).click();
  await expect(office.getByRole('dialog')).toBeVisible();
  await saveScreenshot(office, 'phones-sign-out');
});

test('refused forms', async ({ office, translateOffice: t }) => {
  const save = () => office.getByRole('button', { name: t('common:actions.save') }).click();
  await office.goto('/supervisors/new');
  await save();
  await expect(office.getByText(t('records:checkFields'))).toBeVisible();
  await saveScreenshot(office, 'supervisor-form-refused');

  await office.goto('/settings');
  await office.getByLabel(t('settings:password.current')).fill('a guess');
  await office.getByLabel(t('access:password.new')).fill('a longer password');
  await office.getByRole('button', { name: t('settings:password.submit') }).click();
  await expect(office.getByText(t('records:fieldErrors.wrong_password'))).toBeVisible();
  await office.route('**/admin/company', (route) => route.abort());
  await save();
  await expect(office.getByText(t('errors:network'))).toBeVisible();
  await saveScreenshot(office, 'settings-failed');
});

test('failing pages', async ({ office, translateOffice: t }) => {
  await office.route(/\/admin\/(?!me$)/, (route) => route.abort());
  await office.routeWebSocket('**/admin/live', (socket) => socket.close());
  for (const name of LIST_PAGES) {
    await office.goto(`/${name}`);
    await expect(office.getByText(t('errors:network'))).toBeVisible();
    await saveScreenshot(office, `${name}-failed`);
  }
});
