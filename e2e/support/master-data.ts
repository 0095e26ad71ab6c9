import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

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
