import { FlashList } from '@shopify/flash-list';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { WorkerDetails } from '../../domain/records';
import { Avatar } from '../common/Avatar';
import { IconCircle } from '../common/IconCircle';
import { ListRow } from '../common/ListRow';
import { SelectionMark } from '../common/SelectionMark';
import { StateView } from '../common/StateView';
import { useWorkerDescription } from '../common/useWorkerDescription';

interface WorkerChecklistProps {
  workers: WorkerDetails[];
  selectedIds: Set<string>;
  onChange: (selectedIds: Set<string>) => void;
}

export function WorkerChecklist({
  workers,
  selectedIds,
  onChange,
}: WorkerChecklistProps): ReactNode {
  const { t } = useTranslation('crewClock');
  const describeWorker = useWorkerDescription();

  function renderRow(title: string, ids: string[], worker?: WorkerDetails): ReactNode {
    const isChecked = ids.every((id) => selectedIds.has(id));
    const otherIds = [...selectedIds].filter((id) => !ids.includes(id));
    return (
      <ListRow
        leading={worker ? <Avatar name={title} /> : <IconCircle icon="people-outline" />}
        title={title}
        subtitle={worker && describeWorker(worker)}
        trailing={<SelectionMark isSelected={isChecked} />}
        isChecked={isChecked}
        onPress={() => onChange(new Set(isChecked ? otherIds : [...otherIds, ...ids]))}
      />
    );
  }

  if (workers.length === 0) {
    return (
      <StateView
        icon="people-outline"
        title={t('selection.emptyTitle')}
        message={t('selection.emptyMessage')}
      />
    );
  }
  const allIds = workers.map(({ id }) => id);
  return (
    <FlashList
      data={workers}
      extraData={selectedIds}
      keyExtractor={({ id }) => id}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        <>
          {workers.length > 1 && renderRow(t('selection.all', { count: workers.length }), allIds)}
        </>
      }
      renderItem={({ item }) => <>{renderRow(item.fullName, [item.id], item)}</>}
    />
  );
}
