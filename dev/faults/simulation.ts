import type { Ledger } from './ledger';
import type { Office } from './office';
import type { Phone } from './phone';
import type { Random, Weighted } from './random';
import type { FaultServer } from './server';

/** The state of one schedule. */
export interface Simulation {
  random: Random;
  server: FaultServer;
  office: Office;
  phones: Phone[];
  ledger: Ledger;
  /** The share of requests that meet a fault. */
  faultRate: number;
  /** Requests that the network is holding, to deliver after later ones. */
  delayedRequests: (() => Promise<unknown>)[];
  /** The actions and faults so far, each as `<actor> <name>`. */
  trace: string[];
  /** Unexpected failures inside the network. Any of them fails the schedule. */
  errors: unknown[];
}

export interface Action extends Weighted {
  run(simulation: Simulation, phone: Phone): Promise<unknown>;
}

export const WORK_DATES = ['2027-01-08', '2027-01-09', '2027-01-10'];
export const TAG_VALUES = ['04A1000000000A', '04A1000000000B', '04A1000000000C'];

/** Ids are random, so choices are made from a sorted list in order to follow from the seed. */
export function sortBy<Row>(rows: Row[], getKey: (row: Row) => string): Row[] {
  return rows.toSorted((a, b) => getKey(a).localeCompare(getKey(b)));
}
