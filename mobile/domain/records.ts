/** Decimals are strings, timestamps are ISO 8601 in UTC, and dates are `YYYY-MM-DD`. */

export type MassUnit = 'kg' | 'g' | 'lb' | 'oz';
export type CaptureMode = 'quantity' | 'fixed' | 'weigh';
export type TagKind = 'nfc' | 'qr';
export type IdentificationMethod = TagKind | 'list';
export type EntrySource = 'manual' | 'scale';
export type SyncState = 'pending' | 'synced' | 'error';

export interface Tag {
  kind: TagKind;
  value: string;
}

export interface Company {
  id: string;
  name: string;
  currency: string;
  usesCrewClock: boolean;
}

interface NamedRecord {
  id: string;
  name: string;
  active: boolean;
}

export interface Field extends NamedRecord {
  code: string | null;
}

export type CostCenter = Field;

export type Contractor = NamedRecord;

export interface Supervisor extends NamedRecord {
  canLinkTags: boolean;
}

export interface Unit extends NamedRecord {
  isWeight: boolean;
  decimals: number;
  massUnit: MassUnit | null;
}

export interface Task extends NamedRecord {
  unitId: string;
  captureMode: CaptureMode;
  fixedQuantity: string | null;
  containerTare: string | null;
  minimumQuantity: string | null;
  maximumQuantity: string | null;
  duplicateWindowSeconds: number;
}

export interface Rate {
  id: string;
  taskId: string;
  contractorId: string | null;
  fieldId: string | null;
  pricePerUnit: string;
  currency: string;
  validFrom: string;
  validTo: string | null;
  active: boolean;
}

export interface Worker {
  id: string;
  fullName: string;
  nationalId: string | null;
  employeeCode: string | null;
  cardCode: string | null;
  /** Null for the company's own workers. */
  contractorId: string | null;
  nfcUid: string | null;
  qrCode: string | null;
  provisional: boolean;
  mergedIntoId: string | null;
  active: boolean;
}

export interface WorkerDetails extends Worker {
  contractorName: string | null;
}

/** What a supervisor chooses in Session Setup. */
export interface SessionChoices {
  fieldId: string;
  costCenterId: string;
  taskId: string;
  /** Null means the company's own workers, unless `allCrews` is set. */
  contractorFilter: string | null;
  allCrews: boolean;
  date: string;
}

export interface WorkSession extends SessionChoices {
  id: string;
  supervisorId: string;
  status: 'open' | 'closed';
  createdAt: string;
  closedAt: string | null;
  updatedAt: string;
}

export interface SessionDetails extends WorkSession {
  field: Field;
  costCenter: CostCenter;
  task: Task;
  unit: Unit;
  contractorName: string | null;
}

/** Voided entries count in neither figure. */
export interface Totals {
  entryCount: number;
  quantity: string;
}

export interface YieldEntry {
  id: string;
  sessionId: string;
  workerId: string;
  taskId: string;
  unitId: string;
  groupId: string | null;
  quantity: string;
  /** The quantity as first saved. Null until the quantity is edited. */
  originalQuantity: string | null;
  source: EntrySource;
  grossWeight: string | null;
  tare: string | null;
  scaleDeviceId: string | null;
  identificationMethod: IdentificationMethod;
  tagValue: string | null;
  /** `rateId`, `amount` and `currency` are null when no rate applies. */
  rateId: string | null;
  amount: string | null;
  currency: string | null;
  capturedAt: string;
  status: 'active' | 'voided';
  voidReason: string | null;
  syncState: SyncState;
  /** The server's error code, while `syncState` is `error`. */
  syncError: string | null;
  updatedAt: string;
}

export interface EntryDetails extends YieldEntry {
  workerName: string;
}

export interface TagLink extends Tag {
  id: string;
  workerId: string;
  /** Who held the tag when the link was made. Null means nobody. */
  expectedHolderId: string | null;
  linkedBy: string;
  linkedAt: string;
}
