import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { EntryDetails, Unit } from '../../domain/records';
import { Avatar } from '../common/Avatar';
import { Badge } from '../common/Badge';
import { ListRow } from '../common/ListRow';
import { Text } from '../common/Text';
import { useFormatters } from '../common/useFormatters';
import { Quantity } from './Quantity';

const SYNC_BADGES = {
  pending: { tone: 'warning', icon: 'time-outline' },
  synced: { tone: 'success', icon: 'checkmark' },
  error: { tone: 'danger', icon: 'alert-circle-outline' },
} as const;

interface EntryRowProps {
  entry: EntryDetails;
  unit: Unit;
  onPress: () => void;
}

export function EntryRow({ entry, unit, onPress }: EntryRowProps): ReactNode {
  const { t } = useTranslation(['entries', 'common']);
  const { formatTime } = useFormatters();
  const isVoided = entry.status === 'voided';
  const flags = [
    entry.groupId !== null && t('shared'),
    isVoided && t('voided'),
    !isVoided && entry.amount === null && t('common:noRate'),
  ].filter(Boolean);
  return (
    <ListRow
      leading={<Avatar name={entry.workerName} />}
      title={entry.workerName}
      subtitle={
        <>
          {formatTime(entry.capturedAt)} · {t(`source.${entry.source}`)}
          {flags.length > 0 && (
            <Text size="secondary" weight="semibold" color={isVoided ? 'danger' : 'info'}>
              {`\n${flags.join(' · ')}`}
            </Text>
          )}
        </>
      }
      trailing={
        <View className="items-end">
          <Quantity quantity={entry.quantity} unit={unit} isVoided={isVoided} />
          <Badge
            size="small"
            label={t(`syncState.${entry.syncState}`)}
            {...SYNC_BADGES[entry.syncState]}
          />
        </View>
      }
      onPress={onPress}
    />
  );
}
