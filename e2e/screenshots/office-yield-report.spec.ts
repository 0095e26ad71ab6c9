import { uploadEntry } from '../support/farm';
import { expect, test } from '../support/fixtures';
import { saveScreenshot } from '../support/screenshots';

test.use({ contextOptions: { reducedMotion: 'reduce' } });

test.describe('with the demo farm', () => {
  test.use({ companyKind: 'demo' });

  test('yield report', async ({ office, translateOffice: t }) => {
    const capturePopup = async (buttonName: string, name: string) => {
      await office.getByRole('button', { name: buttonName }).first().click();
      await office.waitForLoadState('networkidle');
      await saveScreenshot(office, name);
      await office.keyboard.press('Escape');
    };

    await office.goto('/yield', { waitUntil: 'networkidle' });
    await expect(office.getByRole('table')).toBeVisible();
    await saveScreenshot(office, 'yield-report');
    await capturePopup(t('common:dates.label'), 'yield-report-dates');
    await capturePopup(t('reports:columns.contractor'), 'yield-report-filter');
    await capturePopup(t('reports:export.title'), 'yield-report-export');

    await office.getByRole('button', { name: t('reports:unpriced.review') }).click();
    await expect(office.getByRole('link', { name: t('reports:unpriced.addRate') })).toBeVisible();
    await saveScreenshot(office, 'yield-report-missing-rates');
  });

  test('yield report tabs', async ({ office, translateOffice: t }) => {
    await office.goto('/yield?view=task&contractorId=own', { waitUntil: 'networkidle' });
    await saveScreenshot(office, 'yield-report-tasks');

    await office.goto('/yield?view=entries', { waitUntil: 'networkidle' });
    await saveScreenshot(office, 'yield-report-entries');

    await office.goto('/yield?view=entries&kind=voided');
    await office.getByRole('table').getByRole('button').first().click();
    await expect(office.getByText(t('reports:history.received'))).toBeVisible();
    await saveScreenshot(office, 'yield-report-entry-voided');
  });
});

test('an edited share of a bin', async ({ office, farm, translateOffice: t }) => {
  const share = {
    groupId: crypto.randomUUID(),
    source: 'scale',
    grossWeight: '20.5',
    tare: '0.5',
  } as const;
  const { rosa, mateo, diego } = farm.workers;
  await uploadEntry(farm, { quantity: '10', task: farm.weightTask, worker: mateo, values: share });
  const id = await uploadEntry(farm, {
    quantity: '12',
    task: farm.weightTask,
    worker: diego,
    values: share,
  });
  await uploadEntry(farm, {
    quantity: '10',
    task: farm.weightTask,
    worker: rosa,
    values: { ...share, id },
  });

  await office.goto(`/yield?view=entries&entryId=${id}`, { waitUntil: 'networkidle' });
  await expect(office.getByText(t('reports:history.received'))).toBeVisible();
  await saveScreenshot(office, 'yield-report-entry');
});

test('yield report without data', async ({ office, translateOffice: t }) => {
  await office.goto('/yield');
  await expect(office.getByText(t('reports:empty.title'))).toBeVisible();
  await saveScreenshot(office, 'yield-report-empty');

  await office.route('**/admin/reports/**', () => {});
  await office.reload();
  await expect(office.getByRole('heading', { level: 1 })).toBeVisible();
  await saveScreenshot(office, 'yield-report-loading');

  await office.route('**/admin/reports/**', (route) => route.abort());
  await office.reload();
  await expect(office.getByText(t('errors:network'))).toBeVisible();
  await saveScreenshot(office, 'yield-report-failed');
});
