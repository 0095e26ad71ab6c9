import type { Locator } from '@playwright/test';
import jsQR from 'jsqr';
import { PNG } from 'pngjs';

import { ROSA_WRISTBAND, uploadEntry } from '../support/farm';
import { expect, test } from '../support/fixtures';
import { uploadRefusedEntry, uploadWorker } from '../support/master-data';
import {
  chooseAction,
  chooseRecord,
  getDialog,
  pressDialogButton,
} from '../support/office-controls';

async function decodeQrCode(card: Locator): Promise<string> {
  const { data, width, height } = PNG.sync.read(await card.screenshot());
  return jsQR(new Uint8ClampedArray(data), width, height)!.data;
}

test('a QR code decoded from the printed page identifies its worker', async ({
  office,
  phone,
  logins,
  farm,
}) => {
  const { fullName } = farm.workers.rosa;
  await office.goto('/workers');
  await office.getByRole('checkbox', { name: fullName }).check();
  await office.getByRole('link', { name: 'Print 1 card' }).click();
  await office.getByRole('button', { name: 'Create 1 card' }).click();
  await office.emulateMedia({ media: 'print' });
  const qrCode = await decodeQrCode(office.getByRole('article', { name: fullName }));

  await phone.signIn(logins);
  await phone.startSession();
  await phone.pressButton('capture:identify.scanCard');
  await phone.controls.showCard(qrCode);

  await expect(phone.page.getByRole('heading', { name: fullName })).toBeVisible();
});

test('a wristband read by a USB reader moves only after a question', async ({ office, farm }) => {
  await office.goto(`/workers/${farm.workers.mateo.id}`);
  await office.getByRole('button', { name: 'Link wristband' }).click();
  await expect(office.getByLabel('Wristband UID')).toBeFocused();

  await office.keyboard.type(`${ROSA_WRISTBAND.toLowerCase()}\n`);
  await office.getByText('Move it from Rosa Quispe?').waitFor();
  await pressDialogButton(office, 'Move it');

  await expect(office.getByText('Wristband moved from Rosa Quispe')).toBeVisible();
});

test('replacing a lost card retires the old one', async ({ office, farm }) => {
  await office.goto(`/workers/${farm.workers.mateo.id}`);

  await chooseAction(office.getByRole('region', { name: 'QR card' }), 'Replace lost card');
  await pressDialogButton(office, 'Create new card');

  const history = office.getByRole('region', { name: 'Tag history' });
  await expect(history).toContainText(/Card linked.*Card retired.*Card linked/);
});

test('a change of contractor asks for its date and previews the pay', async ({ office, farm }) => {
  await uploadEntry(farm, { quantity: '10' });
  await office.goto(`/workers/${farm.workers.rosa.id}/edit`);

  await chooseRecord(office, 'Contractor', farm.contractor.name);
  await expect(office.getByLabel('First day of this change')).toBeVisible();
  await pressDialogButton(office, 'Save');

  await expect(getDialog(office)).toContainText(/\$10\.00.*\$12\.00/);
});

test('approving a worker added in the field ends their review', async ({ office, farm }) => {
  await uploadWorker(farm, { fullName: 'Inés Paredes' });
  await office.goto('/workers');
  await office.getByRole('link', { name: 'Review', exact: true }).click();

  await office.getByRole('button', { name: 'Approve' }).click();

  await expect(office.getByText('Nobody to review')).toBeVisible();
});

test('merging a worker added in the field shows their work on the target', async ({
  office,
  farm,
}) => {
  const worker = await uploadWorker(farm, { fullName: 'Rosita' });
  await uploadEntry(farm, { quantity: '10', worker });
  await office.goto(`/workers/${worker.id}`);

  await office.getByRole('button', { name: 'Merge' }).click();
  await chooseRecord(office, 'Existing worker', 'Rosa Quispe');
  await pressDialogButton(office, 'Merge');

  await expect(office.getByRole('heading', { level: 1 })).toHaveText('Rosa Quispe');
  await expect(office.getByRole('group', { name: 'Amount' }).first()).toContainText('$10.00');
});

test('a refused entry is paid once its worker is matched', async ({ office, farm }) => {
  await uploadRefusedEntry(farm, 'Rosita');
  await office.goto('/refused-entries');

  await office.getByRole('row', { name: 'Rosita' }).getByRole('button', { name: 'Match' }).click();
  await chooseRecord(office, 'Worker', 'Rosa Quispe');
  await pressDialogButton(office, 'Match and store');

  await office.getByText('No refused entries').waitFor();
  await office.goto('/yield');
  await expect(office.getByRole('row', { name: 'Rosa Quispe' })).toContainText('$7.00');
});

test("the footer of a worker's entries stays inside its card", async ({ office, farm }) => {
  await uploadEntry(farm, { quantity: '10' });
  await office.goto(`/workers/${farm.workers.rosa.id}`);
  const footer = office.getByText('1–1 of 1');

  const footerBox = (await footer.boundingBox())!;
  const cardBox = (await office.locator('section', { has: footer }).last().boundingBox())!;

  expect(footerBox.y + footerBox.height).toBeLessThan(cardBox.y + cardBox.height);
});
