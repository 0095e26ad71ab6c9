import { typeDigits } from '../support/capture';
import { ROSA_WRISTBAND } from '../support/farm';
import { test } from '../support/fixtures';
import { saveScreenshot } from '../support/screenshots';
import { recordEntry } from '../support/session-entries';

const DAY_MILLISECONDS = 86_400_000;
const HOUR_MILLISECONDS = 3_600_000;

test.beforeEach(({ phone, logins, farm: _farm }) => phone.signIn(logins));

test('a disk that stalls, then fails', async ({ phone }) => {
  const { page, controls } = phone;
  await controls.changeSettings({ diskState: 'stalled' });
  await phone.pressButton('sessions:tiles.history');
  await page.getByRole('progressbar', { name: phone.translate('common:loading') }).waitFor();
  await saveScreenshot(page, 'skeleton');
  await controls.changeSettings({ diskState: 'unreadable' });
  await phone.saveScreenshot('load-error', 'common:loadError.title');
});

test('a full disk', async ({ phone }) => {
  const { controls } = phone;
  await controls.changeSettings({ diskState: 'full' });
  await phone.startSession();
  await phone.saveScreenshot('home-not-saved', 'common:saveError.title');
  await phone.waitForToastToHide('common:saveError.title');

  await controls.changeSettings({ diskState: 'normal' });
  await phone.pressButton('sessions:start');
  await controls.tapWristband(ROSA_WRISTBAND);
  await typeDigits(phone, '12');
  await controls.changeSettings({ diskState: 'full' });
  await phone.pressButton('common:actions.save');
  await phone.saveScreenshot('capture-not-saved', 'capture:error.not_saved');
});

test('Capture left open overnight', async ({ phone }) => {
  await phone.startSession();
  await phone.findButton('capture:identify.findWorker').waitFor();
  await phone.controls.shiftClock(DAY_MILLISECONDS);
  await phone.saveScreenshot('capture-date-changed', 'sessions:resume.title');
});

test('a night shift that passes midnight', async ({ phone }) => {
  const { controls } = phone;
  await controls.setTimeOfDay('23:50');
  await phone.startSession();
  await recordEntry(phone, 'Rosa Quispe', 12);
  await phone.waitForToastToHide('capture:saved.toast');
  await controls.shiftClock(HOUR_MILLISECONDS);
  await phone.saveScreenshot('capture-night-shift', 'sessions:resume.title');

  await phone.pressButton('common:actions.back');
  await phone.page.getByText(phone.translate('sessions:openSession')).click();
  await phone.saveScreenshot('home-resume-night-shift', 'sessions:resume.title');
});

test('a session that is closed while Capture is open', async ({ phone }) => {
  const { controls } = phone;
  await phone.startSession();
  await controls.tapWristband(ROSA_WRISTBAND);
  await typeDigits(phone, '12');
  await controls.closeOpenSessions();
  await phone.pressButton('common:actions.save');
  await phone.saveScreenshot('capture-closed', 'capture:closed.title');
});

test('a screen that crashes', async ({ phone }) => {
  await phone.startSession();
  await phone.controls.changeSettings({ isCameraCrashing: true });
  await phone.pressButton('capture:identify.scanCard');
  await phone.saveScreenshot('crash', 'common:crash.title');
});
