import { findSeriousViolations } from '../support/accessibility';
import { readData } from '../support/api-clients';
import { enableCrewClock, getDate, openCrewClock, uploadClockEvents } from '../support/crew-clock';
import { ROSA_WRISTBAND } from '../support/farm';
import { expect, test } from '../support/fixtures';

const HOUR_MILLISECONDS = 3_600_000;
const YESTERDAY = getDate(-1);

const findRow = (office, name) => office.getByRole('row', { name });

test.use({ contextOptions: { reducedMotion: 'reduce' } });

test('hours clocked on the phone reach a statement', async ({
  phone,
  office,
  logins,
  adminApi,
  farm,
}) => {
  const dates = { dateFrom: YESTERDAY, dateTo: getDate(1) };
  const period = await readData(adminApi.POST('/admin/pay-periods', { body: dates }));
  const wageRule = { hourlyMinimum: '10', currency: 'USD', validFrom: YESTERDAY };
  await readData(adminApi.POST('/admin/wage-rules', { body: wageRule }));
  await enableCrewClock(adminApi);
  await phone.signIn(logins);
  await openCrewClock(phone);

  await phone.controls.tapWristband(ROSA_WRISTBAND);
  for (const [hours, action] of [
    [2, 'mealStart'],
    [0.5, 'breakEnd'],
    [1, 'clockOut'],
  ]) {
    await phone.findButton(`crew-clock:actions.${action}`).waitFor();
    await phone.controls.shiftClock(hours * HOUR_MILLISECONDS);
    await phone.pressButton(`crew-clock:actions.${action}`);
  }

  const statement = office.getByRole('article', { name: farm.workers.rosa.fullName });
  await expect(async () => {
    await office.goto(`/statements/${period.id}`);
    await expect(statement).toContainText(/Hours worked\s*3:00/, { timeout: 3000 });
  }).toPass();
  // The seconds that the test itself takes add a few cents.
  await expect(statement).toContainText(/\$30\.0\d/);
});

test('the Hours link appears once the crew clock is turned on', async ({ office }) => {
  const link = office.getByRole('link', { name: 'Hours' });
  await office.goto('/settings');
  await office.getByRole('switch', { name: /Crew clock/ }).check({ force: true });
  await expect(link).toBeHidden();

  await office
    .getByRole('region', { name: 'Company' })
    .getByRole('button', { name: 'Save' })
    .click();

  await expect(link).toBeVisible();
});

test('the office corrects missing clock-outs in one step', async ({ office, farm }) => {
  for (const worker of [farm.workers.rosa, farm.workers.mateo]) {
    await uploadClockEvents(farm, worker, getDate(-2), { clockIn: '06:00' });
  }
  await office.goto('/hours');
  await office.getByRole('checkbox', { name: 'Select every day on this page' }).check();

  await office.getByRole('link', { name: 'Correct 2 days' }).click();
  await office.getByRole('textbox', { name: 'Paid hours' }).fill('8');
  await office.getByLabel('Reason').fill('Forgot to clock out');
  await office.getByRole('button', { name: 'Save' }).click();

  await expect(findRow(office, /Corrected.*8:00/)).toHaveCount(2);
});

test('a correction names a selected day that the search hides', async ({ office, farm }) => {
  for (const worker of [farm.workers.rosa, farm.workers.mateo]) {
    await uploadClockEvents(farm, worker, getDate(-2), { clockIn: '06:00' });
  }
  await office.goto('/hours');
  await findRow(office, /Rosa Quispe/)
    .getByRole('checkbox')
    .check();
  await office.getByRole('searchbox').fill('Mateo');
  await findRow(office, /Rosa Quispe/).waitFor({ state: 'detached' });

  await office.getByRole('link', { name: 'Correct 1 day' }).click();

  await expect(office.getByRole('dialog')).toContainText('Rosa Quispe');
});

test('undoing a correction returns to the clocked hours', async ({ office, farm, adminApi }) => {
  const { rosa } = farm.workers;
  await uploadClockEvents(farm, rosa, YESTERDAY, { clockIn: '06:00', clockOut: '13:30' });
  const days = [{ workerId: rosa.id, workDate: YESTERDAY, paidSeconds: 3600 }];
  await adminApi.POST('/admin/hours/corrections', { body: { days, reason: 'Left early' } });
  await office.goto(`/hours/${rosa.id}/${YESTERDAY}`);

  await office.getByLabel('Reason').fill('Wrong worker');
  await office.getByRole('button', { name: 'Return to the clocked hours' }).click();

  await expect(findRow(office, /Rosa Quispe/)).toContainText('7:30');
});

test('the Hours page and its drawer have no serious accessibility violation', async ({
  office,
  farm,
}) => {
  await uploadClockEvents(farm, farm.workers.rosa, YESTERDAY, { clockIn: '06:00' });
  await office.goto('/hours');
  await findRow(office, /Rosa Quispe/).waitFor();
  expect(await findSeriousViolations(office)).toEqual([]);

  await office.getByRole('link', { name: /Rosa Quispe/ }).click();
  await office.getByText('Clocked in').waitFor();

  expect(await findSeriousViolations(office)).toEqual([]);
});
