import { randomUUID } from 'node:crypto';

import { ROSA_WRISTBAND } from '../support/farm';
import { test } from '../support/fixtures';

test('Worker Tag Link', async ({ phone, logins, adminApi, farm }) => {
  const { page, controls } = phone;
  const fullName = 'María de los Ángeles Huenchullán Etcheverry';
  const selectKind = (kind: string) =>
    page.getByRole('tab', { name: phone.translate(`tag-link:${kind}.name`) }).click();

  await adminApi.POST('/admin/workers', { body: { fullName, nationalId: '18.402.771-5' } });
  await phone.signIn(logins);
  await phone.pressButton('sessions:tiles.tags');
  await phone.saveScreenshot('tag-link-list', 'tag-link:chooseWorker');
  await page.getByRole('button', { name: fullName }).click();
  await phone.saveScreenshot('tag-link-wristband', 'tag-link:tapWristband');
  await controls.tapWristband(ROSA_WRISTBAND);
  await phone.saveScreenshot('tag-link-in-use', 'tag-link:nfc.inUse');
  await phone.pressButton('common:actions.cancel');

  await selectKind('qr');
  await phone.saveScreenshot('tag-link-card', 'tags:scanner.prompt');
  await controls.changeSettings({ cameraPermission: 'requestable' });
  await phone.saveScreenshot('tag-link-camera-permission', 'permissions:camera.requestable.title');
  await controls.changeSettings({ cameraPermission: 'denied' });
  await phone.saveScreenshot('tag-link-camera-denied', 'permissions:camera.denied.title');

  await selectKind('nfc');
  await controls.tapWristband('08A1B2C3');
  await phone.saveScreenshot('tag-link-random-uid', 'tag-link:randomUid.title');
  await controls.tapWristband('04000000000001');
  await phone.saveScreenshot('tag-link-linked', 'tag-link:nfc.linked', { name: fullName });
  await controls.tapWristband('04000000000002');
  await page.getByRole('heading', { name: farm.workers.diego.fullName }).waitFor();
  await controls.tapWristband('04000000000003');
  await phone.saveScreenshot('tag-link-complete', 'tag-link:nfc.complete');
  await controls.changeSettings({ isNfcOff: true });
  await phone.saveScreenshot('tag-link-no-nfc', 'tag-link:nfcMissing');

  const card = { kind: 'qr', value: 'linked-on-another-phone' } as const;
  await farm.phoneApi.POST('/tags/link', {
    body: { ...card, id: randomUUID(), workerId: farm.workers.rosa.id },
  });
  await controls.changeSettings({ cameraPermission: 'granted' });
  await page.getByRole('button', { name: fullName }).click();
  await controls.showCard(card.value);
  await phone.saveScreenshot('tag-link-refused', 'tag-link:refused', { count: 1 });

  await controls.changeSettings({ isNfcOff: false });
  await page.goto(`${page.url()}&nfcMode=onDemand`);
  await phone.pressButton('sessions:tiles.tags');
  await phone.pressButton('common:workerSearch.title');
  await page.getByRole('button', { name: fullName }).click();
  await phone.saveScreenshot('tag-link-iphone-replace', 'capture:identify.readWristband');
});
