import { readFile } from 'node:fs/promises';

import { findSeriousViolations } from '../support/accessibility';
import { addTally } from '../support/corrections';
import { uploadClockEvents } from '../support/crew-clock';
import { uploadEntry } from '../support/farm';
import { expect, test } from '../support/fixtures';
import { openLoadedPage } from '../support/office-loading';
import { createPayPeriod, findDemoPayRecords, FIRST_WEEK, SECOND_WEEK } from '../support/pay';

const date = FIRST_WEEK.dateFrom;

test('a late entry appears in the next period', async ({ office, farm, adminApi }) => {
  const grossPay = office.getByRole('group', { name: 'Gross pay' });
  await uploadEntry(farm, { quantity: '12', date });
  const firstId = await createPayPeriod(adminApi, FIRST_WEEK);
  await office.goto(`/pay/${firstId}`);
  await office.getByRole('button', { name: 'Close period' }).click();
  await office.getByRole('dialog').getByRole('button', { name: 'Close period' }).click();
  await expect(office.getByText('Period closed')).toBeVisible();

  await uploadEntry(farm, { quantity: '5', date });

  await office.reload();
  await expect(grossPay).toContainText('$12.00');
  await office.getByRole('link', { name: 'Pay periods' }).click();
  await expect(office.getByText('Pay for a closed period has changed.')).toBeVisible();
  await office.getByRole('link', { name: 'Add period' }).click();
  await office.getByRole('button', { name: 'Save' }).click();
  await expect(office.getByRole('heading', { name: '16 Mar – 22 Mar 2026' })).toBeVisible();
  await expect(grossPay).toContainText('$5.00');
  await office.getByRole('link', { name: 'Rosa Quispe' }).click();
  await expect(
    office.getByRole('row', { name: 'Late change for 9 Mar – 15 Mar 2026' }),
  ).toContainText(/5 box.*\$5\.00/);
});

test('a bonus reaches the statement with its reason', async ({ office, farm, adminApi }) => {
  await uploadEntry(farm, { quantity: '12', date });
  await office.goto(`/pay/${await createPayPeriod(adminApi, FIRST_WEEK)}?tab=extraPay`);

  await office.getByRole('link', { name: 'Add bonus or amount' }).click();
  const form = office.getByRole('dialog');
  await form.getByRole('combobox', { name: 'Worker' }).click();
  await office.getByRole('option', { name: 'Rosa Quispe' }).click();
  await form.getByRole('textbox', { name: 'Amount' }).fill('7.5');
  await form.getByLabel('Reason').fill('Cleanest bins');
  await form.getByRole('button', { name: 'Save' }).click();
  await office.getByRole('link', { name: 'Statements' }).click();

  const statement = office.getByRole('article', { name: 'Rosa Quispe' });
  await expect(statement.getByRole('row', { name: 'Cleanest bins' })).toContainText('$7.50');
  await expect(statement).toContainText('Gross pay$19.50');
});

test('pay in another currency names that currency once', async ({ office, farm, adminApi }) => {
  const { id, updatedAt } = farm.rate;
  const body = { currency: 'EUR', updatedAt };
  await adminApi.PATCH('/admin/rates/{id}', { params: { path: { id } }, body });
  await uploadEntry(farm, { quantity: '12', date });

  await office.goto(`/statements/${await createPayPeriod(adminApi, FIRST_WEEK)}`);

  await expect(office.getByRole('definition').last()).toHaveText('EUR 12.00');
});

test('the warning about unpriced work leads to its entries', async ({ office, farm, adminApi }) => {
  await uploadEntry(farm, { quantity: '2.5', task: farm.weightTask, date });
  await office.goto(`/pay/${await createPayPeriod(adminApi, FIRST_WEEK)}`);

  await office.getByRole('link', { name: 'Review' }).click();

  await expect(office.getByRole('row', { name: 'Blueberry picking' })).toContainText('No rate');
});

test('Activity shows a bonus without the id of its author', async ({ office, farm, adminApi }) => {
  const bonus = { kind: 'bonus', amount: '7.5', currency: 'USD', reason: 'Cleanest bins' } as const;
  await adminApi.POST('/admin/extra-pay', {
    body: { ...bonus, workerId: farm.workers.rosa.id, workDate: date },
  });

  await office.goto('/activity');

  const changes = office.getByRole('cell', { name: 'Cleanest bins' });
  await expect(changes).toHaveText(
    'AddedCurrency USDAmount 7.50Date 9 Mar 2026Reason Cleanest bins',
  );
});

test('a wage rule is added in the settings', async ({ office }) => {
  await office.goto('/settings');

  await office.getByRole('link', { name: 'Add wage rule' }).click();
  await office.getByLabel('Minimum per hour').fill('16.9');
  await office.getByRole('radio', { name: 'Each pay period' }).check();
  await office.getByRole('dialog').getByRole('button', { name: 'Save' }).click();

  const card = office.getByRole('region', { name: 'Hourly minimum' });
  await expect(card).toContainText(/\$16\.90\/h.*Each pay period/);
});

test('a wage rule warns while the crew clock is off', async ({ office }) => {
  await office.goto('/settings');

  await office.getByRole('link', { name: 'Add wage rule' }).click();

  await expect(office.getByRole('dialog')).toContainText('A minimum needs hours');
});

test('a period that could pay work twice cannot be closed', async ({ office, farm, adminApi }) => {
  await addTally(adminApi, farm, { date });
  await uploadEntry(farm, { quantity: '11', date });
  await office.goto(`/pay/${await createPayPeriod(adminApi, FIRST_WEEK)}`);

  await office.getByRole('button', { name: 'Close period' }).click();

  const dialog = office.getByRole('dialog');
  await expect(dialog.getByRole('button', { name: 'Close period' })).toBeDisabled();
});

test('a meal break that nobody ended is fixed from the review list', async ({
  office,
  farm,
  adminApi,
}) => {
  const times = { clockIn: '06:00', mealStart: '10:00', clockOut: '15:00' };
  await uploadClockEvents(farm, farm.workers.rosa, date, times);
  await office.goto(`/pay/${await createPayPeriod(adminApi, FIRST_WEEK)}?tab=review`);

  const row = office.getByRole('listitem').filter({ hasText: '5 hours on break' });
  await row.getByRole('link', { name: 'Correct hours' }).click();
  await office.getByRole('textbox', { name: 'Paid hours' }).fill('8');
  await office.getByLabel('Reason').fill('The meal took an hour');
  await office.getByRole('button', { name: 'Save' }).click();

  await expect(office.getByText('Nothing to review')).toBeVisible();
});

test('the review list shows the half hour of a long shift', async ({ office, farm, adminApi }) => {
  await uploadClockEvents(farm, farm.workers.rosa, date, { clockIn: '05:00', clockOut: '22:30' });

  await office.goto(`/pay/${await createPayPeriod(adminApi, FIRST_WEEK)}?tab=review`);

  await expect(office.getByText('hours paid')).toHaveText('17.5 hours paid, from 05:00');
});

test('overlapping dates are refused at their field', async ({ office, adminApi }) => {
  await createPayPeriod(adminApi, SECOND_WEEK);
  await office.goto(`/pay/new?dateFrom=${date}&dateTo=${SECOND_WEEK.dateFrom}`);

  await office.getByRole('button', { name: 'Save' }).click();

  await expect(office.getByText('This overlaps another period.')).toBeVisible();
});

test('deleting a period leaves its work waiting for one', async ({ office, farm, adminApi }) => {
  await uploadEntry(farm, { quantity: '12', date });
  await createPayPeriod(adminApi, SECOND_WEEK);
  await office.goto(`/pay/${await createPayPeriod(adminApi, FIRST_WEEK)}`);

  await office.getByRole('button', { name: 'Actions for' }).click();
  await office.getByRole('menuitem', { name: 'Delete period' }).click();
  await office.getByRole('button', { name: 'Delete period' }).click();

  await expect(office.getByText('1 day with work that no period pays')).toBeVisible();
});

test('the payroll file downloads', async ({ office, farm, adminApi }) => {
  await uploadEntry(farm, { quantity: '12', date });
  await office.goto(`/pay/${await createPayPeriod(adminApi, FIRST_WEEK)}`);

  await office.getByRole('button', { name: 'Export' }).click();
  const downloadEvent = office.waitForEvent('download');
  await office.getByRole('menuitem', { name: 'Payroll as CSV' }).click();
  const download = await downloadEvent;

  expect(download.suggestedFilename()).toBe('payroll_2026-03-09_2026-03-15_draft.csv');
  expect(await readFile(await download.path(), 'utf8')).toMatch(/Rosa Quispe.*,12\.00,USD/);
});

test('each statement prints on a page of its own', async ({ office, farm, adminApi }) => {
  for (const worker of Object.values(farm.workers))
    await uploadEntry(farm, { quantity: '12', date, worker });
  await office.goto(`/statements/${await createPayPeriod(adminApi, FIRST_WEEK)}`);
  await expect(office.getByRole('article')).toHaveCount(3);

  const pdf = await office.pdf({ format: 'A4' });

  expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(3);
});

test.describe('with the demo farm', () => {
  test.use({ companyKind: 'demo', contextOptions: { reducedMotion: 'reduce' } });

  test('pay pages have no serious accessibility violation', async ({ office, adminApi }) => {
    test.slow();
    const { openId, workerId, contractorId } = await findDemoPayRecords(adminApi);
    const tabs = ['workers', 'contractors', 'costs', 'extraPay', 'adjustments'];
    for (const path of [
      '/pay/new',
      ...tabs.map((tab) => `/pay/${openId}?tab=${tab}`),
      `/pay/${openId}/extra-pay`,
      `/statements/${openId}?workerId=${workerId}`,
      `/settlements/${openId}?contractorId=${contractorId}`,
      '/settings/wage-rules/new',
      '/settings/commissions/new',
    ]) {
      await openLoadedPage(office, path);
      expect.soft(await findSeriousViolations(office), path).toEqual([]);
    }
  });
});
