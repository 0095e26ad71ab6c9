import { randomUUID } from 'node:crypto';

import { readData } from '../support/api-clients';
import { addTally, getButton, pickRecord } from '../support/corrections';
import { getToday, ROSA_WRISTBAND, uploadEntry } from '../support/farm';
import { expect, test } from '../support/fixtures';
import { getDialog } from '../support/master-data';
import { openLoadedPage } from '../support/office-loading';
import { saveScreenshot } from '../support/screenshots';

test.use({ contextOptions: { reducedMotion: 'reduce' } });

test('correcting entries', async ({ office, farm, translateOffice: t }) => {
  const { rosa, mateo, diego } = farm.workers;
  for (const worker of [rosa, diego, mateo, mateo]) {
    await uploadEntry(farm, { quantity: '4', worker });
  }
  await openLoadedPage(office, '/yield?view=entries');
  await office.getByRole('checkbox').nth(1).check();
  await office.getByRole('checkbox').nth(2).check();
  await saveScreenshot(office, 'corrections-selection');

  await getButton(office, t('corrections:replace.action')).click();
  await pickRecord(office, t('reports:columns.worker'), 'Diego');
  await getDialog(office).getByLabel(t('corrections:reason')).fill('Wore the wrong wristband');
  await saveScreenshot(office, 'corrections-replace');

  await getButton(office, t('corrections:replace.confirm')).click();
  const excludedBadge = office.getByText(t('reports:entry.excluded'), { exact: true }).first();
  await expect(excludedBadge).toBeVisible();
  await saveScreenshot(office, 'corrections-report');

  await excludedBadge.click();
  await expect(office.getByText(t('reports:history.received'))).toBeVisible();
  await saveScreenshot(office, 'corrections-entry');

  await office.getByRole('link', { name: 'Wore the wrong wristband' }).click();
  await getButton(office, t('corrections:page.undo')).click();
  await saveScreenshot(office, 'corrections-undo');

  await openLoadedPage(office, '/activity');
  await saveScreenshot(office, 'corrections-activity');
});

test('a paper tally', async ({ office, farm, translateOffice: t }) => {
  await openLoadedPage(office, '/yield/tally');
  await pickRecord(office, t('reports:columns.task'), farm.boxTask.name);
  await pickRecord(office, t('reports:columns.field'), farm.field.name);
  for (const [index, name] of ['Rosa', 'Mateo', 'Diego'].entries()) {
    await pickRecord(office, t('corrections:tally.worker', { number: index + 1 }), name);
    await office.keyboard.type(String(14 + index));
  }
  await saveScreenshot(office, 'corrections-tally');

  await getButton(office, t('corrections:tally.save')).click();
  await saveScreenshot(office, 'corrections-tally-invalid');
});

test('the review list', async ({ office, farm, adminApi, translateOffice: t }) => {
  await openLoadedPage(office, '/yield/review');
  await saveScreenshot(office, 'review-empty');

  const { rosa, mateo, diego } = farm.workers;
  for (const worker of [rosa, diego]) {
    await addTally(adminApi, farm, { worker });
    await uploadEntry(farm, { quantity: '11', worker });
  }
  const id = await uploadEntry(farm, { quantity: '40', worker: mateo });
  await adminApi.POST('/admin/corrections/exclusions', {
    body: { requestId: randomUUID(), reason: 'Not plausible', entryIds: [id] },
  });
  await uploadEntry(farm, { quantity: '4', worker: mateo, values: { id } });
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
  await uploadEntry(farm, { quantity: '12.5', task: farm.weightTask, values });
  const deviceTime = new Date(Date.now() - 3 * 3_600_000).toISOString();
  await farm.phoneApi.POST('/auth/refresh', { body: { deviceTime } });

  const body = { dateFrom: getToday(), dateTo: getToday() };
  const period = await readData(adminApi.POST('/admin/pay-periods', { body }));
  await openLoadedPage(office, `/pay/${period.id}`);
  await getButton(office, t('pay:close.action')).click();
  await saveScreenshot(office, 'review-close');

  await getDialog(office)
    .getByRole('link', { name: t('records:review') })
    .last()
    .click();
  await expect(office.getByText('Mateo Rojas', { exact: true })).toBeVisible();
  await office.waitForLoadState('networkidle');
  await saveScreenshot(office, 'review');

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
