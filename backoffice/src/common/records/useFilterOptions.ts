import type { FilterOption } from '../SelectFilter';
import { useRecordList } from './record-api';

const MAXIMUM_OPTION_COUNT = 1000;

/** Includes inactive records, which older records still refer to. */
export function useFilterOptions(path: '/admin/tasks' | '/admin/contractors'): FilterOption[] {
  const { data } = useRecordList(path, { limit: MAXIMUM_OPTION_COUNT });
  return data?.items.map(({ id, name }) => ({ value: id, label: name })) ?? [];
}
