import { CHUNK_SIZE } from '../../services/database/database';
import { setUpPhone } from '../support/headless-phone';
import { getRequests } from '../support/server-inspection';
import { createTemporaryDirectory } from '../support/sqlite';

const searchNames = async (phone, text) =>
  (await phone.call('searchWorkers', { text })).map(({ fullName }) => fullName);

/** Fails the second chunk of workers. */
function interruptDownload(phone) {
  let chunkCount = 0;
  phone.beforeStatement = (sql) => {
    if (sql.startsWith('insert into "workers"') && ++chunkCount === 2) throw new Error('Killed');
  };
}

function addCrew(office) {
  for (let number = 0; number < CHUNK_SIZE; number++)
    office.addWorker({ fullName: `Picker ${number}` });
}

test('a later download asks only for what changed', async () => {
  const { phone, server } = await setUpPhone();

  await phone.sync();

  expect(getRequests(server, '/sync/master').at(-1).params.since).toBe(
    server.state.company.updatedAt,
  );
});

test('a change in the office replaces the row on the phone', async () => {
  const { phone, office, boxRate } = await setUpPhone();
  office.update('rates', boxRate.id, { pricePerUnit: '1.2500' });

  await phone.sync();

  expect(await phone.record({ quantity: '10' })).toMatchObject({ amount: '12.50' });
});

test('master data lists only active records, in natural order', async () => {
  const { phone, office } = await setUpPhone();
  office.addField({ name: 'Block 10' });
  office.addField({ name: 'Álamo' });
  office.addField({ name: 'Block 1', active: false });
  await phone.sync();

  const { fields } = await phone.call('getMasterData');

  expect(fields.map(({ name }) => name)).toEqual(['Álamo', 'Block 4', 'Block 10']);
});

test('lastPull moves only after the rows have committed', async () => {
  const { phone, office } = await setUpPhone();
  addCrew(office);
  office.addWorker({ fullName: 'Zoila Zapata' });
  interruptDownload(phone);

  await phone.sync();
  expect(await searchNames(phone, 'zoila')).toEqual([]);

  await phone.sync();
  expect(await searchNames(phone, 'zoila')).toEqual(['Zoila Zapata']);
});

test('an interrupted download leaves no tag on two workers', async () => {
  const { phone, server, office, rosa, mateo } = await setUpPhone();
  const { nfcUid } = rosa;
  addCrew(office);
  office.update('workers', rosa.id, { nfcUid: null });
  office.update('workers', mateo.id, { nfcUid });
  server.state.master.workers.push(server.state.master.workers.shift());
  interruptDownload(phone);

  await phone.sync();

  expect(await phone.findHolderName(nfcUid)).toBe('Mateo Rojas');
});

test('lastPull is ignored when the database is empty', async () => {
  const { phone } = await setUpPhone();
  phone.directory = createTemporaryDirectory();
  await phone.restart();

  await phone.sync();

  expect(await searchNames(phone, 'rosa')).toEqual(['Rosa Quispe']);
});

test.each([
  ['no accent', 'ines'],
  ['another case', 'INÉS'],
  ['words in any order', 'mam ine'],
  ['a national id with punctuation', '12.345.673-9'],
  ['a national id without punctuation', '12345673'],
  ['an employee code', 'e003'],
  ['a card code', 'k7m-3'],
])('worker search matches %s', async (_, text) => {
  const { phone } = await setUpPhone();

  expect(await searchNames(phone, text)).toEqual(['Inés Mamani']);
});

test('worker search treats a SQL wildcard as text', async () => {
  const { phone } = await setUpPhone();

  expect(await searchNames(phone, '%')).toEqual([]);
});
