import { typeDigits, updateTask } from '../support/capture';
import { MATEO_CARD, ROSA_WRISTBAND } from '../support/farm';
import { test } from '../support/fixtures';
import { pairScale } from '../support/scale';
import { findWorker, saveQuantity } from '../support/session-entries';

const UNKNOWN_WRISTBAND = '04FFEEDDCCBB80';
const DAY_MILLISECONDS = 86_400_000;

// Each test walks through about ten states.
test.slow();

test('Capture with the keypad', async ({ phone, logins, farm, adminApi }) => {
  const { page, controls } = phone;
  await updateTask(adminApi, farm.boxTask, { maximumQuantity: '50' });
  await phone.signIn(logins);
  await controls.changeSettings({ isNetworkOff: true });
  await phone.startSession();
  await phone.saveScreenshot('capture-waiting', 'capture:prompt.wristband');

  await controls.tapWristband(ROSA_WRISTBAND);
  await typeDigits(phone, '12');
  await phone.saveScreenshot('capture-keypad', 'capture:delivery.weigh');
  await typeDigits(phone, '0');
  await phone.pressButton('common:actions.save');
  await phone.saveScreenshot('capture-implausible', 'capture:question.implausible.confirm');
  await phone.pressButton('common:actions.cancel');
  await typeDigits(phone, '00');
  await phone.pressButton('common:actions.save');
  await phone.saveScreenshot('capture-too-large', 'capture:delivery.weigh');
  await phone.pressButton('common:actions.back');
  await phone.saveScreenshot('capture-leave', 'capture:discard.title');
  await phone.pressButton('capture:discard.cancel');
  await phone.pressButton('capture:delivery.cancel');

  await findWorker(phone, 'Diego Huanca');
  await phone.saveScreenshot('capture-other-crew', 'capture:question.otherContractor.title');
  await phone.pressButton('capture:question.otherContractor.confirm');
  await typeDigits(phone, '8');
  await controls.tapWristband(ROSA_WRISTBAND);
  await phone.saveScreenshot('capture-queue', 'capture:queue.title', { count: 1 });
  await phone.pressButton('common:actions.save');
  await page.getByRole('heading', { name: 'Rosa Quispe' }).waitFor();
  await saveQuantity(phone, 12);
  await phone.saveScreenshot('capture-saved', 'capture:saved.undo');
  await phone.waitForToastToHide('capture:saved.toast');

  await controls.tapWristband(UNKNOWN_WRISTBAND);
  await phone.saveScreenshot('capture-unknown-tag', 'capture:refusal.unknownTag.title');
  await phone.pressButton('capture:newWorker.withTag');
  await phone.saveScreenshot('capture-add-worker', 'capture:newWorker.message');
  await phone.pressButton('common:actions.close');
  await phone.pressButton('capture:refusal.dismiss');

  await phone.pressButton('capture:check.title');
  await phone.saveScreenshot('capture-check', 'capture:check.hint');
  await controls.tapWristband(ROSA_WRISTBAND);
  await phone.saveScreenshot('capture-check-worker', 'capture:check.earnings');
  await phone.pressButton('capture:check.done');

  await phone.pressButton('capture:saved.undo');
  await page.getByText(phone.translate('capture:saved.undone')).waitFor();
  await controls.changeSettings({ isNfcOff: true });
  await phone.saveScreenshot('capture-undone-no-nfc', 'capture:prompt.noNfcHint');
  await controls.changeSettings({ cameraPermission: 'denied' });
  await phone.pressButton('capture:identify.scanCard');
  await phone.saveScreenshot('capture-camera-denied', 'permissions:camera.denied.title');
  await controls.shiftClock(8 * DAY_MILLISECONDS);
  await phone.saveScreenshot('capture-expired', 'sign-in:expiry.expired.title');
});

test('Capture with a fixed quantity and a shared bin', async ({ phone, logins, farm: _farm }) => {
  const { page, controls } = phone;
  await page.clock.install();
  await phone.signIn(logins);
  await phone.startSession({ crew: phone.translate('common:allCrews') });
  await phone.pressButton('capture:change.title');
  await phone.saveScreenshot('capture-change', 'capture:change.message');
  await phone.pressButton('common:actions.close');

  await phone.pressButton('capture:mode.title');
  await page.getByRole('checkbox', { name: phone.translate('capture:mode.fixed.title') }).click();
  await phone.saveScreenshot('capture-mode', 'common:actions.done');
  await phone.pressButton('common:actions.done');
  await phone.saveScreenshot('capture-fixed', 'capture:prompt.wristband');
  await phone.pressButton('capture:identify.scanCard');
  await controls.showCard(MATEO_CARD);
  await phone.saveScreenshot('capture-fixed-camera', 'capture:saved.undo');
  await findWorker(phone, 'Mateo Rojas');
  await controls.tapWristband(ROSA_WRISTBAND);
  await phone.saveScreenshot('capture-duplicate', 'capture:question.duplicate.title');
  await phone.pressButton('common:actions.cancel');
  await page.getByText('Rosa Quispe').waitFor();
  await page.clock.fastForward('02:10');
  await phone.saveScreenshot('capture-camera-paused', 'capture:identify.cameraPaused');
  await phone.pressButton('capture:identify.closeCamera');

  await phone.pressButton('capture:team.title');
  await phone.saveScreenshot('capture-team-empty', 'capture:team.hint');
  await controls.tapWristband(ROSA_WRISTBAND);
  await findWorker(phone, 'Diego Huanca');
  await findWorker(phone, 'Mateo Rojas');
  await phone.saveScreenshot('capture-team', 'common:workerCount', { count: 3 });
  await phone.pressButton('capture:identify.scanCard');
  await phone.saveScreenshot('capture-team-camera', 'tags:scanner.prompt');
  await phone.pressButton('capture:identify.closeCamera');
  await phone.pressButton('capture:team.continue');
  await phone.saveScreenshot('capture-team-keypad', 'capture:delivery.weigh');
  await phone.pressButton('common:actions.save');
  await phone.saveScreenshot('capture-team-saved', 'capture:saved.sameTeam');
});

test('Capture with a scale', async ({ phone, logins, farm, adminApi }) => {
  const { page, controls } = phone;
  await updateTask(adminApi, farm.weightTask, { captureMode: 'weigh', containerTare: '0.5' });
  await adminApi.POST('/admin/rates', {
    body: { taskId: farm.weightTask.id, pricePerUnit: '0.85', validFrom: '2020-01-01' },
  });
  await phone.signIn(logins);
  await pairScale(phone);
  await phone.startSession({ task: 'Blueberry picking' });
  await phone.saveScreenshot('capture-weigh-empty', 'scale:refusal.empty');
  await controls.changeSettings({ scaleLoad: '20.50' });
  await phone.saveScreenshot('capture-weigh-stable', 'scale:reading.stable');
  await controls.tapWristband(ROSA_WRISTBAND);
  await phone.saveScreenshot('capture-weigh-saved', 'capture:saved.undo');
  await findWorker(phone, 'Mateo Rojas');
  await phone.saveScreenshot('capture-weigh-load-left', 'capture:refusal.loadNotRemoved.message');
  await controls.changeSettings({ scaleLoad: '0.00' });
  await page.getByText(phone.translate('scale:refusal.empty')).waitFor();
  await phone.pressButton('capture:refusal.dismiss');

  await controls.changeSettings({ scaleLoad: '18.20', isScaleUnstable: true });
  await phone.pressButton('capture:identify.scanCard');
  await phone.saveScreenshot('capture-weigh-camera', 'scale:reading.unstable');
  await controls.showCard(MATEO_CARD);
  await phone.saveScreenshot('capture-scale-timeout', 'capture:scale.timedOut');
  await controls.changeSettings({ isScaleOverloaded: true });
  await phone.saveScreenshot('capture-scale-overload', 'scale:refusal.overload');
  await controls.changeSettings({ isScaleOverloaded: false, isScaleUnstable: false });
  await phone.saveScreenshot('capture-scale-stable', 'capture:scale.gross');
  await controls.changeSettings({ isScaleDisconnected: true });
  await phone.saveScreenshot('capture-scale-disconnected', 'scale:disconnected.title');
});

test('Capture on an iPhone', async ({ phone, logins, farm: _farm }) => {
  await phone.signIn(logins);
  await phone.page.goto(`${phone.page.url()}&nfcMode=onDemand`);
  await phone.startSession();
  await phone.pressButton('capture:identify.readWristband');
  await phone.controls.tapWristband(ROSA_WRISTBAND);
  await saveQuantity(phone, 4);
  await phone.saveScreenshot('capture-on-demand-nfc', 'capture:saved.undo');
});
