import { randomUUID } from 'node:crypto';

import {
  createSupervisorClient,
  readData,
  type ApiClient,
  type Logins,
  type Schemas,
} from './api-clients';

export const ROSA_WRISTBAND = '04A1B2C3D4E580';
export const MATEO_CARD = 'card-of-mateo-rojas';

export type Farm = Awaited<ReturnType<typeof createFarm>>;

export function getToday(): string {
  return new Date().toISOString().slice(0, 10);
}

/**
 * Fills an empty company. Cherry picking pays 1.00 a box, and 1.20 to Valle Verde's workers.
 * Blueberry picking has no rate.
 */
export async function createFarm(api: ApiClient, logins: Logins) {
  const units = (await readData(api.GET('/admin/units'))).items;
  const createTask = (name: string, unitName: string) => {
    const unitId = units.find((unit) => unit.name === unitName)!.id;
    return readData(api.POST('/admin/tasks', { body: { name, unitId } }));
  };
  const createWorker = (fullName: string, contractorId: string | null = null) =>
    readData(api.POST('/admin/workers', { body: { fullName, contractorId } }));
  const createRate = (taskId: string, pricePerUnit: string, contractorId: string | null = null) =>
    readData(
      api.POST('/admin/rates', {
        body: { taskId, contractorId, pricePerUnit, currency: 'USD', validFrom: '2020-01-01' },
      }),
    );

  const field = await readData(
    api.POST('/admin/fields', { body: { name: 'Block 4', code: 'B4' } }),
  );
  const costCenter = await readData(
    api.POST('/admin/cost-centers', { body: { name: 'Harvest', code: 'H1' } }),
  );
  const contractor = await readData(
    api.POST('/admin/contractors', { body: { name: 'Valle Verde', taxId: '76.123.456-7' } }),
  );
  const boxTask = await createTask('Cherry picking', 'box');
  const weightTask = await createTask('Blueberry picking', 'kg');
  const rate = await createRate(boxTask.id, '1.00');
  await createRate(boxTask.id, '1.20', contractor.id);
  const rosa = await createWorker('Rosa Quispe');
  const mateo = await createWorker('Mateo Rojas');
  const diego = await createWorker('Diego Huanca', contractor.id);
  const supervisor = await readData(
    api.POST('/admin/supervisors', {
      body: {
        name: 'Elena Soto',
        username: logins.supervisorUsername,
        password: logins.password,
        canLinkTags: true,
      },
    }),
  );

  const phoneApi = await createSupervisorClient(logins);
  const linkTag = (workerId: string, kind: 'nfc' | 'qr', value: string) =>
    phoneApi.POST('/tags/link', { body: { id: randomUUID(), workerId, kind, value } });
  await linkTag(rosa.id, 'nfc', ROSA_WRISTBAND);
  await linkTag(mateo.id, 'qr', MATEO_CARD);

  const workers = { rosa, mateo, diego };
  return {
    field,
    costCenter,
    contractor,
    boxTask,
    weightTask,
    rate,
    workers,
    supervisor,
    phoneApi,
  };
}

interface EntryOptions {
  quantity: string;
  worker?: { id: string };
  task?: Schemas['TaskPublic'];
  date?: string;
  /** Further fields of the entry. The `id` of an earlier entry makes this an edit of it. */
  values?: Partial<Schemas['EntryUpload']>;
}

/** Uploads one entry in a session of its own, as a phone would, and returns the entry's id. */
export async function uploadEntry(farm: Farm, options: EntryOptions): Promise<string> {
  const { quantity, worker = farm.workers.rosa, task = farm.boxTask, date = getToday() } = options;
  const now = new Date().toISOString();
  const session: Schemas['SessionUpload'] = {
    id: randomUUID(),
    supervisorId: farm.supervisor.id,
    fieldId: farm.field.id,
    costCenterId: farm.costCenter.id,
    taskId: task.id,
    date,
    status: 'open',
    createdAt: now,
    updatedAt: now,
  };
  const entry: Schemas['EntryUpload'] = {
    id: randomUUID(),
    sessionId: session.id,
    workerId: worker.id,
    taskId: task.id,
    unitId: task.unitId,
    quantity,
    source: 'manual',
    status: 'active',
    capturedAt: now,
    updatedAt: now,
    ...options.values,
  };
  const { entryResults } = await readData(
    farm.phoneApi.POST('/sync/entries', { body: { sessions: [session], entries: [entry] } }),
  );
  const [{ status, message }] = entryResults;
  if (status !== 'ok') throw new Error(`The server refused the entry: ${message}`);
  return entry.id;
}
