import { DAY_MILLISECONDS } from '../../domain/dates';
import { setUpPhone } from '../support/headless-phone';
import { getEntries, getUploads, interceptNextResponse } from '../support/server-inspection';

/** Syncs every fifth day for `dayCount` days, as both clocks advance. */
async function syncForDays({ phone, server }, dayCount) {
  server.getTime = phone.services.system.getTime;
  for (let day = 0; day < dayCount; day += 5) {
    phone.services.system.shiftClock(5 * DAY_MILLISECONDS);
    await phone.sync();
  }
}

test('a restored server gets the entries that it lost', async () => {
  const { phone, server } = await setUpPhone();
  const restore = server.backUp();
  await phone.recordMany(250);
  await phone.sync();
  restore();

  await phone.sync();

  expect(getEntries(server)).toHaveLength(250);
});

test('a restored server gets the tag links that it lost', async () => {
  const { phone, server, rosa } = await setUpPhone();
  const restore = server.backUp();
  await phone.call('linkTag', {
    workerId: rosa.id,
    kind: 'qr',
    value: 'new',
    expectedHolderId: null,
  });
  await phone.sync();
  restore();

  await phone.sync();

  expect(server.state.master.workers[0]).toMatchObject({ id: rosa.id, qrCode: 'new' });
});

test('after a restore the phone drops master data that the server lost', async () => {
  const { phone, server, office } = await setUpPhone();
  const restore = server.backUp();
  office.addWorker({ fullName: 'Diego Huanca', nfcUid: '04112233445566' });
  await phone.sync();
  restore();

  await phone.sync();

  expect(await phone.call('searchWorkers', { text: 'diego' })).toEqual([]);
  expect(await phone.findHolderName('04112233445566')).toBeNull();
});

test('a recovery that is interrupted starts again', async () => {
  const { phone, server } = await setUpPhone();
  const restore = server.backUp();
  await phone.recordMany(250);
  await phone.sync();
  restore();
  let chunkCount = 0;
  phone.beforeStatement = (sql) => {
    if (sql.startsWith('update "yield_entries"') && ++chunkCount === 2) throw new Error('Killed');
  };

  await phone.sync();
  await phone.sync();

  expect(getEntries(server)).toHaveLength(250);
});

test('a backup taken after a lost response does not hide a later loss', async () => {
  const { phone, server } = await setUpPhone();
  interceptNextResponse(server, '/sync/entries', () => null);
  await phone.sync();
  const restore = server.backUp();
  await phone.record();
  interceptNextResponse(server, '/sync/master', () => null);
  await phone.sync();
  restore();

  await phone.sync();

  expect(getEntries(server)).toHaveLength(1);
});

test('a lost response does not look like a restore', async () => {
  const { phone, server } = await setUpPhone();
  await phone.record();
  interceptNextResponse(server, '/sync/master', () => null);
  await phone.sync();

  await phone.sync();

  expect(getUploads(server)).toHaveLength(1);
});

test('a synced entry is kept for 90 days', async () => {
  const farm = await setUpPhone();
  await farm.phone.record();
  await farm.phone.sync();

  await syncForDays(farm, 90);

  expect(await farm.phone.getTotals()).toMatchObject({ entryCount: 1 });
});

test('a closed session and its synced entries are pruned after the retention period', async () => {
  const farm = await setUpPhone();
  const { id } = await farm.phone.record();
  await farm.phone.call('closeSession', farm.phone.session.id);
  await farm.phone.sync();

  await syncForDays(farm, 100);

  await expect(farm.phone.call('getEntry', id)).rejects.toMatchObject({ code: 'record_not_found' });
  expect(await farm.phone.call('listSessions', {})).toEqual([]);
});

test('an entry that the server refuses is never pruned', async () => {
  const farm = await setUpPhone();
  await farm.phone.record();
  await farm.phone.call('closeSession', farm.phone.session.id);
  farm.server.state.master.workers = [];

  await syncForDays(farm, 120);

  expect(await farm.phone.call('listRefusedEntries')).toHaveLength(1);
});

test("a phone's clock that jumps ahead prunes nothing", async () => {
  const { phone } = await setUpPhone();
  await phone.record();
  await phone.sync();

  phone.services.system.shiftClock(200 * DAY_MILLISECONDS);
  await phone.sync();

  expect(await phone.getTotals()).toMatchObject({ entryCount: 1 });
});
