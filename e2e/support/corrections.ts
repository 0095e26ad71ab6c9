import { randomUUID } from 'node:crypto';

import type { Locator, Page } from '@playwright/test';

import type { ApiClient } from './api-clients';
import { getToday, type Farm } from './farm';

/** Enters boxes for one worker as the office would. */
export async function addTally(
  api: ApiClient,
  farm: Farm,
  { quantity = '12', worker = farm.workers.rosa, date = getToday() } = {},
): Promise<void> {
  const work = {
    taskId: farm.boxTask.id,
    fieldId: farm.field.id,
    costCenterId: farm.costCenter.id,
  };
  await api.POST('/admin/corrections/additions', {
    body: {
      requestId: randomUUID(),
      reason: 'Paper tally, flat battery',
      entries: [{ ...work, workerId: worker.id, date, quantity }],
    },
  });
}

/** Searches the record picker named `label` for `text`, and chooses the first match. */
export async function pickRecord(office: Page, label: string, text: string): Promise<void> {
  await office.getByRole('combobox', { name: label, exact: true }).fill(text);
  await office.getByRole('option', { name: text }).first().click();
}

export function getButton(container: Page | Locator, name: string): Locator {
  return container.getByRole('button', { name, exact: true });
}
