import type { components } from '@yieldband/shared/schema';

export type Schemas = components['schemas'];

type MasterTables = Omit<Schemas['MasterData'], 'nextSince' | 'company'>;
export type MasterTableName = keyof MasterTables;
export type MasterRow<Name extends MasterTableName> = MasterTables[Name][number];

/** Plain JSON, so that a copy of it is a backup. */
export interface ServerState {
  company: Schemas['CompanyPublic'];
  master: { [Name in MasterTableName]: MasterRow<Name>[] };
  logins: { username: string; password: string; supervisorId: string }[];
  sessions: Record<string, Schemas['SessionUpload']>;
  entries: Record<string, Schemas['EntryUpload']>;
  clockEvents: Record<string, Schemas['ClockEventUpload']>;
  refusedEntries: Record<string, Schemas['EntryUpload']>;
  tagLinks: Schemas['TagLinkRequest'][];
  checkpointsByDevice: Record<string, number>;
}

export interface Identity {
  deviceId: string;
  supervisorId: string;
}

/** Thrown by a route to answer with an error body. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: Schemas['ErrorCode'],
    readonly details: object = {},
  ) {
    super(code);
  }
}

export function createState(): ServerState {
  return {
    company: {
      id: crypto.randomUUID(),
      code: 'los-aromos',
      name: 'Fundo Los Aromos',
      usesCrewClock: false,
      timeZone: 'America/Santiago',
      currency: 'USD',
      language: 'en',
      updatedAt: new Date(0).toISOString(),
    },
    master: {
      fields: [],
      costCenters: [],
      contractors: [],
      workers: [],
      units: [],
      tasks: [],
      rates: [],
      supervisors: [],
    },
    logins: [],
    sessions: {},
    entries: {},
    clockEvents: {},
    refusedEntries: {},
    tagLinks: [],
    checkpointsByDevice: {},
  };
}

/** Returns the `updatedAt` of a master write, which is later than that of every earlier one. */
export function beginMasterWrite({ company }: ServerState): string {
  const time = Math.max(Date.now(), Date.parse(company.updatedAt) + 1);
  company.updatedAt = new Date(time).toISOString();
  return company.updatedAt;
}

export function findRow<Name extends MasterTableName>(
  state: ServerState,
  name: Name,
  id: string,
): MasterRow<Name> | undefined {
  return state.master[name].find((row) => row.id === id);
}
