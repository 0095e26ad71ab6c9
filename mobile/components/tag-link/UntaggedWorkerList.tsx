import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { TagKind, WorkerDetails } from '../../domain/records';
import { Animation } from '../common/Animation';
import { StateView } from '../common/StateView';
import { Text } from '../common/Text';
import { WorkerRow } from '../common/WorkerRow';

interface UntaggedWorkerListProps {
  kind: TagKind;
  workers: WorkerDetails[];
  onSelect: (worker: WorkerDetails) => void;
}

export function UntaggedWorkerList({
  kind,
  workers,
  onSelect,
}: UntaggedWorkerListProps): ReactNode {
  const { t } = useTranslation('tagLink');
  if (workers.length === 0) {
    return (
      <StateView
        image={<Animation name="success" size={140} />}
        title={t(`${kind}.complete`)}
        message={t('replaceHint')}
      />
    );
  }
  return (
    <>
      <Text color="textMuted" className="px-1">
        {t('chooseWorker')}
      </Text>
      <FlashList
        data={workers}
        keyExtractor={(worker) => worker.id}
        renderItem={({ item }) => <WorkerRow worker={item} onPress={() => onSelect(item)} />}
        maintainVisibleContentPosition={{ disabled: true }}
      />
    </>
  );
}
