import { randomUUID } from 'node:crypto';

import { resolveFromRoot } from '../../dev/tooling/paths';
import { uploadClockEvents } from '../support/crew-clock';
import { uploadEntry } from '../support/farm';
import { expect, test } from '../support/fixtures';
import { openLoadedPage } from '../support/office-loading';
import { createPayPeriod, findDemoPayRecords, FIRST_WEEK, SECOND_WEEK } from '../support/pay';
import { saveScreenshot } from '../support/screenshots';

test.use({ contextOptions: { reducedMotion: 'reduce' } });

test.describe('with the demo farm', () => {
  test.use({ companyKind: 'demo' });

  test('pay pages', async ({ office, adminApi, translateOffice: t }, { project }) => {
    test.slow();
    const { openId, closedId, workerId, contractorId } = await findDemoPayRecords(adminApi);
    const pathByName = {
      'pay-periods': '/pay',
      'pay-period-form': '/pay/new',
      'pay-period-closed': `/pay/${closedId}`,
      'pay-contractors': `/pay/${openId}?tab=contractors`,
      'pay-costs': `/pay/${openId}?tab=costs`,
      'pay-bonuses': `/pay/${openId}?tab=extraPay`,
      'pay-bonus-form': `/pay/${openId}/extra-pay?tab=extraPay`,
      'pay-late-changes': `/pay/${openId}?tab=adjustments`,
      'pay-wage-rule-form': '/settings/wage-rules/new',
      'pay-commission-form': '/settings/commissions/new',
      'pay-settlement': `/settlements/${openId}?contractorId=${contractorId}`,
      'pay-statement': `/statements/${openId}?workerId=${workerId}`,
    };
    for (const [name, path] of Object.entries(pathByName)) {
      await openLoadedPage(office, path);
      await saveScreenshot(office, name);
    }
    const pdfPath = resolveFromRoot(`screenshots/${project.name}/pay-statement.pdf`);
    await office.pdf({ path: pdfPath, format: 'A4' });

    await openLoadedPage(office, `/pay/${openId}`);
    await saveScreenshot(office, 'pay-period');
    await office.getByRole('button', { name: t('pay:close.action') }).click();
    await expect(office.getByRole('dialog')).toBeVisible();
    await saveScreenshot(office, 'pay-close');
  });
});

test('pay pages of a new company', async ({ office, farm, adminApi }) => {
  await openLoadedPage(office, '/pay');
  await saveScreenshot(office, 'pay-periods-empty');

  await openLoadedPage(office, '/settings/wage-rules/new');
  await saveScreenshot(office, 'pay-wage-rule-without-hours');

  await openLoadedPage(office, `/pay/${await createPayPeriod(adminApi, SECOND_WEEK)}`);
  await saveScreenshot(office, 'pay-period-empty');

  await uploadEntry(farm, { quantity: '12', date: FIRST_WEEK.dateFrom });
  await openLoadedPage(office, '/pay');
  await saveScreenshot(office, 'pay-periods-uncovered');
});

test('a statement after paid corrections were undone', async ({ office, farm, adminApi }) => {
  const date = FIRST_WEEK.dateFrom;
  const day = { workerId: farm.workers.rosa.id, workDate: date };
  const entryIds = [await uploadEntry(farm, { quantity: '12', date })];
  await uploadClockEvents(farm, farm.workers.rosa, date, { clockIn: '06:00', clockOut: '14:00' });
  await adminApi.POST('/admin/corrections/exclusions', {
    body: { requestId: randomUUID(), reason: 'Entered twice', entryIds },
  });
  await adminApi.POST('/admin/hours/corrections', {
    body: { days: [{ ...day, paidSeconds: 6 * 3600 }], reason: 'Left early' },
  });
  const id = await createPayPeriod(adminApi, FIRST_WEEK);
  await adminApi.POST('/admin/pay-periods/{id}/close', { params: { path: { id } } });
  await adminApi.POST('/admin/corrections/restorations', {
    body: { requestId: randomUUID(), reason: 'It was a second delivery', entryIds },
  });
  await adminApi.POST('/admin/hours/corrections', {
    body: { days: [{ ...day, paidSeconds: null }], reason: 'Wrong worker' },
  });

  await openLoadedPage(office, `/statements/${await createPayPeriod(adminApi, SECOND_WEEK)}`);
  await saveScreenshot(office, 'pay-statement-undone-corrections');
});
