import { enableCrewClock, getDate, uploadClockEvents } from '../support/crew-clock';
import { test } from '../support/fixtures';
import { openLoadedPage } from '../support/office-loading';
import { saveScreenshot } from '../support/screenshots';

const FULL_DAY = { clockIn: '06:00', mealStart: '11:00', breakEnd: '11:30', clockOut: '14:45' };

test.use({ contextOptions: { reducedMotion: 'reduce' } });

test('Hours', async ({ office, adminApi, farm, translateOffice: t }) => {
  const { rosa, mateo, diego } = farm.workers;
  await enableCrewClock(adminApi);
  await openLoadedPage(office, '/hours');
  await saveScreenshot(office, 'hours-empty');
  await openLoadedPage(office, '/hours/new');
  await saveScreenshot(office, 'hours-add');

  for (const worker of [rosa, mateo, diego])
    await uploadClockEvents(farm, worker, getDate(-3), FULL_DAY);
  await uploadClockEvents(farm, rosa, getDate(-2), FULL_DAY);
  await uploadClockEvents(farm, mateo, getDate(-2), { clockIn: '06:05' });
  await uploadClockEvents(farm, diego, getDate(-2), { clockOut: '14:45' });
  const day = { workerId: rosa.id, workDate: getDate(-2), paidSeconds: 32_400, restSeconds: 1200 };
  await adminApi.POST('/admin/hours/corrections', {
    body: { days: [day], reason: 'Stayed to load the truck' },
  });
  await openLoadedPage(office, '/hours');
  await office.getByRole('checkbox').nth(2).check();
  await saveScreenshot(office, 'hours');
  await office.getByRole('checkbox').nth(1).check();
  await office.getByRole('link', { name: t('hours:correctSelection', { count: 2 }) }).click();
  await office.getByRole('dialog').waitFor();
  await saveScreenshot(office, 'hours-selection');

  await openLoadedPage(office, `/hours/${rosa.id}/${day.workDate}`);
  await office.getByRole('button', { name: t('common:actions.save') }).click();
  await office.getByText(t('records:checkFields')).waitFor();
  await saveScreenshot(office, 'hours-correction');
});
