import { DAY_MILLISECONDS } from '@yieldband/mobile/domain/dates';
import { getMasterData } from '@yieldband/mobile/services/database/master-data';
import { getSyncCounts } from '@yieldband/mobile/services/database/sync-status';
import assert from 'node:assert/strict';
import { createHmac } from 'node:crypto';

import { checkConsistency } from './checks';
import { Ledger } from './ledger';
import { sendThroughNetwork } from './network';
import { Office } from './office';
import { planOfficeWrite } from './office-writes';
import { Phone } from './phone';
import { Random } from './random';
import type { FaultServer } from './server';
import { WORK_DATES, type Action, type Simulation } from './simulation';
import { recordEntries, resolveTagConflicts, runSupervisorAction } from './supervisor-actions';

const STEP_COUNT = 36;
const KILL_PROBABILITY = 0.15;
const BACKLOG_PROBABILITY = 0.02;
const BACKLOG_SIZE = 210;

const signInAnySupervisor = ({ random, office }: Simulation, phone: Phone) =>
  phone.signIn(random.pick(office.logins.usernames));

/** Replaces the stored token with one that the server signed and that has expired. */
async function expireToken({ server }: Simulation, { secureStorage }: Phone): Promise<void> {
  const [header, payload] = (await secureStorage.getItem('token'))?.split('.') ?? [];
  if (!payload) return;
  const claims = { ...JSON.parse(Buffer.from(payload, 'base64url').toString()), exp: 1 };
  const content = `${header}.${Buffer.from(JSON.stringify(claims)).toString('base64url')}`;
  const signature = createHmac('sha256', server.secretKey).update(content).digest('base64url');
  await secureStorage.setItem('token', `${content}.${signature}`);
}

const STEPS: Record<string, Action> = {
  work: { weight: 50, run: runSupervisorAction },
  sync: {
    weight: 26,
    run: (simulation, phone) =>
      phone.isSignedIn ? phone.sync() : signInAnySupervisor(simulation, phone),
  },
  writeInOffice: {
    weight: 8,
    run: async (simulation) => simulation.office.http.request(await planOfficeWrite(simulation)),
  },
  jumpClock: {
    weight: 8,
    run: async ({ random }, { system }) =>
      system.shiftClock(random.drawInteger(-6 * DAY_MILLISECONDS, 4 * DAY_MILLISECONDS)),
  },
  deliverDelayedRequest: {
    weight: 4,
    run: async ({ delayedRequests }) => delayedRequests.pop()?.(),
  },
  changeSupervisor: { weight: 2, run: signInAnySupervisor },
  expireToken: { weight: 2, run: expireToken },
};

/** Runs `operation` and the syncs that it starts, and restarts the app if that was killed. */
async function runOnPhone(
  simulation: Simulation,
  phone: Phone,
  operation: () => Promise<unknown>,
): Promise<void> {
  const outcome = await phone.process.run(operation().then(() => phone.waitUntilIdle()));
  phone.process.stepsUntilKill = Infinity;
  if (simulation.errors.length > 0) throw simulation.errors[0];
  assert.notEqual(phone.store.getState().sync.errorCode, 'storage_error');
  if (outcome !== 'killed') return;
  simulation.trace.push(`${phone.name} appKilled`);
  await phone.restart();
  await simulation.ledger.settleInterruptedWrite(phone);
}

async function runStep(simulation: Simulation): Promise<void> {
  const { random, phones, trace } = simulation;
  const phone = random.pick(phones);
  const [name, step] = random.pickWeighted(STEPS);
  trace.push(`${phone.name} ${name}`);
  // A sync starts and ends about 150 I/O calls, and a supervisor's action about 40.
  if (random.drawChance(KILL_PROBABILITY))
    phone.process.stepsUntilKill = random.drawInteger(0, name === 'work' ? 50 : 160);
  await runOnPhone(simulation, phone, () => step.run(simulation, phone));
}

async function startPhone(simulation: Simulation, phone: Phone): Promise<void> {
  await runOnPhone(simulation, phone, () => signInAnySupervisor(simulation, phone));
  if (
    simulation.random.drawChance(BACKLOG_PROBABILITY) &&
    (await phone.read(getMasterData)).company
  ) {
    simulation.trace.push(`${phone.name} recordBacklog`);
    await recordEntries(simulation, phone, BACKLOG_SIZE);
  }
}

async function syncWithoutFaults(simulation: Simulation, phone: Phone): Promise<void> {
  if (phone.isSignedIn) await runOnPhone(simulation, phone, () => phone.sync());
  if (!phone.isSignedIn)
    await runOnPhone(simulation, phone, () => signInAnySupervisor(simulation, phone));
  assert.equal(phone.store.getState().sync.errorCode, null);
}

/** Ends the faults, and lets every phone upload its work and then download everyone else's. */
export async function recover(simulation: Simulation): Promise<void> {
  const { phones, delayedRequests } = simulation;
  simulation.faultRate = 0;
  for (const phone of phones) await syncWithoutFaults(simulation, phone);
  for (const deliver of delayedRequests.splice(0)) await deliver();
  for (const phone of phones) {
    while ((await phone.read(getSyncCounts)).refusedTagLinkCount > 0) {
      await resolveTagConflicts(simulation, phone);
      await syncWithoutFaults(simulation, phone);
    }
  }
  for (const phone of phones) await syncWithoutFaults(simulation, phone);
}

/** Creates a farm with `phoneCount` phones that are signed out. Call `dispose` on each. */
export async function createSimulation(
  server: FaultServer,
  random: Random,
  phoneCount: number,
): Promise<Simulation> {
  const office = await Office.createFarm(server);
  const simulation: Simulation = {
    random,
    server,
    office,
    phones: [],
    ledger: new Ledger(),
    faultRate: 0,
    delayedRequests: [],
    trace: [],
    errors: [],
  };
  for (let number = 1; number <= phoneCount; number++) {
    const phone: Phone = new Phone(`phone${number}`, office.logins, (config) =>
      sendThroughNetwork(simulation, phone, config),
    );
    // Clock events then fall in the pay periods, whatever the real date.
    phone.system.shiftClock(Date.parse(`${WORK_DATES[1]}T12:00Z`) - Date.now());
    simulation.phones.push(phone);
  }
  return simulation;
}

export interface ScheduleResult {
  trace: string[];
  entryCount: number;
  /** Null when the schedule passed. */
  error: unknown;
}

export async function runSchedule(server: FaultServer, seed: number): Promise<ScheduleResult> {
  const random = new Random(seed);
  const simulation = await createSimulation(server, random, random.drawInteger(2, 3));
  let error: unknown = null;
  try {
    simulation.faultRate = 0.1;
    for (const phone of simulation.phones) await startPhone(simulation, phone);
    simulation.faultRate = random.pick([0.2, 0.4, 0.6]);
    for (let index = 0; index < STEP_COUNT; index++) await runStep(simulation);
    await recover(simulation);
    await checkConsistency(simulation);
  } catch (failure) {
    error = failure;
  }
  for (const phone of simulation.phones) await phone.dispose();
  return { trace: simulation.trace, entryCount: simulation.ledger.listEntries().length, error };
}
