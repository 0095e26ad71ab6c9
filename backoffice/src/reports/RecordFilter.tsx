import { useState, type ReactNode } from 'react';

import { useRecord, type RecordOf, type RecordPath } from '../common/records/record-api';
import { useRecordSearch } from '../common/records/useRecordSearch';
import { SelectFilter, type FilterOption } from '../common/SelectFilter';

interface RecordFilterProps<Path extends RecordPath> {
  label: string;
  path: Path;
  getLabel: (record: RecordOf<Path>) => string;
  value: string | undefined;
  onChange: (value: string | undefined) => void;
  /** A choice that is not a record, listed first. */
  extraOption?: FilterOption;
}

/** Offers inactive records too, since past work may refer to them. */
export function RecordFilter<Path extends RecordPath>(props: RecordFilterProps<Path>): ReactNode {
  const { path, getLabel, extraOption, ...filterProps } = props;
  const [typedText, setTypedText] = useState('');
  const records = useRecordSearch(path, typedText).data?.items ?? [];
  const selected = useRecord(path, props.value === extraOption?.value ? null : props.value).data;
  const options = records.map((record) => ({ value: record.id, label: getLabel(record) }));

  return (
    <SelectFilter
      {...filterProps}
      options={extraOption && !typedText ? [extraOption, ...options] : options}
      valueLabel={selected && getLabel(selected)}
      onSearchChange={setTypedText}
    />
  );
}
