import { getNextUpdatedAt, toTimestamp } from '../../domain/dates';

export const PENDING = {
  syncState: 'pending',
  syncError: null,
  syncedAt: null,
  retainUntil: null,
} as const;

type PendingVersion = typeof PENDING & { updatedAt: string };

/** The upload columns of a new row. */
export function getFirstVersion(now: number): PendingVersion {
  return { ...PENDING, updatedAt: toTimestamp(now) };
}

/** The upload columns of `row` after an edit. */
export function getNextVersion(row: { updatedAt: string }, now: number): PendingVersion {
  return { ...PENDING, updatedAt: getNextUpdatedAt(row.updatedAt, now) };
}
