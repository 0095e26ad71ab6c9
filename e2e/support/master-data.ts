import { randomUUID } from 'node:crypto';

import { expect, type Locator, type Page } from '@playwright/test';

import type { Schemas } from './api-clients';
import { uploadEntry, type Farm } from './farm';

export const RECORD_PAGES = [
  'fields',
  'cost-centers',
  'contractors',
  'units',
  'tasks',
  'rates',
  'workers',
];

/** Returns the topmost drawer or dialog. */
export function getDialog(office: Page): Locator {
  return office.getByRole('dialog').last();
}

export async function pressDialogButton(office: Page, name: string): Promise<void> {
  await getDialog(office).getByRole('button', { name, exact: true }).click();
}

export async function fillFields(office: Page, textByLabel: Record<string, string>): Promise<void> {
  for (const [label, text] of Object.entries(textByLabel)) {
    await getDialog(office).getByLabel(label, { exact: true }).fill(text);
  }
}

/** Searches a record picker for `text`, and chooses the first match. */
export async function chooseRecord(office: Page, label: string, text: string): Promise<void> {
  await getDialog(office).getByRole('combobox', { name: label, exact: true }).fill(text);
  await office.getByRole('option', { name: text }).first().click();
}

/** Saves the open form, and waits for its drawer to close. */
export async function saveForm(office: Page): Promise<void> {
  await pressDialogButton(office, 'Save');
  await office.getByRole('dialog').waitFor({ state: 'detached' });
}

/** Opens the menu of a table row or card, and chooses the item `name`. */
export async function chooseAction(container: Locator, name: string): Promise<void> {
  await container.locator('[aria-haspopup="menu"]').click();
  await container.page().getByRole('menuitem', { name }).click();
}

/** Uploads a worker as a phone that added them in the field would. */
export async function uploadWorker(
  farm: Farm,
  values: Pick<Schemas['WorkerUpload'], 'fullName' | 'nationalId' | 'contractorId'>,
): Promise<{ id: string }> {
  const now = new Date().toISOString();
  const worker = {
    id: randomUUID(),
    supervisorId: farm.supervisor.id,
    createdAt: now,
    updatedAt: now,
    ...values,
  };
  await farm.phoneApi.POST('/sync/entries', {
    body: { workers: [worker], sessions: [], entries: [] },
  });
  return worker;
}

/** Uploads 7 boxes for a worker whom the server does not know, as after restoring a backup. */
export async function uploadRefusedEntry(farm: Farm, workerName: string): Promise<void> {
  const knownNames = {
    worker: workerName,
    field: farm.field.name,
    costCenter: farm.costCenter.name,
    task: farm.boxTask.name,
    unit: 'box',
    supervisor: farm.supervisor.name,
  };
  const upload = uploadEntry(farm, {
    quantity: '7',
    worker: { id: randomUUID() },
    values: { knownNames },
  });
  await expect(upload).rejects.toThrow('refused');
}
