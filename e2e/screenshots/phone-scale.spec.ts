import { test } from '../support/fixtures';
import { pairScale } from '../support/scale';

test('Scale Pairing', async ({ phone, logins, farm: _farm }) => {
  const { page, controls } = phone;

  await phone.signIn(logins);
  await controls.changeSettings({ bluetoothPermission: 'denied' });
  await phone.pressButton('sessions:tiles.scale');
  await phone.saveScreenshot('scale-permission-denied', 'permissions:bluetooth.denied.title');
  await controls.changeSettings({ bluetoothPermission: 'requestable', bluetoothState: 'off' });
  await phone.saveScreenshot('scale-permission', 'permissions:bluetooth.requestable.title');
  await phone.pressButton('permissions:continue');
  await phone.saveScreenshot('scale-bluetooth-off', 'scale:bluetooth.off.title');
  await controls.changeSettings({ bluetoothState: 'on', isScaleDisconnected: true });
  await phone.saveScreenshot('scale-searching', 'scale:nearby.searchingEmpty.title');
  await controls.changeSettings({ isScaleDisconnected: false, isScaleSilent: true });
  await phone.saveScreenshot('scale-nearby', 'scale:nearby.weakSignal');

  await page.getByRole('button', { name: 'Platform 150 kg' }).click();
  await phone.saveScreenshot('scale-silent', 'scale:reading.detecting');
  await phone.pressButton('scale:confirm.changeFormat');
  await phone.saveScreenshot('scale-format', 'scale:settings.unit');
  await phone.pressButton('common:actions.close');
  await controls.changeSettings({ isScaleSilent: false, scaleLoad: '20.50' });
  await phone.saveScreenshot('scale-confirm', 'scale:confirm.question');
  await phone.pressButton('scale:confirm.accept');

  await phone.pressButton('scale:tare.type');
  await phone.pressButton('common:actions.save');
  await phone.saveScreenshot('scale-tare-error', 'scale:tare.invalid');
  await page.getByRole('textbox').fill('0.5');
  await phone.pressButton('common:actions.save');
  await phone.waitForToastToHide('scale:confirm.paired');
  await phone.saveScreenshot('scale-paired', 'scale:tare.clear');
  await controls.changeSettings({ isScaleNet: true });
  await phone.saveScreenshot('scale-double-tare', 'scale:refusal.doubleTare');
  await controls.changeSettings({ isScaleOverloaded: true });
  await phone.saveScreenshot('scale-overload', 'scale:refusal.overload');
  await phone.pressButton('scale:settings.title');
  await phone.saveScreenshot('scale-settings', 'scale:settings.forget');
  await phone.pressButton('common:actions.close');
  await controls.changeSettings({ isScaleDisconnected: true });
  await phone.saveScreenshot('scale-disconnected', 'scale:disconnected.title');
});

test('a scan that finds no scale', async ({ phone, logins, farm: _farm }) => {
  await phone.page.clock.install();
  await phone.signIn(logins);
  await phone.controls.changeSettings({ isScaleDisconnected: true });
  await phone.pressButton('sessions:tiles.scale');
  await phone.page.getByText(phone.translate('scale:nearby.searchingEmpty.title')).waitFor();
  await phone.page.clock.fastForward('00:31');
  await phone.saveScreenshot('scale-scan-finished', 'scale:nearby.finished.title');
});

test('a phone that cannot scan', async ({ phone, logins, farm: _farm }) => {
  const { controls } = phone;
  await phone.signIn(logins);
  await controls.changeSettings({ scanFailure: 'failed' });
  await phone.pressButton('sessions:tiles.scale');
  await phone.saveScreenshot('scale-scan-failed', 'scale:nearby.failed.title');
  await controls.changeSettings({ scanFailure: 'locationOff' });
  await phone.pressButton('scale:nearby.searchAgain');
  await phone.saveScreenshot('scale-location-off', 'scale:nearby.locationOff.title');
  await controls.changeSettings({ bluetoothState: 'unsupported' });
  await phone.saveScreenshot('scale-bluetooth-unsupported', 'scale:bluetooth.unsupported.title');
});

test('a scale that does not mark net weights', async ({ phone, logins, farm: _farm }) => {
  await phone.signIn(logins);
  await phone.controls.changeSettings({ isScaleMtSics: true });
  await pairScale(phone);
  await phone.pressButton('sessions:tiles.scale');
  await phone.waitForToastToHide('scale:confirm.paired');
  await phone.saveScreenshot('scale-mt-sics', 'scale:tare.netUnknown');
});
