import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { isOnClock, type ClockEventKind, type CrewMember } from '../../domain/crew-clock';
import type { WorkerDetails } from '../../domain/records';
import { useGetMasterDataQuery } from '../../store/api/master-data';
import { useSearchWorkersQuery } from '../../store/api/workers';
import { Avatar } from '../common/Avatar';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { IconCircle } from '../common/IconCircle';
import { ListRow } from '../common/ListRow';
import { PickerField } from '../common/PickerField';
import { QueryContent } from '../common/QueryContent';
import { SearchField } from '../common/SearchField';
import { SelectionMark } from '../common/SelectionMark';
import { Sheet } from '../common/Sheet';
import { describeWorker } from '../common/WorkerRow';
import type { ClockActions } from './useClockActions';

const RESULT_LIMIT = 500;
const OWN_CREW = 'own';

interface WorkerSelectionSheetProps {
  crew: CrewMember[];
  actions: ClockActions;
  onClose: () => void;
}

interface WorkerChecklistProps {
  workers: WorkerDetails[];
  selectedIds: Set<string>;
  onChange: (selectedIds: Set<string>) => void;
}

function WorkerChecklist({ workers, selectedIds, onChange }: WorkerChecklistProps): ReactNode {
  const { t } = useTranslation('crewClock');
  const { t: translateCommon } = useTranslation();

  function renderRow(title: string, ids: string[], worker?: WorkerDetails): ReactNode {
    const isChecked = ids.every((id) => selectedIds.has(id));
    const otherIds = [...selectedIds].filter((id) => !ids.includes(id));
    return (
      <ListRow
        leading={worker ? <Avatar name={title} /> : <IconCircle icon="people-outline" />}
        title={title}
        subtitle={worker && describeWorker(worker, translateCommon)}
        trailing={<SelectionMark isSelected={isChecked} />}
        isChecked={isChecked}
        onPress={() => onChange(new Set(isChecked ? otherIds : [...otherIds, ...ids]))}
      />
    );
  }

  if (workers.length === 0) {
    return (
      <EmptyState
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

/** Lists the workers who are not on this phone's clock. A search covers every crew. */
export function WorkerSelectionSheet(props: WorkerSelectionSheetProps): ReactNode {
  const { crew, actions, onClose } = props;
  const { t } = useTranslation(['crewClock', 'common']);
  const contractors = useGetMasterDataQuery().data?.contractors ?? [];
  const [crewChoice, setCrewChoice] = useState(OWN_CREW);
  const [text, setText] = useState('');
  const [selectedIds, setSelectedIds] = useState(new Set<string>());
  const contractorId = crewChoice === OWN_CREW ? null : crewChoice;
  const query = useSearchWorkersQuery({
    text,
    contractorId: text === '' ? contractorId : undefined,
    limit: RESULT_LIMIT,
  });
  const onClockIds = new Set(crew.filter(isOnClock).map(({ workerId }) => workerId));

  function record(kind: ClockEventKind): void {
    onClose();
    void actions.record(kind, [...selectedIds]);
  }

  return (
    <Sheet isVisible isFullHeight title={t('selection.title')} onClose={onClose}>
      <SearchField label={t('common:workerSearch.placeholder')} value={text} onChange={setText} />
      {contractors.length > 0 && text === '' && (
        <PickerField
          label={t('selection.crew')}
          options={[
            { value: OWN_CREW, label: t('common:ownWorkers') },
            ...contractors.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          value={crewChoice}
          onChange={setCrewChoice}
        />
      )}
      <QueryContent query={query}>
        {(workers) => (
          <WorkerChecklist
            workers={workers.filter(({ id }) => !onClockIds.has(id))}
            selectedIds={selectedIds}
            onChange={setSelectedIds}
          />
        )}
      </QueryContent>
      <View className="flex-row gap-2 pb-4">
        <Button
          label={t('actions.clockOut')}
          variant="muted"
          isDisabled={selectedIds.size === 0}
          onPress={() => record('clockOut')}
        />
        <Button
          label={t('selection.clockIn', { count: selectedIds.size })}
          isDisabled={selectedIds.size === 0}
          className="flex-1"
          onPress={() => record('clockIn')}
        />
      </View>
    </Sheet>
  );
}
