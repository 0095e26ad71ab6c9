import { uploadEntry } from '../support/farm';
import { expect, test } from '../support/fixtures';
import { chooseRecord, getButton, getDialog } from '../support/office-controls';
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
  await chooseRecord(office, t('reports:columns.worker'), 'Diego');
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
  await chooseRecord(office, t('reports:columns.task'), farm.boxTask.name);
  await chooseRecord(office, t('reports:columns.field'), farm.field.name);
  for (const [index, name] of ['Rosa', 'Mateo', 'Diego'].entries()) {
    await chooseRecord(office, t('corrections:tally.worker', { number: index + 1 }), name);
    await office.keyboard.type(String(14 + index));
  }
  await saveScreenshot(office, 'corrections-tally');

  await getButton(office, t('corrections:tally.save')).click();
  await saveScreenshot(office, 'corrections-tally-invalid');
});
