import type { paths } from '@yieldband/shared/schema';

import type { DateRange } from '../common/date-range';
import { buildPath, type ParameterChanges } from '../common/useUrlParameters';

export const VIEWS = [
  'worker',
  'contractor',
  'field',
  'costCenter',
  'task',
  'day',
  'entries',
] as const;
export type View = (typeof VIEWS)[number];
export type Grouping = Exclude<View, 'entries'>;

export const ENTRY_KINDS = ['all', 'unpriced', 'voided', 'corrected'] as const;
export type EntryKind = (typeof ENTRY_KINDS)[number];

/** The `contractorId` that selects the company's own workers. */
export const OWN_WORKERS = 'own';

const RECORD_FILTER_NAMES = [
  'fieldId',
  'costCenterId',
  'taskId',
  'contractorId',
  'workerId',
] as const;

type RecordFilters = Partial<Record<(typeof RECORD_FILTER_NAMES)[number], string>>;
export type ReportFilters = DateRange & RecordFilters;
export type EntryFilters = Omit<
  NonNullable<paths['/admin/reports/yield/entry-ids']['get']['parameters']['query']>,
  'kind'
>;

export function hasRecordFilters(filters: RecordFilters): boolean {
  return RECORD_FILTER_NAMES.some((name) => filters[name]);
}

export function pickRecordFilters(parameters: Record<string, string | undefined>): RecordFilters {
  return Object.fromEntries(RECORD_FILTER_NAMES.map((name) => [name, parameters[name]]));
}

/** Returns the filters that select the entries of the group with `key`. */
export function getGroupFilters(grouping: Grouping, key: string | null): Partial<ReportFilters> {
  const value = key ?? OWN_WORKERS;
  return grouping === 'day' ? { dateFrom: value, dateTo: value } : { [`${grouping}Id`]: value };
}

export function getReportPath(parameters: ParameterChanges): string {
  return buildPath('/yield', parameters);
}
