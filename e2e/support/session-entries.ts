import type { Phone } from './phone';

/** From Capture: finds the worker in the list, and saves a whole `quantity` on the keypad. */
export async function recordEntry(phone: Phone, workerName: string, quantity: number) {
  await phone.pressButton('capture:identify.findWorker');
  await phone.page.getByRole('dialog').getByRole('button', { name: workerName }).click();
  for (const digit of String(quantity)) {
    await phone.page.getByRole('button', { name: digit, exact: true }).click();
  }
  await phone.pressButton('common:actions.save');
  await phone.findButton('capture:identify.findWorker').waitFor();
}

/** From Session Entries. */
export async function openEntry(phone: Phone, workerName: string) {
  await phone.page.getByRole('button', { name: workerName }).first().click();
}

/** From Edit Entry. */
export async function voidEntry(phone: Phone) {
  await phone.pressButton('entries:void.action');
  await phone.pressButton('entries:void.reasons.duplicate');
  await phone.pressButton('entries:void.confirm');
}
