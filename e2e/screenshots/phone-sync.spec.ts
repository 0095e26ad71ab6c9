import { randomUUID } from 'node:crypto';

import type { Route } from '@playwright/test';

import { test } from '../support/fixtures';
import { recordEntry } from '../support/session-entries';

async function refuseEntries(route: Route) {
  const response = await route.fetch();
  const json = await response.json();
  for (const result of json.entryResults) {
    Object.assign(result, { status: 'error', code: 'unknown_worker' });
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

  await phone.page.route(/\/sync\/entries/, refuseEntries);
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
