import type { Page, WebSocketRoute } from '@playwright/test';

import { findSeriousViolations } from '../support/accessibility';
import { uploadEntry } from '../support/farm';
import { expect, test } from '../support/fixtures';

const findAmount = (office: Page) => office.getByRole('group', { name: 'Amount' });
const findLiveBadge = (office: Page) => office.getByRole('main').locator('header [role=status]');

test('Today changes without a reload when a phone syncs', async ({ office, farm }) => {
  await uploadEntry(farm, { quantity: '10' });
  await office.goto('/today', { waitUntil: 'networkidle' });
  await expect(findAmount(office)).toContainText('$10.00');
  await expect(findLiveBadge(office)).toHaveText('Live');

  await uploadEntry(farm, { quantity: '5', worker: farm.workers.diego });

  await expect(findAmount(office)).toContainText('$16.00');
});

test('Today says that it is not live, and catches up after reconnecting', async ({
  office,
  farm,
}) => {
  let isReachable = true;
  let socket: WebSocketRoute;
  await office.routeWebSocket('**/admin/live', async (route) => {
    socket = route;
    if (isReachable) route.connectToServer();
    else await route.close();
  });
  await uploadEntry(farm, { quantity: '10' });
  await office.goto('/today', { waitUntil: 'networkidle' });
  await expect(findLiveBadge(office)).toHaveText('Live');

  isReachable = false;
  await socket!.close();
  await expect(findLiveBadge(office)).toContainText('Not live');
  await uploadEntry(farm, { quantity: '5' });
  isReachable = true;

  await expect(findLiveBadge(office)).toHaveText('Live');
  await expect(findAmount(office)).toContainText('$15.00');
});

test('a new company starts on a checklist that marks a finished step', async ({ office }) => {
  await office.goto('/');
  await office.getByRole('link', { name: 'Add a field' }).click();
  await office.getByRole('dialog').getByLabel('Name').fill('North Orchard');
  await office.getByRole('dialog').getByLabel('Code').fill('N1');
  await office.getByRole('button', { name: 'Save' }).click();

  await expect(office.getByText('1 of 8 done')).toBeVisible();
  await expect(office.locator('[aria-current=step]')).toContainText('Add a cost centre');
});

test('the checklist has no serious accessibility violation', async ({ office, farm: _farm }) => {
  await office.goto('/today');
  await office.getByText('7 of 8 done').waitFor();

  expect(await findSeriousViolations(office)).toEqual([]);
});
