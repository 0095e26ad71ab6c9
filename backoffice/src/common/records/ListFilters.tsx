import { Button, Group } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SelectFilter } from '../SelectFilter';
import { SearchInput } from './SearchInput';
import type { ListState } from './useListState';

interface ListFiltersProps {
  list: ListState;
  searchLabel: string;
  hasStatusFilter?: boolean;
  /** Filters particular to this list. */
  children?: ReactNode;
}

export function ListFilters(props: ListFiltersProps): ReactNode {
  const { list, searchLabel, hasStatusFilter = true, children } = props;
  const { t } = useTranslation(['records', 'common']);
  return (
    <Group gap="xs">
      <SearchInput
        label={searchLabel}
        value={list.parameters.search ?? ''}
        onChange={(search) => list.update({ search }, { replace: true })}
      />
      {children}
      {hasStatusFilter && (
        <SelectFilter
          label={t('status.label')}
          defaultLabel={t('status.active')}
          options={[
            { value: 'inactive', label: t('status.inactive') },
            { value: 'all', label: t('common:filters.all') },
          ]}
          value={list.parameters.status}
          onChange={(status) => list.update({ status })}
        />
      )}
      {list.isFiltered && (
        <Button variant="subtle" onClick={list.clearFilters}>
          {t('common:filters.clear')}
        </Button>
      )}
    </Group>
  );
}
