import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { SessionDetails } from '../../domain/records';
import {
  getTimeRange,
  isInTimeRange,
  resolveTimeOfDay,
  type TimeRange,
} from '../../domain/time-range';
import type { SelectableEntry } from '../../services/database/entry-selection';
import { Button } from '../common/Button';
import { DateTimeField } from '../common/DateTimeField';
import { ListRow } from '../common/ListRow';
import { SelectionMark } from '../common/SelectionMark';
import { Text } from '../common/Text';
import { useFormatters } from '../common/useFormatters';
import { MoveTargetSheet } from './MoveTargetSheet';
import { Quantity } from './Quantity';

const RANGE_ENDS = ['from', 'to'] as const;

interface EntrySelectionProps {
  session: SessionDetails;
  entries: SelectableEntry[];
}

export function EntrySelection({ session, entries }: EntrySelectionProps): ReactNode {
  const { t } = useTranslation('entries');
  const { formatTime } = useFormatters();
  const sessionRange = getTimeRange(entries.map((entry) => entry.capturedAt));
  const [range, setRange] = useState(sessionRange);
  // The entries that were tapped into or out of the selection since the range last changed.
  const [overrides, setOverrides] = useState<Record<string, boolean>>({});
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const isSelected = (entry: SelectableEntry) =>
    overrides[entry.id] ?? isInTimeRange(entry.capturedAt, range);
  const selectedIds = entries.filter(isSelected).map(({ id }) => id);

  const changeRange = (end: keyof TimeRange, time: Date) => {
    setRange({ ...range, [end]: resolveTimeOfDay(time, sessionRange) });
    setOverrides({});
  };

  const renderEntry = ({ item: entry }: { item: SelectableEntry }) => {
    const isChecked = isSelected(entry);
    return (
      <ListRow
        isChecked={isChecked}
        leading={<SelectionMark isSelected={isChecked} />}
        title={entry.workerName}
        subtitle={formatTime(entry.capturedAt)}
        trailing={<Quantity quantity={entry.quantity} unit={session.unit} />}
        onPress={() => setOverrides({ ...overrides, [entry.id]: !isChecked })}
      />
    );
  };

  return (
    <>
      <View className="flex-row gap-2">
        {RANGE_ENDS.map((end) => (
          <DateTimeField
            key={end}
            mode="time"
            label={t(`move.${end}`)}
            value={new Date(range[end])}
            onChange={(time) => changeRange(end, time)}
            className="flex-1"
          />
        ))}
      </View>
      <Text size="secondary" color="textMuted" className="px-1">
        {t('move.selectHint')}
      </Text>
      <FlashList data={entries} keyExtractor={(entry) => entry.id} renderItem={renderEntry} />
      <Button
        label={t('move.continue', { count: selectedIds.length })}
        isDisabled={selectedIds.length === 0}
        onPress={() => setIsSheetVisible(true)}
      />
      <MoveTargetSheet
        isVisible={isSheetVisible}
        session={session}
        entryIds={selectedIds}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
