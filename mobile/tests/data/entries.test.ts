import { entriesApi } from '../../store/api/entries';
import { setUpPhone } from '../support/headless-phone';

test('a saved entry is pending and counts in the session totals', async () => {
  const { phone } = await setUpPhone();

  const entry = await phone.record({ quantity: '12' });

  expect(entry).toMatchObject({ quantity: '12.000', amount: '12.00', syncState: 'pending' });
  expect(await phone.getTotals()).toEqual({ entryCount: 1, quantity: '12.000' });
});

test('1.005 kg is stored as 1.01', async () => {
  const { phone, weightTask } = await setUpPhone();
  await phone.startSession({ taskId: weightTask.id });

  expect(await phone.record({ quantity: '1.005' })).toMatchObject({ quantity: '1.010' });
});

test.each(['3,6', '3.6'])('%s kg is stored as 3.6', async (quantity) => {
  const { phone, weightTask } = await setUpPhone();
  await phone.startSession({ taskId: weightTask.id });

  expect(await phone.record({ quantity })).toMatchObject({ quantity: '3.600' });
});

test('a share of a group keeps 3 decimals in a unit that has none', async () => {
  const { phone } = await setUpPhone();

  const entry = await phone.record({ quantity: '0.333', groupId: crypto.randomUUID() });

  expect(entry.quantity).toBe('0.333');
});

test('an entry without a rate has no amount', async () => {
  const { phone } = await setUpPhone();
  await phone.startSession({ date: '1999-12-31' });

  expect(await phone.record()).toMatchObject({ rateId: null, amount: null });
});

test('saving the same id twice stores one entry', async () => {
  const { phone } = await setUpPhone();
  const id = crypto.randomUUID();

  await Promise.all([phone.record({ id }), phone.record({ id })]);

  expect(await phone.getTotals()).toMatchObject({ entryCount: 1 });
});

test('one invalid entry rolls back the others of the same save', async () => {
  const { phone, rosa } = await setUpPhone();
  const entry = { workerId: rosa.id, source: 'manual', identificationMethod: 'list' };
  const entries = ['5', '0'].map((quantity) => ({ ...entry, quantity }));

  const save = phone.call('saveEntries', { sessionId: phone.session.id, entries });

  await expect(save).rejects.toMatchObject({ code: 'quantity_too_small' });
  expect(await phone.getTotals()).toMatchObject({ entryCount: 0 });
});

test('an inactive worker is refused', async () => {
  const { phone, office, rosa } = await setUpPhone();
  office.update('workers', rosa.id, { active: false });
  await phone.sync();

  await expect(phone.record()).rejects.toMatchObject({ code: 'worker_inactive' });
});

test('pages list every entry once, newest first', async () => {
  const { phone } = await setUpPhone();
  const entries = await phone.recordMany(60);
  const filter = { sessionId: phone.session.id };

  await phone.store.dispatch(entriesApi.endpoints.listEntries.initiate(filter));
  const { data } = await phone.store.dispatch(
    entriesApi.endpoints.listEntries.initiate(filter, { direction: 'forward' }),
  );

  expect(data.pages.flatMap(({ items }) => items)).toEqual(entries.toReversed());
  expect(data.pages.at(-1).nextCursor).toBeNull();
});

test('the entry list can be searched by worker name', async () => {
  const { phone, ines } = await setUpPhone();
  await phone.record();
  const entry = await phone.record({ workerId: ines.id });

  const { pages } = await phone.call('listEntries', {
    sessionId: phone.session.id,
    search: 'ines',
  });

  expect(pages[0].items).toEqual([entry]);
});

test("a worker's day quantity adds sessions of the same unit only", async () => {
  const { phone, rosa, weightTask } = await setUpPhone();
  await phone.record({ quantity: '2' });
  await phone.startSession({ taskId: weightTask.id });
  await phone.record({ quantity: '20' });
  const session = await phone.startSession();
  await phone.record({ quantity: '3' });

  const summary = await phone.call('getWorkerSummary', {
    sessionId: session.id,
    workerId: rosa.id,
  });

  expect(summary.dayQuantity).toBe('5.000');
});
