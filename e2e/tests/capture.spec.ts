import { readData, type ApiClient } from '../support/api-clients';
import { updateTask } from '../support/capture';
import { getToday, MATEO_CARD, ROSA_WRISTBAND } from '../support/farm';
import { expect, test } from '../support/fixtures';
import { pairScale } from '../support/scale';
import { findWorker, saveQuantity } from '../support/session-entries';

// A wide window also shows the control panel, which lists workers' names.
test.use({ phoneViewport: { width: 390, height: 844 } });

const NEW_WRISTBAND = '04FFEEDDCCBB80';

// A save is uploaded after a short delay, or after the back-off of a failed sync.
const SYNC_TIMEOUT = { timeout: 30_000 };

async function listReportEntries(adminApi: ApiClient) {
  const query = { dateFrom: getToday(), dateTo: getToday() };
  const page = await readData(adminApi.GET('/admin/reports/yield/entries', { params: { query } }));
  return page.items.map(({ workerName, quantity }) => `${workerName}: ${Number(quantity)}`).sort();
}

function expectReportEntries(adminApi: ApiClient, expectedEntries: string[]) {
  return expect.poll(() => listReportEntries(adminApi), SYNC_TIMEOUT).toEqual(expectedEntries);
}

test.describe('an entry reaches the report', () => {
  test.beforeEach(async ({ phone, logins, farm: _farm }) => {
    await phone.signIn(logins);
    await phone.startSession();
  });

  test('when its worker taps a wristband', async ({ phone, adminApi }) => {
    await phone.controls.tapWristband(ROSA_WRISTBAND);
    await saveQuantity(phone, 12);

    await expectReportEntries(adminApi, ['Rosa Quispe: 12']);
  });

  test('when its worker shows a card', async ({ phone, adminApi }) => {
    await phone.pressButton('capture:identify.scanCard');
    await phone.controls.showCard(MATEO_CARD);
    await saveQuantity(phone, 3);

    await expectReportEntries(adminApi, ['Mateo Rojas: 3']);
  });

  test('when its worker is found in the list', async ({ phone, adminApi }) => {
    await findWorker(phone, 'Mateo Rojas');
    await saveQuantity(phone, 7);

    await expectReportEntries(adminApi, ['Mateo Rojas: 7']);
  });
});

test('a task preset to weigh saves the net weight at a tap of the wristband', async ({
  phone,
  logins,
  farm,
  adminApi,
}) => {
  await updateTask(adminApi, farm.weightTask, { captureMode: 'weigh', containerTare: '0.5' });
  await phone.signIn(logins);
  await pairScale(phone);
  await phone.startSession({ task: 'Blueberry picking' });

  await phone.controls.changeSettings({ scaleLoad: '20.50' });
  await phone.page.getByLabel('20.00 kg').waitFor();
  await phone.controls.tapWristband(ROSA_WRISTBAND);

  await expectReportEntries(adminApi, ['Rosa Quispe: 20']);
});

test('a worker added offline and merged during the session ends with all entries under one worker', async ({
  phone,
  logins,
  farm,
  adminApi,
}) => {
  const recordWithNewWristband = async (quantity: number) => {
    await phone.controls.tapWristband(NEW_WRISTBAND);
    await saveQuantity(phone, quantity);
  };
  await updateTask(adminApi, farm.boxTask, { duplicateWindowSeconds: 0 });
  await phone.signIn(logins);
  await phone.startSession();
  await phone.controls.changeSettings({ isNetworkOff: true });
  await phone.controls.tapWristband(NEW_WRISTBAND);
  await phone.pressButton('capture:newWorker.withTag');
  await phone.fillField('capture:newWorker.fullName', 'Teo Rojas');
  await phone.pressButton('capture:newWorker.confirm');
  await saveQuantity(phone, 1);
  await phone.controls.changeSettings({ isNetworkOff: false });
  await expectReportEntries(adminApi, ['Teo Rojas: 1']);
  await phone.page.getByText(phone.translate('capture:summary.synced')).waitFor();

  await phone.controls.changeSettings({ isNetworkOff: true });
  const query = { provisional: true };
  const [{ id }] = (await readData(adminApi.GET('/admin/workers', { params: { query } }))).items;
  const body = { targetId: farm.workers.mateo.id };
  await readData(adminApi.POST('/admin/workers/{id}/merge', { params: { path: { id } }, body }));
  await recordWithNewWristband(2);
  await phone.controls.changeSettings({ isNetworkOff: false });
  // The last entry's card takes the new name once the phone has downloaded the merge.
  await phone.page.getByText('Mateo Rojas').waitFor();
  await recordWithNewWristband(3);

  await expectReportEntries(adminApi, ['Mateo Rojas: 1', 'Mateo Rojas: 2', 'Mateo Rojas: 3']);
});
