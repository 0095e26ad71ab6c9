import { readData, type ApiClient, type Schemas } from '../support/api-clients';
import { getToday } from '../support/farm';
import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/phone';
import { openEntry, recordEntry, voidEntry } from '../support/session-entries';

async function listReportEntries(adminApi: ApiClient) {
  const params = { query: { dateFrom: getToday(), dateTo: getToday() } };
  return (await readData(adminApi.GET('/admin/reports/yield/entries', { params }))).items;
}

/** Restores the network, and returns the entries that the phone then uploads. */
async function reconnect(phone: Phone): Promise<Schemas['EntryUpload'][]> {
  const upload = phone.page.waitForResponse(/\/sync\/entries/);
  await phone.controls.changeSettings({ isNetworkOff: false });
  return (await upload).request().postDataJSON().entries;
}

test.beforeEach(async ({ phone, logins, farm }) => {
  await phone.signIn(logins);
  await phone.controls.changeSettings({ isNetworkOff: true });
  await phone.startSession();
  await recordEntry(phone, farm.workers.rosa.fullName, 12);
});

test('an entry recorded offline reaches the yield report with the same id', async ({
  phone,
  office,
}) => {
  const [{ id }] = await reconnect(phone);

  const reportResponse = office.waitForResponse(/\/admin\/reports\/yield\/entries/);
  await office.goto('/yield?view=entries');

  await expect(office.getByRole('row', { name: /Rosa Quispe/ })).toContainText('$12.00');
  expect((await (await reportResponse).json()).items).toMatchObject([{ id }]);
});

test('an entry voided offline is stored as voided, with its reason', async ({
  phone,
  adminApi,
}) => {
  await phone.pressButton('entries:title');
  await openEntry(phone, 'Rosa Quispe');
  await voidEntry(phone);
  await phone.page.getByRole('button', { name: /Rosa Quispe.*Voided/ }).waitFor();

  const [{ id }] = await reconnect(phone);

  expect(await listReportEntries(adminApi)).toMatchObject([
    { id, status: 'voided', voidReason: 'Recorded twice' },
  ]);
});

test('a restart while offline keeps the session and its entry', async ({ phone, adminApi }) => {
  await phone.page.reload();

  await expect(phone.page.getByRole('button', { name: /Open session/ })).toContainText(
    '12 box · 1 entry',
  );
  const [{ id }] = await reconnect(phone);
  expect(await listReportEntries(adminApi)).toMatchObject([{ id }]);
});
