import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { summarizeDay, type DayEntry } from '../../domain/capture/worker-day';
import type { Worker } from '../../domain/records';
import { useListWorkerDayQuery } from '../../store/api/capture';
import { Avatar } from '../common/Avatar';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { QueryContent } from '../common/QueryContent';
import { Text } from '../common/Text';
import { useFormatters } from '../common/useFormatters';
import { Figure } from './Figure';

function DayTotals({ entries }: { entries: DayEntry[] }): ReactNode {
  const { t } = useTranslation(['capture', 'common']);
  const { formatQuantity, formatMoney } = useFormatters();
  const { quantities, amounts, unpricedCount } = summarizeDay(entries);

  return (
    <Card variant="inverse" className="gap-1 p-5">
      <Text color="textInverseMuted">{t('common:entryCount', { count: entries.length })}</Text>
      {quantities.map(({ unit, quantity }) => (
        <Figure
          key={unit.id}
          value={formatQuantity(quantity, unit.decimals)}
          unitName={unit.name}
          size={quantities.length === 1 ? 'quantity' : 'total'}
          color="textInverse"
          unitColor="textInverseMuted"
        />
      ))}
      {amounts.length > 0 && <Text color="textInverseMuted">{t('check.earnings')}</Text>}
      {amounts.map(({ currency, amount }) => (
        <Text key={currency} size="total" weight="bold" color="primaryLight" isTabular>
          {formatMoney(amount, currency)}
        </Text>
      ))}
      {unpricedCount > 0 && (
        <Text color="textInverseMuted">{t('check.unpriced', { count: unpricedCount })}</Text>
      )}
    </Card>
  );
}

function DayEntryRow({ entry }: { entry: DayEntry }): ReactNode {
  const { t } = useTranslation();
  const { formatQuantityWithUnit, formatMoney, formatTime } = useFormatters();
  const { amount, currency } = entry;
  return (
    <ListRow
      title={formatTime(entry.capturedAt)}
      subtitle={entry.taskName}
      trailing={
        <View className="items-end">
          <Text size="heading" weight="bold" isTabular>
            {formatQuantityWithUnit(entry.quantity, entry.unit)}
          </Text>
          <Text color="textMuted" isTabular>
            {amount && currency ? formatMoney(amount, currency) : t('noRate')}
          </Text>
        </View>
      }
    />
  );
}

/** One worker's entries and earnings, for that worker to read. */
export function WorkerDay({ worker, date }: { worker: Worker; date: string }): ReactNode {
  const { t } = useTranslation('capture');
  const query = useListWorkerDayQuery({ workerId: worker.id, date });

  return (
    <View className="flex-1 gap-3">
      <View className="flex-row items-center gap-3">
        <Avatar name={worker.fullName} size={56} />
        <Text role="heading" size="headline" weight="bold" numberOfLines={2} className="flex-1">
          {worker.fullName}
        </Text>
      </View>
      <QueryContent query={query}>
        {(entries) => (
          <FlatList
            data={entries}
            renderItem={({ item }) => <DayEntryRow entry={item} />}
            ListHeaderComponent={entries.length > 0 ? <DayTotals entries={entries} /> : null}
            ListEmptyComponent={
              <Text size="title" color="textMuted" className="py-16 text-center">
                {t('check.empty')}
              </Text>
            }
          />
        )}
      </QueryContent>
    </View>
  );
}
