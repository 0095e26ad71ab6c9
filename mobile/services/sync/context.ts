import type { SyncClient } from '../api/client';
import type { Database } from '../database/database';
import type { KeyValueStorage } from '../storage/types';
import type { System } from '../system/types';

export type ChangedData = 'records' | 'tagLinks' | 'masterData';

/** Sync rule 3: a sync keeps the database and token that it started with, whoever signs in. */
export interface SyncContext {
  companyId: string;
  database: Database;
  client: SyncClient;
  /** When the client's token expires: the server's clock cannot be later while it is accepted. */
  tokenExpiresAt: string;
  storage: KeyValueStorage;
  system: Pick<System, 'appVersion' | 'getTime'>;
  /** Called after commits that screens may be showing. */
  onChange(data: ChangedData): void;
}
