import { test } from '../support/fixtures';
import type { Phone } from '../support/phone';
import {
  findWorker,
  openEntry,
  recordEntry,
  saveQuantity,
  voidEntry,
} from '../support/session-entries';

const CHOICES = { field: 'North Orchard', costCenter: 'Curicó' };

test.use({ companyKind: 'demo' });

test.beforeEach(({ phone, logins }) => phone.signIn(logins));

async function recordSession(phone: Phone) {
  await phone.startSession(CHOICES);
  await recordEntry(phone, 'Lucía Tapia', 2);
  await recordEntry(phone, 'Mateo Rojas', 5);
  await recordEntry(phone, 'Rosa Quispe', 12);
  await phone.pressButton('entries:title');
  await phone.waitForToastToHide('capture:saved.toast');
}

test('Session Setup, History and Settings', async ({ phone }) => {
  await phone.saveScreenshot('home', 'sessions:start');
  await phone.pressButton('sessions:start');
  await phone.saveScreenshot('home-blank-fields', 'sessions:required.fieldId');
  await phone.pressButton('sessions:tiles.history');
  await phone.saveScreenshot('history-empty', 'sessions:history.empty.title');
  await phone.pressButton('common:actions.back');

  await phone.controls.changeSettings({ isNetworkOff: true });
  await phone.startSession({ ...CHOICES, task: 'Blueberry picking', crew: 'Valle Verde' });
  await phone.pressButton('entries:title');
  await phone.saveScreenshot('entries-empty', 'entries:empty.title');
  await phone.pressButton('entries:session.close');
  await phone.saveScreenshot('entries-close', 'entries:session.closeTitle');
  await phone.pressButton('entries:session.confirmClose');
  await phone.saveScreenshot('home-session-closed', 'entries:session.closed');

  await phone.startSession({ ...CHOICES, crew: phone.translate('common:ownWorkers') });
  await recordEntry(phone, 'Rosa Quispe', 12);
  await phone.page.reload();
  await phone.saveScreenshot('home-open-session', 'sessions:openSession');
  await phone.pressButton('sessions:tiles.history');
  await phone.saveScreenshot('history', 'sessions:history.closed');
  await phone.page.getByRole('button', { name: 'Blueberry picking' }).click();
  await phone.saveScreenshot('entries-closed', 'entries:session.reopen');

  await phone.page.reload();
  await phone.pressButton('sessions:settings');
  await phone.saveScreenshot('settings', 'settings:sounds');
  await phone.pressButton('settings:signOut.action');
  await phone.saveScreenshot('settings-sign-out', 'settings:signOut.offline.title');
});

test('Session Entries and Edit Entry', async ({ phone }) => {
  await recordSession(phone);
  await openEntry(phone, 'Mateo Rojas');
  await phone.saveScreenshot('edit-entry', 'entries:edit.amount');
  await phone.pressButton('entries:edit.changeWorker');
  await phone.saveScreenshot('worker-search', 'common:ownWorker');
  await phone.fillField('common:workerSearch.placeholder', 'zzz');
  await phone.saveScreenshot('worker-search-no-match', 'common:workerSearch.noMatch.title');
  await phone.pressButton('common:actions.close');
  await phone.fillField('entries:edit.quantity', '0');
  await phone.saveScreenshot('edit-entry-invalid', 'entries:edit.save');
  await phone.pressButton('common:actions.back');
  await phone.saveScreenshot('edit-entry-discard', 'entries:discard.title');
  await phone.pressButton('entries:discard.cancel');
  await phone.pressButton('entries:void.action');
  await phone.pressButton('entries:void.confirm');
  await phone.saveScreenshot('edit-entry-void', 'entries:void.reasonRequired');
  await phone.pressButton('common:actions.close');

  await phone.controls.changeSettings({ isNetworkOff: true });
  await voidEntry(phone);
  const toast = phone.page.getByText(phone.translate('entries:void.done', { count: 1 }));
  await toast.waitFor();
  await toast.waitFor({ state: 'hidden' });
  await phone.saveScreenshot('entries', 'entries:syncState.pending');
  await openEntry(phone, 'Mateo Rojas');
  await phone.saveScreenshot('edit-entry-voided', 'entries:void.reasons.duplicate');
  await phone.pressButton('common:actions.back');

  await phone.page.getByRole('tab', { name: phone.translate('entries:tabs.workers') }).click();
  await phone.saveScreenshot('entries-by-worker', 'common:entryCount', { count: 1 });
  await openEntry(phone, 'Rosa Quispe');
  await phone.saveScreenshot('entries-of-worker', 'entries:source.manual');
  await phone.pressButton('entries:openSearch');
  await phone.fillField('entries:search', 'zzz');
  await phone.saveScreenshot('entries-no-match', 'entries:noMatch.title');
});

test('moving entries', async ({ phone }) => {
  await recordSession(phone);
  await phone.pressButton('entries:move.action');
  await phone.page.getByRole('checkbox', { name: 'Lucía Tapia' }).click();
  await phone.saveScreenshot('move-entries', 'entries:move.selectHint');
  await phone.pressButton('entries:move.continue', { count: 2 });
  await phone.saveScreenshot('move-entries-target', 'entries:move.repriced');
  await phone.pressButton('entries:move.confirm', { count: 2 });
  await phone.saveScreenshot('move-entries-unchanged', 'entries:move.unchanged');
});

test('voiding a shared bin', async ({ phone }) => {
  await phone.startSession(CHOICES);
  await phone.pressButton('capture:team.title');
  await findWorker(phone, 'Rosa Quispe');
  await findWorker(phone, 'Mateo Rojas');
  await phone.pressButton('capture:team.continue');
  await saveQuantity(phone, 3);
  await phone.pressButton('entries:title');
  await phone.waitForToastToHide('capture:saved.toast');
  await phone.saveScreenshot('entries-shared', 'entries:shared');
  await openEntry(phone, 'Rosa Quispe');
  await phone.pressButton('entries:void.action');
  await phone.saveScreenshot('edit-entry-void-shared', 'entries:void.confirmGroup', { count: 2 });
});
