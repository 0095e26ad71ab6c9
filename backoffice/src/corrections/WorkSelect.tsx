import type { SelectProps } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getName, RecordSelect } from '../common/records/RecordSelect';

const PATH_BY_KIND = {
  task: '/admin/tasks',
  field: '/admin/fields',
  costCenter: '/admin/cost-centers',
} as const;

export const WORK_KINDS = ['task', 'field', 'costCenter'] as const;

interface WorkSelectProps extends Omit<SelectProps, 'data'> {
  kind: (typeof WORK_KINDS)[number];
}

/** Picks the task, field or cost centre of an entry. */
export function WorkSelect({ kind, ...props }: WorkSelectProps): ReactNode {
  const { t } = useTranslation('reports');
  return (
    <RecordSelect
      path={PATH_BY_KIND[kind]}
      getLabel={getName}
      label={t(`columns.${kind}`)}
      {...props}
    />
  );
}
