import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { isOnClock, type ClockEventKind, type CrewMember } from '../../domain/crew-clock';
import { useSearchWorkersQuery } from '../../store/api/workers';
import { Button } from '../common/Button';
import { OWN_WORKERS, toContractorId, useCrewOptions } from '../common/crew-choice';
import { PickerField } from '../common/PickerField';
import { QueryContent } from '../common/QueryContent';
import { SearchField } from '../common/SearchField';
import { Sheet } from '../common/Sheet';
import { useIsCompact } from '../common/useIsCompact';
import type { ClockActions } from './useClockActions';
import { WorkerChecklist } from './WorkerChecklist';

const RESULT_LIMIT = 500;

interface WorkerSelectionSheetProps {
  crew: CrewMember[];
  actions: ClockActions;
  onClose: () => void;
}

/** Lists the workers who are not on this phone's clock. A search covers every crew. */
export function WorkerSelectionSheet(props: WorkerSelectionSheetProps): ReactNode {
  const { crew, actions, onClose } = props;
  const { t } = useTranslation(['crewClock', 'common']);
  const crewOptions = useCrewOptions();
  const isCompact = useIsCompact();
  const [crewChoice, setCrewChoice] = useState(OWN_WORKERS);
  const [text, setText] = useState('');
  const [selectedIds, setSelectedIds] = useState(new Set<string>());
  const query = useSearchWorkersQuery({
    text,
    contractorId: text === '' ? toContractorId(crewChoice) : undefined,
    limit: RESULT_LIMIT,
  });
  const onClockIds = new Set(crew.filter(isOnClock).map(({ workerId }) => workerId));

  function recordAction(kind: ClockEventKind): void {
    onClose();
    void actions.recordAction(kind, [...selectedIds]);
  }

  return (
    <Sheet isVisible isFullHeight title={t('selection.title')} onClose={onClose}>
      <SearchField label={t('common:workerSearch.placeholder')} value={text} onChange={setText} />
      {crewOptions.length > 1 && text === '' && (
        <PickerField
          label={t('common:crew')}
          isLabelInline={isCompact}
          options={crewOptions}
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
          onPress={() => recordAction('clockOut')}
        />
        <Button
          label={t('selection.clockIn', { count: selectedIds.size })}
          isDisabled={selectedIds.size === 0}
          className="flex-1"
          onPress={() => recordAction('clockIn')}
        />
      </View>
    </Sheet>
  );
}
