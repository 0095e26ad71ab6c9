import { resolveFromRoot } from '../../dev/tooling/paths';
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
