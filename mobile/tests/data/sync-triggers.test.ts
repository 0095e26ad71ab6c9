import { SAVE_DELAY_MILLISECONDS } from '../../services/sync/scheduler';
import { startApp } from '../../store/lifecycle';
import { setUpPhone } from '../support/headless-phone';
import { getEntries, getUploads, interceptNextResponse } from '../support/server-inspection';

let stopApp;

afterEach(() => stopApp());

async function startPhone(farm) {
  stopApp = farm.phone.store.dispatch(startApp());
  await jest.advanceTimersByTimeAsync(0);
  return farm;
}

test('starting the app uploads what is pending', async () => {
  const farm = await setUpPhone();
  await farm.phone.record();

  await startPhone(farm);

  expect(getEntries(farm.server)).toHaveLength(1);
});

test('a run of saves is uploaded shortly afterwards in one request', async () => {
  const { phone, server } = await startPhone(await setUpPhone());
  server.requests.length = 0;
  await phone.record();
  await phone.record();

  await jest.advanceTimersByTimeAsync(SAVE_DELAY_MILLISECONDS);

  expect(getUploads(server).map(({ body }) => body.entries.length)).toEqual([2]);
});

test('reconnecting starts a sync', async () => {
  const { phone, server } = await startPhone(await setUpPhone());
  phone.services.network.setConnected(false);
  await phone.record();

  phone.services.network.setConnected(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(getEntries(server)).toHaveLength(1);
});

test('a repeated connectivity event starts no sync', async () => {
  const { phone, server } = await startPhone(await setUpPhone());
  server.requests.length = 0;

  phone.services.network.setConnected(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(server.requests).toEqual([]);
});

test('returning to the foreground starts a sync', async () => {
  const { phone, server } = await startPhone(await setUpPhone());
  await phone.record();

  phone.services.system.enterForeground();
  await jest.advanceTimersByTimeAsync(0);

  expect(getEntries(server)).toHaveLength(1);
});

test('a failing sync is retried at intervals that double up to 5 minutes', async () => {
  const { phone, server } = await startPhone(await setUpPhone());
  const requestTimes = [];
  server.interceptResponse = async () => {
    requestTimes.push(Date.now());
    return null;
  };
  await phone.record();

  await jest.advanceTimersByTimeAsync(1_000_000);

  const intervals = requestTimes.slice(1).map((time, index) => (time - requestTimes[index]) / 1000);
  expect(intervals).toEqual([5, 10, 20, 40, 80, 160, 300, 300]);
});

test('an entry saved during a sync is uploaded by the next one', async () => {
  const { phone, server } = await startPhone(await setUpPhone());
  interceptNextResponse(server, '/sync/master', async (response) => {
    await phone.record();
    return response;
  });

  await phone.sync();
  await jest.advanceTimersByTimeAsync(SAVE_DELAY_MILLISECONDS);

  expect(getEntries(server)).toHaveLength(1);
});

test('the last day is noticed while the app stays open offline', async () => {
  const { phone } = await startPhone(await setUpPhone());
  phone.services.system.shiftClock(6.5 * 24 * 3_600_000);

  await jest.advanceTimersByTimeAsync(60_000);

  expect(phone.state.auth.validity).toBe('lastDay');
});
