import type { Phone } from './phone';

/** From Capture. */
export async function findWorker(phone: Phone, workerName: string) {
  await phone.pressButton('capture:identify.findWorker');
  await phone.fillField('common:workerSearch.placeholder', workerName);
  await phone.page.getByRole('dialog').getByRole('button', { name: workerName }).click();
}

/** From Capture's keypad. `quantity` is a whole number. */
export async function saveQuantity(phone: Phone, quantity: number) {
  for (const digit of String(quantity)) {
    await phone.page.getByRole('button', { name: digit, exact: true }).click();
  }
  await phone.pressButton('common:actions.save');
  await phone.findButton('capture:identify.findWorker').waitFor();
}

export async function recordEntry(phone: Phone, workerName: string, quantity: number) {
  await findWorker(phone, workerName);
  await saveQuantity(phone, quantity);
}

/** From Session Entries. */
export async function openEntry(phone: Phone, workerName: string) {
  await phone.page
    .getByRole('button', { name: new RegExp(`^${workerName}`) })
    .first()
    .click();
}

/** From Edit Entry. */
export async function voidEntry(phone: Phone) {
  await phone.pressButton('entries:void.action');
  await phone.pressButton('entries:void.reasons.duplicate');
  await phone.pressButton('entries:void.confirm');
}
