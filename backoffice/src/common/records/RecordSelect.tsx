import { Select, type SelectProps } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { translateError } from '../../api/errors';
import { useRecord, type ListQuery, type RecordOf, type RecordPath } from './record-api';
import { MAXIMUM_SEARCH_LENGTH } from './SearchInput';
import { useRecordSearch } from './useRecordSearch';

interface RecordSelectProps<Path extends RecordPath> extends Omit<SelectProps, 'data'> {
  path: Path;
  getLabel: (record: RecordOf<Path>) => string;
  /** Filters of the list route. The default offers active records only. */
  filters?: ListQuery;
}

export const getName = (record: { name: string }): string => record.name;

/** Picks one record by its id. The server searches, so the number of records does not matter. */
export function RecordSelect<Path extends RecordPath>({
  path,
  getLabel,
  filters = { active: true },
  ...props
}: RecordSelectProps<Path>): ReactNode {
  const { t } = useTranslation();
  const [typedText, setTypedText] = useState('');
  const matches = useRecordSearch(path, typedText, filters);
  const records = matches.data?.items ?? [];
  const isListed = records.some(({ id }) => id === props.value);
  const { data: selected } = useRecord(path, props.value);
  const options = selected && !isListed ? [...records, selected] : records;

  function getEmptyMessage(): string {
    if (matches.error) return translateError(matches.error);
    return t(matches.isFetching ? 'states.loading' : 'filters.noMatch');
  }

  return (
    <Select
      searchable
      allowDeselect={false}
      // A dialog focuses its picker on opening, and the dropdown would hide the buttons.
      openOnFocus={false}
      maxLength={MAXIMUM_SEARCH_LENGTH}
      data={options.map((record) => ({ value: record.id, label: getLabel(record) }))}
      filter={({ options: allOptions }) => allOptions.slice(0, records.length)}
      // onSearchChange also fires when Mantine writes the selected label into the input.
      onInput={(event) => setTypedText(event.currentTarget.value)}
      // Enter must not submit the form while the input shows a search instead of its value.
      onKeyDown={(event) => event.key === 'Enter' && typedText && event.preventDefault()}
      onDropdownClose={() => setTypedText('')}
      nothingFoundMessage={getEmptyMessage()}
      clearButtonProps={{ 'aria-label': t('clear', { ns: 'records' }) }}
      {...props}
    />
  );
}
