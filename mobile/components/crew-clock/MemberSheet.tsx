import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  KINDS_BY_STATUS,
  type ClockEventGroup,
  type ClockEventKind,
  type CrewMember,
} from '../../domain/crew-clock';
import { Notice } from '../common/Notice';
import { Sheet } from '../common/Sheet';
import { ActionButtons } from './ActionButtons';
import { ActionRow } from './ActionList';
import type { ClockActions } from './useClockActions';

interface MemberSheetProps {
  member: CrewMember;
  actions: ClockActions;
  onCorrect: (group: ClockEventGroup) => void;
  onClose: () => void;
}

/** One worker's own actions and times. */
export function MemberSheet({ member, actions, onCorrect, onClose }: MemberSheetProps): ReactNode {
  const { t } = useTranslation('crewClock');
  const { workerId, workerName, status, events } = member;

  function recordAction(kind: ClockEventKind): void {
    onClose();
    void actions.recordAction(kind, [workerId]);
  }

  return (
    <Sheet isVisible title={workerName} onClose={onClose}>
      <ActionButtons
        kinds={status === 'clockedOut' ? ['clockIn'] : KINDS_BY_STATUS[status]}
        workerName={workerName}
        isDisabled={actions.isSaving}
        onPress={recordAction}
      />
      {status === 'missingClockOut' && (
        <Notice tone="warning" title={t('missing.title')} message={t('missing.message')} />
      )}
      <View>
        {[...events].reverse().map((event) => (
          <ActionRow key={event.id} group={[event]} isNameHidden onSelect={onCorrect} />
        ))}
      </View>
    </Sheet>
  );
}
