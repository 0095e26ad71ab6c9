import { enableCrewClock, openCrewClock } from '../support/crew-clock';
import { MATEO_CARD, ROSA_WRISTBAND } from '../support/farm';
import { test } from '../support/fixtures';

const HOUR_MILLISECONDS = 3_600_000;
const LONG_NAME = 'María de los Ángeles Huenchullán Etcheverry';

test('Crew clock', async ({ phone, logins, adminApi, farm }) => {
  test.slow();
  const { page, controls } = phone;
  const press = (role, name) => page.getByRole(role, { name }).last().click();
  for (const fullName of [LONG_NAME, 'Ana Flores', 'Bruno Díaz', 'Carmen Vidal']) {
    await adminApi.POST('/admin/workers', { body: { fullName } });
  }
  await enableCrewClock(adminApi);
  await phone.signIn(logins);
  await openCrewClock(phone);
  await phone.saveScreenshot('crew-clock-empty', 'crew-clock:tapHint');

  await controls.tapWristband(ROSA_WRISTBAND);
  await phone.pressButton('capture:identify.scanCard');
  await page.getByText(phone.translate('tags:scanner.prompt')).waitFor();
  await controls.showCard(MATEO_CARD);
  await phone.saveScreenshot('crew-clock-card', 'crew-clock:events.clockIn');
  await phone.pressButton('capture:identify.closeCamera');

  await phone.pressButton('crew-clock:fromList');
  await press('checkbox', phone.translate('crew-clock:selection.all', { count: 4 }));
  await phone.saveScreenshot('crew-clock-list', 'crew-clock:selection.title');
  await phone.pressButton('crew-clock:selection.clockIn', { count: 4 });

  await press('button', 'Bruno Díaz');
  await controls.shiftClock(HOUR_MILLISECONDS);
  await press('button', phone.translate('crew-clock:actions.restStart'));
  await phone.waitForToastToHide('crew-clock:events.clockIn');
  await phone.waitForToastToHide('crew-clock:events.restStart');
  await phone.saveScreenshot('crew-clock-working', 'crew-clock:onClock');

  await controls.shiftClock(HOUR_MILLISECONDS);
  await phone.pressButton('crew-clock:actions.mealStart');
  await phone.saveScreenshot('crew-clock-meal', 'crew-clock:actions.breakEnd');

  await press('button', farm.workers.mateo.fullName);
  await phone.saveScreenshot('crew-clock-worker', 'crew-clock:events.clockIn');
  await phone.pressButton('common:actions.close');

  await press('tab', phone.translate('crew-clock:tabs.times'));
  await phone.saveScreenshot('crew-clock-times', 'crew-clock:events.clockIn');
  await press('button', phone.translate('crew-clock:events.clockIn'));
  await phone.saveScreenshot('crew-clock-correction', 'crew-clock:correction.time');
  await phone.pressButton('common:actions.close');

  await phone.pressButton('common:actions.back');
  await phone.saveScreenshot('crew-clock-home', 'sessions:start');
  await phone.startSession();
  await phone.saveScreenshot('crew-clock-capture', 'capture:tools.share');
});

test('a crew that is on the clock at midnight', async ({
  phone,
  logins,
  adminApi,
  farm: _farm,
}) => {
  const { controls } = phone;
  await enableCrewClock(adminApi);
  await phone.signIn(logins);
  await controls.setTimeOfDay('23:00');
  await openCrewClock(phone);
  await controls.tapWristband(ROSA_WRISTBAND);
  await phone.page.getByText(phone.translate('crew-clock:onClock'), { exact: true }).waitFor();
  await phone.pressButton('common:actions.back');
  await phone.startSession();
  await phone.findButton('capture:identify.findWorker').waitFor();
  await phone.waitForToastToHide('crew-clock:events.clockIn');
  await controls.shiftClock(2 * HOUR_MILLISECONDS);
  await phone.saveScreenshot('crew-clock-night-shift', 'sessions:resume.title');
});
