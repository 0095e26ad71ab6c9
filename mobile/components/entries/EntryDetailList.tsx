import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { EntryDetails, Unit } from '../../domain/records';
import { DetailList } from '../common/DetailList';
import { useFormatters } from '../common/useFormatters';

export function EntryDetailList({ entry, unit }: { entry: EntryDetails; unit: Unit }): ReactNode {
  const { t } = useTranslation(['entries', 'common']);
  const { formatDayAndTime, formatMoney, formatQuantityWithUnit } = useFormatters();
  const { amount, currency, capturedAt } = entry;
  const amountText = amount && currency ? formatMoney(amount, currency) : t('common:noRate');
  const source = t(`source.${entry.source}`);

  const describeQuantity = (name: 'grossWeight' | 'tare' | 'originalQuantity') => {
    const quantity = entry[name];
    if (quantity === null) return [];
    return [{ label: t(`edit.${name}`), value: formatQuantityWithUnit(quantity, unit) }];
  };

  return (
    <DetailList
      details={[
        ...(entry.status === 'active' ? [{ label: t('edit.amount'), value: amountText }] : []),
        ...describeQuantity('originalQuantity'),
        ...describeQuantity('grossWeight'),
        ...describeQuantity('tare'),
        { label: t('edit.recorded'), value: formatDayAndTime(capturedAt) },
        { label: t('edit.source'), value: entry.groupId ? `${source} · ${t('shared')}` : source },
        { label: t('edit.status'), value: t(`syncState.${entry.syncState}`) },
      ]}
    />
  );
}
