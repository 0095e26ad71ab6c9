import { randomUUID } from 'node:crypto';

import type { Route } from '@playwright/test';

import { test } from '../support/fixtures';
import { recordEntry } from '../support/session-entries';

async function refuseRecords(route: Route, resultsName: string, code: string) {
  const response = await route.fetch();
  const json = await response.json();
  for (const result of json[resultsName]) {
    Object.assign(result, { status: 'error', code });
  }
  await route.fulfill({ response, json });
}

test('Sync Centre', async ({ phone, logins, farm }) => {
  await phone.signIn(logins);
  await phone.pressButton('sessions:tiles.sync');
  await phone.saveScreenshot('sync-done', 'sync:done.title');
  await phone.pressButton('common:actions.back');

  await phone.controls.changeSettings({ isNetworkOff: true });
  await phone.startSession();
  await recordEntry(phone, farm.workers.rosa.fullName, 12);
  await phone.page.reload();
  await phone.page.getByRole('button', { name: phone.translate('sessions:tiles.sync') }).click();
  await phone.saveScreenshot('sync-offline', 'sync:pending.offline');

  await phone.page.route(/\/sync\/entries/, (route) =>
    route.fulfill({ status: 500, json: { code: 'internal_error', message: 'Unhandled error' } }),
  );
  await phone.controls.changeSettings({ isNetworkOff: false });
  await phone.saveScreenshot('sync-server-error', 'sync:errors.server_error.title');

  await phone.page.route(/\/sync\/entries/, (route) =>
    refuseRecords(route, 'entryResults', 'unknown_worker'),
  );
  await phone.pressButton('sync:syncNow');
  await phone.page.getByText(phone.translate('sync:attention')).waitFor();
  await phone.findButton('sync:syncNow').waitFor();
  await phone.saveScreenshot('sync-refused-entry', 'sync:refusals.unknown_worker');
  await phone.page.getByRole('button', { name: farm.workers.rosa.fullName }).click();
  await phone.saveScreenshot('edit-entry-refused', 'entries:edit.refused');
});

test('a tag conflict', async ({ phone, logins, farm }) => {
  const wristband = '04000000000001';
  const { mateo, diego } = farm.workers;
  await phone.signIn(logins);
  await phone.controls.changeSettings({ isNetworkOff: true });
  await phone.pressButton('sessions:tiles.tags');
  await phone.page.getByRole('button', { name: mateo.fullName }).click();
  await phone.controls.tapWristband(wristband);
  await phone.page.getByRole('heading', { name: diego.fullName }).waitFor();
  await farm.phoneApi.POST('/tags/link', {
    body: { id: randomUUID(), workerId: diego.id, kind: 'nfc', value: wristband },
  });

  await phone.page.reload();
  await phone.page.getByRole('button', { name: phone.translate('sessions:tiles.sync') }).click();
  await phone.controls.changeSettings({ isNetworkOff: false });
  await phone.page.getByText(diego.fullName).waitFor();
  await phone.saveScreenshot('sync-tag-conflict', 'sync:attention');
  await phone.page.getByRole('button', { name: diego.fullName }).click();
  await phone.saveScreenshot('sync-tag-conflict-choice', 'sync:decideLater');
});

test('a refused worker and their wristband', async ({ phone, logins, farm: _farm }) => {
  const workerName = 'Amara Nwosu';
  await phone.signIn(logins);
  await phone.page.route(/\/sync\/entries/, (route) =>
    refuseRecords(route, 'workerResults', 'unknown_reference'),
  );
  await phone.page.route(/\/tags\/link/, (route) =>
    route.fulfill({ status: 422, json: { code: 'unknown_worker', message: 'No such worker' } }),
  );
  await phone.startSession();
  await phone.controls.tapWristband('04FFEEDDCCBB80');
  await phone.pressButton('capture:newWorker.withTag');
  await phone.fillField('capture:newWorker.fullName', workerName);
  await phone.pressButton('capture:newWorker.confirm');
  await phone.findButton('capture:delivery.cancel').waitFor();
  await phone.page.reload();
  await phone.page.getByRole('button', { name: phone.translate('sessions:tiles.sync') }).click();
  await phone.saveScreenshot('sync-refused-worker', 'sync:tagRefusal.title.nfc');

  await phone.page.getByText(phone.translate('sync:workerRefusal.title', { workerName })).click();
  await phone.saveScreenshot('sync-refused-worker-choice', 'sync:workerRefusal.remove');
  await phone.pressButton('sync:decideLater');
  await phone.page.getByText(phone.translate('sync:tagRefusal.title.nfc')).click();
  await phone.saveScreenshot('sync-refused-tag-choice', 'sync:tagRefusal.discard');
});
