import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { groupIntoActions, type ClockEvent, type ClockEventGroup } from '../../domain/crew-clock';
import { Icon } from '../common/Icon';
import { IconCircle } from '../common/IconCircle';
import { ListRow } from '../common/ListRow';
import { KIND_APPEARANCES } from './appearance';
import { useClockLabels } from './useClockLabels';

interface ActionRowProps {
  group: ClockEventGroup;
  /** Leaves out whose events they are. */
  isNameHidden?: boolean;
  onSelect: (group: ClockEventGroup) => void;
}

export function ActionRow({ group, isNameHidden = false, onSelect }: ActionRowProps): ReactNode {
  const { t } = useTranslation('crewClock');
  const { formatClockTime, describeWorkers } = useClockLabels();
  const [{ kind, occurredAt }] = group;
  const time = formatClockTime(occurredAt);
  return (
    <ListRow
      leading={<IconCircle {...KIND_APPEARANCES[kind]} />}
      title={t(`events.${kind}`)}
      subtitle={isNameHidden ? time : `${time} · ${describeWorkers(group)}`}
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
