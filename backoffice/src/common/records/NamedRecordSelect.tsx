import type { SelectProps } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ListQuery } from './record-api';
import { getName, RecordSelect } from './RecordSelect';

const PATH_BY_KIND = {
  contractor: '/admin/contractors',
  costCenter: '/admin/cost-centers',
  field: '/admin/fields',
  supervisor: '/admin/supervisors',
  task: '/admin/tasks',
  unit: '/admin/units',
} as const;

interface NamedRecordSelectProps extends Omit<SelectProps, 'data'> {
  kind: keyof typeof PATH_BY_KIND;
  filters?: ListQuery;
}

/** Picks a record of `kind` by its name. */
export function NamedRecordSelect({ kind, ...props }: NamedRecordSelectProps): ReactNode {
  const { t } = useTranslation('records');
  return (
    <RecordSelect
      path={PATH_BY_KIND[kind]}
      getLabel={getName}
      label={t(`kinds.${kind}`)}
      {...props}
    />
  );
}
