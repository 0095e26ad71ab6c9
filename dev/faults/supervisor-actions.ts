import { getCrewClock } from '@yieldband/mobile/services/database/clock-events';
import { getEntry } from '@yieldband/mobile/services/database/entries';
import { getMasterData } from '@yieldband/mobile/services/database/master-data';
import { listSessions } from '@yieldband/mobile/services/database/sessions';
import { listRefusedTagLinks } from '@yieldband/mobile/services/database/tag-links';
import { findWorkerByTag, searchWorkers } from '@yieldband/mobile/services/database/workers';
import type { DataError } from '@yieldband/mobile/store/api/base';
import { crewClockApi } from '@yieldband/mobile/store/api/crew-clock';
import { entriesApi } from '@yieldband/mobile/store/api/entries';
import { sessionsApi } from '@yieldband/mobile/store/api/sessions';
import { tagLinksApi } from '@yieldband/mobile/store/api/tag-links';
import { workersApi } from '@yieldband/mobile/store/api/workers';
import { randomUUID } from 'node:crypto';

import { bulkEntriesApi } from '../mobile/fakes/bulk-entries-api';
import { getSessionAttributes, type ExpectedEntry } from './ledger';
import type { Phone } from './phone';
import { TAG_VALUES, WORK_DATES, type Action, type Simulation } from './simulation';

const { saveEntries } = bulkEntriesApi.endpoints;
const { editEntry, voidEntries, moveEntries } = entriesApi.endpoints;
const { createSession, closeSession } = sessionsApi.endpoints;
const { linkTag, resolveRefusedTagLink } = tagLinksApi.endpoints;
const { recordClockAction, correctClockTime, voidClockEvents } = crewClockApi.endpoints;

const MINUTE_MILLISECONDS = 60_000;
const CLOCK_JUMP_REFUSALS = ['sign_in_expired', 'clock_time_out_of_order', 'shift_too_long'];
const SHIFT_KINDS = ['clockIn', 'restStart', 'mealStart', 'breakEnd', 'clockOut'] as const;

/** Returns false when a clock jump has blocked the write. Any other failure fails the schedule. */
async function isSaved(write: { unwrap(): Promise<unknown> }): Promise<boolean> {
  try {
    await write.unwrap();
    return true;
  } catch (error) {
    if (CLOCK_JUMP_REFUSALS.includes((error as DataError).code)) return false;
    throw new Error(`A write failed: ${JSON.stringify(error)}`);
  }
}

const listActiveWorkers = (phone: Phone) => phone.read((db) => searchWorkers(db, { text: '' }));

const drawQuantity = ({ random }: Simulation) => `${random.drawDecimal(40, 2)}0`;

async function drawTarget({ random }: Simulation, phone: Phone) {
  const { fields, costCenters, tasks } = await phone.read(getMasterData);
  return {
    fieldId: random.pick(fields).id,
    costCenterId: random.pick(costCenters).id,
    taskId: random.pick(tasks).id,
    date: random.pick(WORK_DATES),
  };
}

async function findOpenSession(phone: Phone) {
  const supervisorId = String(phone.store.getState().auth.supervisor?.id);
  const [session] = await phone.read((db) => listSessions(db, { supervisorId, status: 'open' }));
  return session;
}

async function startSession(simulation: Simulation, phone: Phone): Promise<void> {
  const previousSession = await findOpenSession(phone);
  if (previousSession)
    await isSaved(phone.store.dispatch(closeSession.initiate(previousSession.id)));
  const choices = {
    ...(await drawTarget(simulation, phone)),
    contractorFilter: null,
    allCrews: true,
  };
  await isSaved(phone.store.dispatch(createSession.initiate(choices)));
}

export async function recordEntries(
  simulation: Simulation,
  phone: Phone,
  length: number,
): Promise<void> {
  if (!(await findOpenSession(phone))) await startSession(simulation, phone);
  const session = await findOpenSession(phone);
  const workers = await listActiveWorkers(phone);
  if (!session || workers.length === 0) return;
  const values = Array.from({ length }, () => ({
    id: randomUUID(),
    workerId: simulation.random.pick(workers).id,
    quantity: drawQuantity(simulation),
  }));
  const entries = values.map(
    (entry) => ({ ...entry, source: 'manual', identificationMethod: 'list' }) as const,
  );
  const expectedEntries = values.map((entry): ExpectedEntry => ({
    ...entry,
    status: 'active',
    ...getSessionAttributes(session),
  }));
  await simulation.ledger.recordWrite(phone, expectedEntries, () =>
    isSaved(phone.store.dispatch(saveEntries.initiate({ sessionId: session.id, entries }))),
  );
}

interface Correction {
  changes: Partial<ExpectedEntry>;
  dispatch(): { unwrap(): Promise<unknown> };
}

/** Corrects one of the last few entries, which are the ones most likely to be in flight. */
function defineCorrection(
  weight: number,
  plan: (simulation: Simulation, phone: Phone, id: string) => Promise<Correction>,
): Action {
  return {
    weight,
    async run(simulation, phone) {
      const entries = simulation.ledger
        .listEntries(phone)
        .filter(({ status }) => status === 'active');
      if (entries.length === 0) return;
      const entry = simulation.random.pick(entries.slice(-3));
      const { changes, dispatch } = await plan(simulation, phone, entry.id);
      await simulation.ledger.recordWrite(phone, [{ ...entry, ...changes }], () =>
        isSaved(dispatch()),
      );
    },
  };
}

/** Clocks parts of a shift, so that shifts of different phones overlap and complete each other. */
async function clockCrew({ random, ledger }: Simulation, phone: Phone): Promise<void> {
  const workers = await listActiveWorkers(phone);
  const workerIds = workers.filter(() => random.drawChance(0.5)).map(({ id }) => id);
  for (const kind of SHIFT_KINDS.filter(() => random.drawChance(0.7))) {
    phone.system.shiftClock(random.drawInteger(1, 120) * MINUTE_MILLISECONDS);
    await ledger.clock.recordWrite(phone, [], () =>
      isSaved(phone.store.dispatch(recordClockAction.initiate({ kind, workerIds }))),
    );
  }
}

/** Voids the newest clock-out, or moves it to the present. */
async function correctClockOut({ random, ledger }: Simulation, phone: Phone): Promise<void> {
  phone.system.shiftClock(random.drawInteger(1, 60) * MINUTE_MILLISECONDS);
  const time = phone.system.getTime();
  const event = (await phone.read((db) => getCrewClock(db, time))).events.at(-1);
  if (event?.kind !== 'clockOut') return;
  const ids = [event.id];
  const isMoved = random.drawChance(0.5);
  await ledger.clock.recordWrite(phone, ids, () =>
    isSaved(
      isMoved
        ? phone.store.dispatch(correctClockTime.initiate({ ids, time }))
        : phone.store.dispatch(voidClockEvents.initiate(ids)),
    ),
  );
}

export async function resolveTagConflicts({ random }: Simulation, phone: Phone): Promise<void> {
  for (const { id } of await phone.read(listRefusedTagLinks)) {
    const resolution = random.pick(['move', 'discard'] as const);
    await isSaved(phone.store.dispatch(resolveRefusedTagLink.initiate({ id, resolution })));
  }
}

/** What a supervisor does on a phone that is signed in and has master data. None needs a network. */
const SUPERVISOR_ACTIONS: Record<string, Action> = {
  record: {
    weight: 24,
    run: (simulation, phone) =>
      recordEntries(simulation, phone, simulation.random.drawInteger(1, 3)),
  },
  editQuantity: defineCorrection(8, async (simulation, { store }, id) => {
    const changes = { quantity: drawQuantity(simulation) };
    return { changes, dispatch: () => store.dispatch(editEntry.initiate({ id, ...changes })) };
  }),
  changeWorker: defineCorrection(3, async ({ random }, phone, id) => {
    const changes = { workerId: random.pick(await listActiveWorkers(phone)).id };
    return {
      changes,
      dispatch: () => phone.store.dispatch(editEntry.initiate({ id, ...changes })),
    };
  }),
  voidEntry: defineCorrection(4, async (_, { store }, id) => ({
    changes: { status: 'voided' },
    dispatch: () => store.dispatch(voidEntries.initiate({ ids: [id], reason: 'Mistake' })),
  })),
  moveEntry: defineCorrection(3, async (simulation, phone, id) => {
    const { sessionId } = await phone.read((db) => getEntry(db, id));
    const target = await drawTarget(simulation, phone);
    return {
      changes: target,
      dispatch: () => phone.store.dispatch(moveEntries.initiate({ sessionId, ids: [id], target })),
    };
  }),
  clockCrew: { weight: 8, run: clockCrew },
  correctClockOut: { weight: 4, run: correctClockOut },
  startSession: { weight: 2, run: startSession },
  addWorker: {
    weight: 3,
    run: ({ trace }, { store }) =>
      isSaved(
        store.dispatch(
          workersApi.endpoints.addWorker.initiate({
            fullName: `Added ${trace.length}`,
            contractorId: null,
          }),
        ),
      ),
  },
  linkTag: {
    weight: 5,
    async run({ random }, phone) {
      const tag = { kind: 'nfc', value: random.pick(TAG_VALUES) } as const;
      const workerId = random.pick(await listActiveWorkers(phone)).id;
      const expectedHolderId = (await phone.read((db) => findWorkerByTag(db, tag)))?.id ?? null;
      await isSaved(phone.store.dispatch(linkTag.initiate({ ...tag, workerId, expectedHolderId })));
    },
  },
  resolveTagConflicts: { weight: 2, run: resolveTagConflicts },
};

/** Does nothing on a phone that is signed out or has not finished its first download. */
export async function runSupervisorAction(simulation: Simulation, phone: Phone): Promise<void> {
  if (!phone.isSignedIn || (await phone.read(getMasterData)).company === null) return;
  const [name, action] = simulation.random.pickWeighted(SUPERVISOR_ACTIONS);
  simulation.trace.push(`${phone.name} ${name}`);
  await action.run(simulation, phone);
}
