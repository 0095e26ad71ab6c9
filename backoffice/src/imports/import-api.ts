import type { Schemas } from '../api/client';

export type ImportDetail = Schemas['ImportDetail'];
export type ImportOptions = Schemas['ImportOptions'];
export type ImportProblem = Schemas['ImportProblem'];
export type ImportRow = Schemas['ImportRow'];
export type ImportField = NonNullable<Schemas['ImportColumn']['field']>;
export type Outcome = ImportRow['outcome'];

export const IMPORT_PAGE_PATH = '/workers/import';

export const TONE_BY_OUTCOME = {
  new: 'success',
  changed: 'info',
  unchanged: 'neutral',
  refused: 'danger',
} as const satisfies Record<Outcome, string>;

export const OUTCOMES = Object.keys(TONE_BY_OUTCOME) as Outcome[];
