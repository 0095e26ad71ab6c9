import type { Schemas } from '../api/client';

type EntryState = Schemas['EntryState'];

const COMPARED_PROPERTIES = [
  'quantity',
  'workerName',
  'taskName',
  'fieldName',
  'costCenterName',
  'date',
  'status',
] as const;

export interface EntryChange {
  property: (typeof COMPARED_PROPERTIES)[number];
  before: string;
  after: string;
}

interface EntryEdit {
  editedAt: string;
  changes: EntryChange[];
}

function listChanges(before: EntryState, after: EntryState): EntryChange[] {
  // Two workers may have the same name.
  const hasChanged = (property: EntryChange['property']) =>
    property === 'workerName'
      ? before.workerId !== after.workerId
      : before[property] !== after[property];
  return COMPARED_PROPERTIES.filter(hasChanged).map((property) => ({
    property,
    before: before[property],
    after: after[property],
  }));
}

/** Returns the entry's state when it was captured, and its edits since then, oldest first. */
export function buildHistory({ entry, earlierVersions }: Schemas['EntryDetail']): {
  original: EntryState;
  edits: EntryEdit[];
} {
  const firstSynced = earlierVersions[0] ?? entry;
  const quantity = entry.originalQuantity ?? firstSynced.quantity;
  const original: EntryState = { ...firstSynced, quantity, status: 'active' };
  const versions = [...earlierVersions, entry];
  const edits = versions.map((version, index) => ({
    editedAt: version.updatedAt,
    changes: listChanges(versions[index - 1] ?? original, version),
  }));
  return { original, edits: edits.filter(({ changes }) => changes.length > 0) };
}

/** Merges by time, but keeps the order of `phoneEvents`, whose clock may have been wrong. */
export function interleaveEvents<Event extends { timestamp: string }>(
  phoneEvents: Event[],
  officeEvents: Event[],
): Event[] {
  const events = [...phoneEvents];
  for (const event of officeEvents) {
    const index = events.findLastIndex(({ timestamp }) => timestamp <= event.timestamp);
    events.splice(Math.max(index + 1, 1), 0, event);
  }
  return events;
}
