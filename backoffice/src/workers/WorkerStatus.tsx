import { Badge } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusBadge } from '../common/records/StatusBadge';
import type { Worker } from './useWorkerSave';

export function WorkerStatus({ worker }: { worker: Worker }): ReactNode {
  const { t } = useTranslation('workers');
  if (!worker.provisional || !worker.active) return <StatusBadge active={worker.active} />;
  return (
    <Badge color="warning" miw="max-content">
      {t('provisional')}
    </Badge>
  );
}
