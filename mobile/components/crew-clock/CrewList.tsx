import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { type CrewMember } from '../../domain/crew-clock';
import { Avatar } from '../common/Avatar';
import { IconCircle } from '../common/IconCircle';
import { ListRow } from '../common/ListRow';
import { STATUS_APPEARANCES } from './appearance';
import { useClockLabels } from './useClockLabels';

interface CrewListProps {
  crew: CrewMember[];
  onSelect: (workerId: string) => void;
}

export function CrewList({ crew, onSelect }: CrewListProps): ReactNode {
  const { t } = useTranslation('crewClock');
  const { formatClockTime } = useClockLabels();
  return (
    <FlashList
      data={crew}
      keyExtractor={({ workerId }) => workerId}
      maintainVisibleContentPosition={{ disabled: true }}
      renderItem={({ item: { workerId, workerName, status, since } }) => (
        <ListRow
          leading={<Avatar name={workerName} />}
          title={workerName}
          subtitle={t(`statuses.${status}`, { time: formatClockTime(since) })}
          trailing={<IconCircle {...STATUS_APPEARANCES[status]} size={36} />}
          onPress={() => onSelect(workerId)}
        />
      )}
    />
  );
}
