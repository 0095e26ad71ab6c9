import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { WorkerDetails } from '../../domain/records';
import { Avatar } from './Avatar';
import { ListRow } from './ListRow';

/** The crew and an id, which tell apart two workers with one name. */
export function describeWorker(worker: WorkerDetails, t: TFunction): string {
  return [worker.contractorName ?? t('ownWorker'), worker.nationalId ?? worker.employeeCode]
    .filter(Boolean)
    .join(' · ');
}

interface WorkerRowProps {
  worker: WorkerDetails;
  onPress: () => void;
}

export function WorkerRow({ worker, onPress }: WorkerRowProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ListRow
      leading={<Avatar name={worker.fullName} />}
      title={worker.fullName}
      subtitle={describeWorker(worker, t)}
      onPress={onPress}
    />
  );
}
