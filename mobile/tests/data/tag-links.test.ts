import { setUpPhone } from '../support/headless-phone';
import { getEntries, interceptNextResponse } from '../support/server-inspection';

const NEW_UID = '04112233445566';
const NEW_WORKER = {
  fullName: 'Diego Huanca',
  contractorId: null,
  tag: { kind: 'nfc', value: NEW_UID },
};

function linkTag(phone, worker, value = NEW_UID, expectedHolderId = null) {
  return phone.call('linkTag', { workerId: worker.id, kind: 'nfc', value, expectedHolderId });
}

/** The phone has linked the tag to Rosa, and then learned that the office gave it to Mateo. */
async function setUpConflict() {
  const farm = await setUpPhone();
  await linkTag(farm.phone, farm.rosa);
  farm.office.update('workers', farm.mateo.id, { nfcUid: NEW_UID });
  await farm.phone.sync();
  const [conflict] = await farm.phone.call('listRefusedTagLinks');
  return { ...farm, conflict };
}

test('a link applies on the phone at once', async () => {
  const { phone, rosa } = await setUpPhone();

  await linkTag(phone, rosa);

  expect(await phone.findHolderName(NEW_UID)).toBe('Rosa Quispe');
  expect(await phone.findHolderName(rosa.nfcUid)).toBeNull();
});

test('a tag in use is not linked unless its holder is the expected one', async () => {
  const { phone, rosa, mateo } = await setUpPhone();

  await expect(linkTag(phone, rosa, mateo.nfcUid)).rejects.toMatchObject({ code: 'tag_in_use' });
});

test('a move is uploaded with the expected holder and its supervisor', async () => {
  const { phone, server, rosa, mateo, supervisor } = await setUpPhone();
  await linkTag(phone, rosa, mateo.nfcUid, mateo.id);

  await phone.sync();

  expect(server.state.tagLinks).toMatchObject([
    { workerId: rosa.id, expectedHolderId: mateo.id, linkedBy: supervisor.id },
  ]);
});

test('a link survives a download that changes its worker', async () => {
  const { phone, server, office, rosa } = await setUpPhone();
  office.update('workers', rosa.id, { fullName: 'Rosa Quispe Luna' });
  interceptNextResponse(server, '/sync/master', async (response) => {
    await linkTag(phone, rosa);
    return response;
  });

  await phone.sync();

  expect(await phone.findHolderName(NEW_UID)).toBe('Rosa Quispe Luna');
});

test('a supervisor without canLinkTags cannot link', async () => {
  const { phone, office, supervisor, rosa } = await setUpPhone();
  office.update('supervisors', supervisor.id, { canLinkTags: false });
  await phone.sync();

  await expect(linkTag(phone, rosa)).rejects.toMatchObject({ code: 'tag_linking_not_allowed' });
});

test('a link that the server does not permit is listed, and the sync continues', async () => {
  const { phone, office, supervisor, rosa } = await setUpPhone();
  await linkTag(phone, rosa);
  office.update('supervisors', supervisor.id, { canLinkTags: false });

  await phone.sync();

  expect(await phone.call('listRefusedTagLinks')).toMatchObject([
    { syncError: 'permission_denied' },
  ]);
  expect(phone.state).toMatchObject({ auth: { status: 'signedIn' }, sync: { errorCode: null } });
});

test('a conflict names the worker and the holder', async () => {
  const { conflict } = await setUpConflict();

  expect(conflict).toMatchObject({
    syncError: 'tag_in_use',
    workerName: 'Rosa Quispe',
    holderName: 'Mateo Rojas',
  });
});

test('a link in conflict stays in effect until the supervisor decides', async () => {
  const { phone } = await setUpConflict();

  expect(await phone.findHolderName(NEW_UID)).toBe('Rosa Quispe');
});

test('resolving a conflict by moving takes the tag on the server', async () => {
  const { phone, conflict, rosa, mateo } = await setUpConflict();

  await phone.call('resolveRefusedTagLink', { id: conflict.id, resolution: 'move' });
  await phone.sync();

  expect([rosa.nfcUid, mateo.nfcUid]).toEqual([NEW_UID, null]);
});

test("discarding a conflict restores the server's tags", async () => {
  const { phone, conflict, rosa } = await setUpConflict();

  await phone.call('resolveRefusedTagLink', { id: conflict.id, resolution: 'discard' });

  expect(await phone.findHolderName(NEW_UID)).toBe('Mateo Rojas');
  expect(await phone.findHolderName(rosa.nfcUid)).toBe('Rosa Quispe');
});

test('a newer link for the same worker clears the conflict', async () => {
  const { phone, rosa } = await setUpConflict();

  await linkTag(phone, rosa, '04AABBCCDDEEFF');
  await phone.sync();

  expect(await phone.call('listRefusedTagLinks')).toEqual([]);
  expect(await phone.findHolderName(NEW_UID)).toBe('Mateo Rojas');
});

test('a worker added offline is uploaded with their tag and entries', async () => {
  const { phone, server } = await setUpPhone();
  const { id } = await phone.call('addWorker', NEW_WORKER);
  await phone.record({ workerId: id });

  await phone.sync();

  expect(server.state.master.workers.at(-1)).toMatchObject({
    id,
    provisional: true,
    nfcUid: NEW_UID,
  });
  expect(getEntries(server)).toMatchObject([{ workerId: id }]);
});

test('a worker added during an upload reaches the server before their tag', async () => {
  const { phone, server } = await setUpPhone();
  interceptNextResponse(server, '/sync/entries', async (response) => {
    await phone.call('addWorker', NEW_WORKER);
    return response;
  });

  await phone.sync();
  await phone.sync();

  expect(server.state.master.workers.at(-1)).toMatchObject({ nfcUid: NEW_UID });
});

test('a worker is not added with a tag that somebody holds', async () => {
  const { phone, rosa } = await setUpPhone();

  const addition = phone.call('addWorker', {
    ...NEW_WORKER,
    tag: { kind: 'nfc', value: rosa.nfcUid },
  });

  await expect(addition).rejects.toMatchObject({ code: 'tag_in_use' });
  expect(await phone.call('searchWorkers', { text: 'diego' })).toEqual([]);
});

test('entries from before, during and after a merge end under one worker', async () => {
  const { phone, server, office, rosa } = await setUpPhone();
  const { id: workerId } = await phone.call('addWorker', NEW_WORKER);
  await phone.record({ workerId });
  await phone.sync();
  office.mergeWorker(workerId, rosa.id);
  await phone.record({ workerId });
  await phone.sync();
  await phone.record({ workerId });

  await phone.sync();

  expect(getEntries(server).map((entry) => entry.workerId)).toEqual([rosa.id, rosa.id, rosa.id]);
  expect(await phone.call('listWorkerTotals', phone.session.id)).toMatchObject([
    { workerId: rosa.id, entryCount: 3 },
  ]);
});
