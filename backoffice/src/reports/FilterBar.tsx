import { Button, Group } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DateRangeFilter } from '../common/DateRangeFilter';
import { getName } from '../common/records/RecordSelect';
import { hasRecordFilters, OWN_WORKERS, pickRecordFilters, type ReportFilters } from './filters';
import { RecordFilter } from './RecordFilter';

interface FilterBarProps {
  filters: ReportFilters;
  onChange: (changes: Partial<ReportFilters>) => void;
}

export function FilterBar({ filters, onChange }: FilterBarProps): ReactNode {
  const { t } = useTranslation(['reports', 'common']);
  const getFilterProps = (kind: 'field' | 'costCenter' | 'task' | 'contractor' | 'worker') => ({
    label: t(`columns.${kind}`),
    value: filters[`${kind}Id`],
    onChange: (value?: string) => onChange({ [`${kind}Id`]: value }),
  });

  return (
    <Group gap={8}>
      <DateRangeFilter value={filters} onChange={onChange} />
      <RecordFilter {...getFilterProps('field')} path="/admin/fields" getLabel={getName} />
      <RecordFilter
        {...getFilterProps('costCenter')}
        path="/admin/cost-centers"
        getLabel={getName}
      />
      <RecordFilter {...getFilterProps('task')} path="/admin/tasks" getLabel={getName} />
      <RecordFilter
        {...getFilterProps('contractor')}
        path="/admin/contractors"
        getLabel={getName}
        extraOption={{ value: OWN_WORKERS, label: t('common:ownWorkers') }}
      />
      {/* The button wraps with the last filter, never onto a line of its own. */}
      <Group gap={8} wrap="nowrap">
        <RecordFilter
          {...getFilterProps('worker')}
          path="/admin/workers"
          getLabel={(worker) => worker.fullName}
        />
        {hasRecordFilters(filters) && (
          <Button variant="subtle" onClick={() => onChange(pickRecordFilters({}))}>
            {t('common:filters.clear')}
          </Button>
        )}
      </Group>
    </Group>
  );
}
