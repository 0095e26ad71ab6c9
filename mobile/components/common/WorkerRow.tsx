import type { ReactNode } from 'react';

import type { WorkerDetails } from '../../domain/records';
import { Avatar } from './Avatar';
import { ListRow } from './ListRow';
import { useWorkerDescription } from './useWorkerDescription';

interface WorkerRowProps {
  worker: WorkerDetails;
  onPress: () => void;
}

export function WorkerRow({ worker, onPress }: WorkerRowProps): ReactNode {
  const describeWorker = useWorkerDescription();
  return (
    <ListRow
      leading={<Avatar name={worker.fullName} />}
      title={worker.fullName}
      subtitle={describeWorker(worker)}
      onPress={onPress}
    />
  );
}
