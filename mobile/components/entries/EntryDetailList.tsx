import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { EntryPrice } from '../../domain/pricing';
import type { EntryDetails, Unit } from '../../domain/records';
import { DetailList } from '../common/DetailList';
import { useFormatters } from '../common/useFormatters';

interface EntryDetailListProps {
  entry: EntryDetails;
  /** Null when the amount is not known. */
  price: EntryPrice | null;
  unit: Unit;
}

export function EntryDetailList({ entry, price, unit }: EntryDetailListProps): ReactNode {
  const { t } = useTranslation(['entries', 'common']);
  const { formatDayAndTime, formatMoney, formatQuantityWithUnit } = useFormatters();
  const formatPrice = ({ amount, currency }: EntryPrice) =>
    amount && currency ? formatMoney(amount, currency) : t('common:noRate');
  const amountText = price ? formatPrice(price) : '–';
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
        { label: t('edit.recorded'), value: formatDayAndTime(entry.capturedAt) },
        { label: t('edit.source'), value: entry.groupId ? `${source} · ${t('shared')}` : source },
        { label: t('edit.status'), value: t(`syncState.${entry.syncState}`) },
      ]}
    />
  );
}
