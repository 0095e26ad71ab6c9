import { useDebouncedValue } from '@mantine/hooks';
import type { UseQueryResult } from '@tanstack/react-query';

import {
  useRecordList,
  type ListQuery,
  type RecordList,
  type RecordOf,
  type RecordPath,
} from './record-api';

const OPTION_COUNT = 50;
const DEBOUNCE_MILLISECONDS = 200;

/** Fetches a picker's options once the user pauses typing. */
export function useRecordSearch<Path extends RecordPath>(
  path: Path,
  typedText: string,
  filters: ListQuery = {},
): UseQueryResult<RecordList<RecordOf<Path>>> {
  const [search] = useDebouncedValue(typedText, DEBOUNCE_MILLISECONDS);
  return useRecordList(path, { ...filters, search, limit: OPTION_COUNT });
}
