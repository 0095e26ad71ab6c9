import { randomUUID } from 'node:crypto';

import { createSupervisorClient, type ApiClient } from '../support/api-clients';
import { addTally } from '../support/corrections';
import { getDate, uploadClockEvents } from '../support/crew-clock';
import { ROSA_WRISTBAND, uploadEntry, type Farm } from '../support/farm';
import { expect, test } from '../support/fixtures';
import { uploadWorker } from '../support/master-data';
import { getButton, getDialog } from '../support/office-controls';
import { openLoadedPage } from '../support/office-loading';
import { createPayPeriod } from '../support/pay';
import { saveScreenshot } from '../support/screenshots';

const date = getDate(-2);
const DATES = { dateFrom: getDate(-3), dateTo: date };

test.use({ contextOptions: { reducedMotion: 'reduce' } });

async function addCorrectionConflicts(api: ApiClient, farm: Farm): Promise<void> {
  const { rosa, mateo, diego } = farm.workers;
  for (const worker of [rosa, diego]) {
    await addTally(api, farm, { worker, date });
    await uploadEntry(farm, { quantity: '11', worker, date });
  }
  const id = await uploadEntry(farm, { quantity: '40', worker: mateo, date });
  await api.POST('/admin/corrections/exclusions', {
    body: { requestId: randomUUID(), reason: 'Not plausible', entryIds: [id] },
  });
  await uploadEntry(farm, { quantity: '4', worker: mateo, date, values: { id } });
}

async function addDoubtfulShifts(farm: Farm): Promise<void> {
  const { rosa, mateo, diego } = farm.workers;
  const longBreak = { clockIn: '06:00', mealStart: '10:00', clockOut: '15:00' };
  await uploadClockEvents(farm, rosa, date, longBreak);
  await uploadClockEvents(farm, mateo, date, { clockIn: '06:05' });
  await uploadClockEvents(farm, mateo, DATES.dateFrom, { clockOut: '14:45' });
  await uploadClockEvents(farm, diego, DATES.dateFrom, { clockIn: '05:00', clockOut: '22:30' });
}

async function addMergedHours(api: ApiClient, farm: Farm): Promise<void> {
  const { rosa } = farm.workers;
  const { id } = await uploadWorker(farm, { fullName: 'Rosa Q.' });
  for (const workerId of [rosa.id, id]) {
    const days = [{ workerId, workDate: DATES.dateFrom, paidSeconds: 6 * 3600 }];
    await api.POST('/admin/hours/corrections', { body: { days, reason: 'Paper sheet' } });
  }
  await api.POST('/admin/workers/{id}/merge', {
    params: { path: { id } },
    body: { targetId: rosa.id },
  });
}

/** The entry has no rate, an edited weight, and a wristband that had moved to another worker. */
async function addDoubtfulEntry(farm: Farm): Promise<void> {
  const { rosa, mateo } = farm.workers;
  await farm.phoneApi.POST('/tags/link', {
    body: {
      id: randomUUID(),
      workerId: mateo.id,
      kind: 'nfc',
      value: ROSA_WRISTBAND,
      expectedHolderId: rosa.id,
    },
  });
  const values = { source: 'scale', originalQuantity: '9.4', tagValue: ROSA_WRISTBAND } as const;
  await uploadEntry(farm, { quantity: '12.5', task: farm.weightTask, date, values });
}

/** The phone repeats another phone's delivery, has entries to send, and its clock is behind. */
async function addSecondPhone(farm: Farm, phoneApi: ApiClient): Promise<void> {
  await uploadEntry({ ...farm, phoneApi }, { quantity: '4', worker: farm.workers.mateo, date });
  await uploadEntry(farm, { quantity: '4', worker: farm.workers.mateo, date });
  const deviceTime = new Date(Date.now() - 3 * 3_600_000).toISOString();
  await phoneApi.POST('/auth/refresh', { body: { deviceTime, pendingCount: 14 } });
}

test('an empty review list', async ({ office }) => {
  await openLoadedPage(office, '/yield/review');
  await saveScreenshot(office, 'review-empty');
});

test('every kind of exception', async ({ office, farm, adminApi, logins, translateOffice: t }) => {
  await addCorrectionConflicts(adminApi, farm);
  await addDoubtfulShifts(farm);
  await addMergedHours(adminApi, farm);
  await addDoubtfulEntry(farm);
  await addSecondPhone(farm, await createSupervisorClient(logins));

  await openLoadedPage(office, `/pay/${await createPayPeriod(adminApi, DATES)}?tab=review`);
  await expect(office.getByText(t('payrollExceptions:passed'))).toBeHidden();
  await saveScreenshot(office, 'review');
});

test('work that could be paid twice', async ({ office, farm, adminApi, translateOffice: t }) => {
  await addCorrectionConflicts(adminApi, farm);
  await openLoadedPage(office, `/pay/${await createPayPeriod(adminApi, DATES)}?tab=review`);
  await getButton(office, t('pay:close.action')).click();
  await expect(getButton(getDialog(office), t('pay:close.action'))).toBeDisabled();
  await saveScreenshot(office, 'pay-close-disabled');

  await office.keyboard.press('Escape');
  await getButton(office, t('payrollExceptions:kinds.handEnteredDuplicate.fix')).first().click();
  await office.getByRole('checkbox').last().check();
  await saveScreenshot(office, 'review-fix');

  await getButton(office, t('payrollExceptions:accept.all')).click();
  await getDialog(office).getByRole('textbox').fill('The morning was on paper');
  await saveScreenshot(office, 'review-accept');

  await getButton(getDialog(office), t('payrollExceptions:accept.action')).click();
  await office.getByRole('radiogroup').locator('label').last().click();
  await expect(getButton(office, t('payrollExceptions:reopen'))).toHaveCount(2);
  await saveScreenshot(office, 'review-accepted');
});
