import { findSeriousViolations } from '../support/accessibility';
import { expect, test } from '../support/fixtures';
import { buildCrewList, CONTRACTOR_LIST, KNOWN_CREW, uploadFile } from '../support/imports';
import { findWorker } from '../support/session-entries';

test('5,000 imported workers reach a phone on its next sync', async ({
  office,
  phone,
  logins,
  farm,
}) => {
  test.slow();
  await phone.signIn(logins);
  await phone.controls.changeSettings({ isNetworkOff: true });

  await uploadFile(office, 'crew.csv', buildCrewList(5000));
  await office.getByRole('button', { name: 'Import 5,000 workers' }).click();
  await expect(office.getByText('5,000 workers imported')).toBeVisible();

  const download = phone.page.waitForResponse(/\/sync\/master/);
  // A sync renews the token once it has stored the download.
  const syncEnd = phone.page.waitForResponse(/\/auth\/refresh/, { timeout: 180_000 });
  await phone.controls.changeSettings({ isNetworkOff: false });
  expect((await (await download).json()).workers).toHaveLength(5000);
  await syncEnd;
  await phone.startSession({ field: farm.field.name });
  await findWorker(phone, 'Picker 5000');
  await expect(phone.findButton('common:actions.save')).toBeVisible();
});

test('a refused row shows its number and its reason', async ({ office, farm }) => {
  await uploadFile(office, 'crew.csv', CONTRACTOR_LIST);

  await office.getByRole('link', { name: 'See why' }).click();

  await expect(office.getByRole('row', { name: farm.workers.rosa.fullName })).toContainText(
    /^9.*Refused.*already exists/,
  );
});

test('columns that are not recognised can be chosen by hand', async ({ office }) => {
  await uploadFile(office, 'crew.csv', 'Ana Soto,123\nLuis Paz,456\n');
  await expect(office.getByRole('alert')).toContainText('No column of names');

  await office.getByRole('combobox', { name: 'Column 1' }).click();
  await office.getByRole('option', { name: 'Full name' }).click();

  await expect(office.getByRole('button', { name: 'Import 2 workers' })).toBeVisible();
});

test('an import offers the cards of its new workers only', async ({ office, farm }) => {
  await uploadFile(office, 'crew.csv', KNOWN_CREW);
  await office.getByRole('button', { name: 'Import 2 workers' }).click();

  await office.getByRole('link', { name: /Print cards/ }).click();
  await office.getByRole('button', { name: /Create 2/ }).click();

  await expect(office.getByText('Lucía Tapia', { exact: true })).toBeVisible();
  await expect(office.getByText(farm.workers.mateo.fullName)).toBeHidden();
});

test('the exported list imports as up to date', async ({ office }) => {
  await uploadFile(office, 'crew.csv', KNOWN_CREW);
  await office.getByRole('button', { name: 'Import 2 workers' }).click();
  await office.getByRole('link', { name: 'See all workers' }).click();
  const download = office.waitForEvent('download');
  await office.getByRole('button', { name: 'Export' }).click();
  const exportPath = await (await download).path();

  await office.getByRole('link', { name: 'Import', exact: true }).click();
  await office.locator('input[type=file]').setInputFiles(exportPath);

  await expect(office.getByText('already up to date')).toBeVisible();
});

test('the import pages have no serious accessibility violation', async ({ office }) => {
  await uploadFile(office, 'crew.csv', CONTRACTOR_LIST);
  const commitButton = office.getByRole('button', { name: /^Import \d/ });
  await commitButton.waitFor();
  expect(await findSeriousViolations(office)).toEqual([]);

  await commitButton.click();
  await office.getByText(/workers? imported/).waitFor();
  expect(await findSeriousViolations(office)).toEqual([]);

  await office.getByRole('link', { name: 'Choose another file' }).click();
  await office.getByText('Recent files').waitFor();
  expect(await findSeriousViolations(office)).toEqual([]);
});
