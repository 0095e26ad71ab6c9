import type { Schemas } from '@yieldband/mobile/services/api/client';

import type { OfficeWrite } from './office';
import type { Weighted } from './random';
import { sortBy, TAG_VALUES, WORK_DATES, type Simulation } from './simulation';

type MasterData = Schemas['MasterData'];

interface WritePlanner extends Weighted {
  /** Returns null when the farm has nothing that the write applies to. */
  plan(simulation: Simulation, data: MasterData): OfficeWrite | null;
}

function patch(
  resource: string,
  record: { id: string; updatedAt: string },
  changes: object,
): OfficeWrite {
  const data = { updatedAt: record.updatedAt, ...changes };
  return { method: 'patch', url: `/admin/${resource}/${record.id}`, data };
}

function listWorkers({ workers }: MasterData, provisional = false) {
  const matches = workers.filter(
    (worker) => worker.provisional === provisional && !worker.mergedIntoId,
  );
  return sortBy(matches, ({ fullName }) => fullName);
}

const WRITE_PLANNERS: Record<string, WritePlanner> = {
  changePrice: {
    weight: 4,
    plan: ({ random }, { rates }) =>
      patch('rates', random.pick(sortBy(rates, ({ updatedAt }) => updatedAt)), {
        pricePerUnit: random.drawDecimal(3, 4),
      }),
  },
  addRate: {
    weight: 4,
    plan({ random }, { tasks, fields, contractors, rates }) {
      const scope = {
        taskId: random.pick(sortBy(tasks, ({ name }) => name)).id,
        fieldId: random.pick([null, ...sortBy(fields, ({ name }) => name)])?.id ?? null,
        contractorId: random.pick([null, ...contractors])?.id ?? null,
      };
      const overlaps = rates.some(
        ({ taskId, fieldId, contractorId }) =>
          taskId === scope.taskId &&
          fieldId === scope.fieldId &&
          contractorId === scope.contractorId,
      );
      const price = { pricePerUnit: random.drawDecimal(3, 4), currency: 'USD' };
      const data = { ...scope, ...price, validFrom: random.pick(WORK_DATES) };
      return overlaps ? null : { method: 'post', url: '/admin/rates', data };
    },
  },
  addWorker: {
    weight: 2,
    plan: ({ trace }) => ({
      method: 'post',
      url: '/admin/workers',
      data: { fullName: `Hired ${trace.length}` },
    }),
  },
  toggleWorker: {
    weight: 2,
    plan({ random }, data) {
      const worker = random.pick(listWorkers(data));
      return patch('workers', worker, { active: !worker.active });
    },
  },
  changeContractor: {
    weight: 2,
    plan({ random }, data) {
      const worker = random.pick(listWorkers(data));
      const contractorId = worker.contractorId ? null : random.pick(data.contractors).id;
      return patch('workers', worker, { contractorId, contractorValidFrom: WORK_DATES[0] });
    },
  },
  assignTag: {
    weight: 2,
    plan({ random }, data) {
      const nfcUid = random.pick(TAG_VALUES);
      const holder = data.workers.find((worker) => worker.nfcUid === nfcUid);
      if (holder) return patch('workers', holder, { nfcUid: null });
      return patch('workers', random.pick(listWorkers(data)), { nfcUid });
    },
  },
  mergeWorker: {
    weight: 4,
    plan({ random, ledger }, data) {
      const [worker] = listWorkers(data, true);
      if (!worker) return null;
      const targetId = random.pick(listWorkers(data)).id;
      ledger.recordMerge(worker.id, targetId);
      return {
        method: 'post',
        url: `/admin/workers/${worker.id}/merge`,
        data: { targetId },
      };
    },
  },
};

/** Returns a write that the server must accept. The caller sends it before any other write. */
export async function planOfficeWrite(simulation: Simulation): Promise<OfficeWrite> {
  const data = await simulation.office.getMasterData();
  for (;;) {
    const [name, planner] = simulation.random.pickWeighted(WRITE_PLANNERS);
    const write = planner.plan(simulation, data);
    if (write === null) continue;
    simulation.trace.push(`office ${name}`);
    return write;
  }
}
