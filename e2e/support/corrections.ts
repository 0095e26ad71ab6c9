import { randomUUID } from 'node:crypto';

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
