import { setUpPhone } from '../support/headless-phone';

const HOUR_MILLISECONDS = 3_600_000;
const START_TIME = new Date(2027, 0, 10, 6).getTime();

let phone, server, office, rosa, mateo;
beforeEach(async () => {
  jest.setSystemTime(START_TIME);
  ({ phone, server, office, rosa, mateo } = await setUpPhone());
});

function record(kind, hour, workers = [rosa]) {
  jest.setSystemTime(START_TIME + hour * HOUR_MILLISECONDS);
  return phone.call('recordClockAction', { kind, workerIds: workers.map(({ id }) => id) });
}

const listEvents = async () => (await phone.call('getCrewClock')).events;
const listStatuses = async () =>
  (await phone.call('getCrewClock')).crew.map(({ status }) => status);
const listServerEvents = () => Object.values(server.state.clockEvents);

async function correct(index, hour) {
  const { id } = (await listEvents())[index];
  return phone.call('correctClockTime', { ids: [id], time: START_TIME + hour * HOUR_MILLISECONDS });
}

test('a crew break leaves out a worker who is on a break already', async () => {
  await record('clockIn', 0, [rosa, mateo]);
  await record('mealStart', 1, [mateo]);

  await record('restStart', 2, [rosa, mateo]);

  expect(await listStatuses()).toEqual(['eating', 'resting']);
});

test('a worker stays on the clock past midnight', async () => {
  await record('clockIn', 16);

  jest.setSystemTime(START_TIME + 22 * HOUR_MILLISECONDS);

  expect(await listStatuses()).toEqual(['working']);
});

test('a worker who was never clocked out can clock in the next day', async () => {
  await record('clockIn', 0);

  expect(await record('clockIn', 24)).toBe(1);
});

test('events keep their order after the clock went back', async () => {
  await record('clockIn', 2);

  await record('clockOut', 1);

  expect(await listStatuses()).toEqual(['clockedOut']);
});

test.each([
  ['clock_time_in_future', 1, 9],
  ['clock_time_out_of_order', 0, 8],
  ['shift_too_long', 0, -13],
])('a correction is refused with %s', async (code, index, hour) => {
  await record('clockIn', 0);
  await record('clockOut', 8);

  await expect(correct(index, hour)).rejects.toMatchObject({ code });
});

test('a correction to the previous day changes the work date on the server', async () => {
  await record('clockIn', 0);
  await phone.sync();

  await correct(0, -7);
  await phone.sync();

  expect(listServerEvents()).toMatchObject([{ workDate: '2027-01-09' }]);
});

test('voiding a clock-in voids its shift and no other', async () => {
  for (const [hour, kind] of ['clockIn', 'restStart', 'clockOut', 'clockIn'].entries()) {
    await record(kind, hour);
  }

  await phone.call('voidClockEvents', [(await listEvents())[0].id]);

  expect(await listEvents()).toMatchObject([{ kind: 'clockIn' }]);
});

test('more events than one batch holds all reach the server', async () => {
  for (let index = 0; index < 201; index++) await record('clockOut', index / 60);

  await phone.sync();

  expect(listServerEvents()).toHaveLength(201);
});

test('events follow a merge of their worker', async () => {
  await record('clockIn', 0);
  office.mergeWorker(rosa.id, mateo.id);

  await phone.sync();

  expect(await listEvents()).toMatchObject([{ workerId: mateo.id }]);
});

test('events are sent again to a server that was restored from a backup', async () => {
  const restoreBackup = server.backUp();
  await record('clockIn', 0);
  await phone.sync();
  restoreBackup();

  await phone.sync();

  expect(listServerEvents()).toHaveLength(1);
});
