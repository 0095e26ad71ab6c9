import type { Schemas } from '../api/client';

type SelectableEntry = Pick<Schemas['ReportEntry'], 'id' | 'status' | 'isExcluded'>;

/** Entries chosen for a correction, on any page of a list. */
export interface EntrySelection {
  countedIds: string[];
  excludedIds: string[];
}

export const EMPTY_SELECTION: EntrySelection = { countedIds: [], excludedIds: [] };

export function isCounted({ status, isExcluded }: SelectableEntry): boolean {
  return status === 'active' && !isExcluded;
}

/** The office has nothing to correct in an entry that its phone voided. */
export function isCorrectable(entry: SelectableEntry): boolean {
  return entry.isExcluded || isCounted(entry);
}

export function listSelectedIds({ countedIds, excludedIds }: EntrySelection): string[] {
  return [...countedIds, ...excludedIds];
}

/** Selects `chosenEntries` in place of whichever of `pageEntries` were selected. */
export function selectEntries(
  chosenEntries: SelectableEntry[],
  pageEntries: SelectableEntry[] = [],
  selection = EMPTY_SELECTION,
): EntrySelection {
  const pageIds = new Set(pageEntries.map(({ id }) => id));
  const update = (ids: string[], matches: (entry: SelectableEntry) => boolean) => [
    ...ids.filter((id) => !pageIds.has(id)),
    ...chosenEntries.filter(matches).map(({ id }) => id),
  ];
  return {
    countedIds: update(selection.countedIds, isCounted),
    excludedIds: update(selection.excludedIds, ({ isExcluded }) => isExcluded),
  };
}
