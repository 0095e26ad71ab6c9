import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  groupIntoActions,
  type ClockEvent,
  type ClockEventGroup,
  type CrewMember,
} from '../../domain/crew-clock';
import { Avatar } from '../common/Avatar';
import { Icon } from '../common/Icon';
import { IconCircle } from '../common/IconCircle';
import { ListRow } from '../common/ListRow';
import { KIND_APPEARANCES, STATUS_APPEARANCES } from './appearance';
import { useClockTimeFormatter } from './useCrewClock';

interface CrewListProps {
  crew: CrewMember[];
  onSelect: (workerId: string) => void;
}

export function CrewList({ crew, onSelect }: CrewListProps): ReactNode {
  const { t } = useTranslation('crewClock');
  const formatClockTime = useClockTimeFormatter();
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

interface ActionRowProps {
  group: ClockEventGroup;
  /** Leaves out whose events they are. */
  isNameHidden?: boolean;
  onSelect: (group: ClockEventGroup) => void;
}

export function ActionRow({ group, isNameHidden = false, onSelect }: ActionRowProps): ReactNode {
  const { t } = useTranslation('crewClock');
  const formatClockTime = useClockTimeFormatter();
  const [{ kind, occurredAt, workerName }] = group;
  const time = formatClockTime(occurredAt);
  const name = group.length === 1 ? workerName : t('workers', { count: group.length });
  return (
    <ListRow
      leading={<IconCircle {...KIND_APPEARANCES[kind]} />}
      title={t(`events.${kind}`)}
      subtitle={isNameHidden ? time : `${time} · ${name}`}
      trailing={<Icon name="create-outline" size={20} color="textMuted" />}
      onPress={() => onSelect(group)}
    />
  );
}

interface ActionListProps {
  events: ClockEvent[];
  onSelect: (group: ClockEventGroup) => void;
}

export function ActionList({ events, onSelect }: ActionListProps): ReactNode {
  return (
    <FlashList
      data={groupIntoActions(events)}
      keyExtractor={([{ id }]) => id}
      maintainVisibleContentPosition={{ disabled: true }}
      renderItem={({ item }) => <ActionRow group={item} onSelect={onSelect} />}
    />
  );
}
