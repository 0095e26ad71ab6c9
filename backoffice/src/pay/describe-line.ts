import type { TFunction } from 'i18next';

import type { Format } from '../common/format';
import type { PayLine } from './pay-api';

type LineText = Record<'title' | 'detail' | 'quantity' | 'rate', string>;

export function describeLine(line: PayLine, t: TFunction<'pay'>, format: Format): LineText {
  const formatMoney = (value: string): string => format.money(value, line.currency ?? '');
  const seconds = line.kind === 'restPay' ? line.restSeconds : line.paidSeconds;
  const text = {
    title: line.taskName ?? t(`kinds.${line.kind}`),
    detail: line.fieldName ?? [line.reason, line.administratorName].filter(Boolean).join(' · '),
    quantity: seconds ? t('hoursValue', { hours: format.hours(seconds) }) : '',
    rate: line.rate ? t('perHour', { rate: formatMoney(line.rate) }) : '',
  };
  if (line.kind === 'piece') {
    const quantity = `${format.quantity(line.quantity, 0)} ${line.unitName}`;
    return { ...text, quantity, rate: line.rate ? formatMoney(line.rate) : t('noRate') };
  }
  if (line.kind === 'commission') {
    const rate = `${format.quantity(line.rate ?? '0', 0)}%`;
    return { ...text, quantity: formatMoney(line.quantity), rate };
  }
  if (line.kind === 'minimumWageAdjustment' && line.rate) {
    // The amount is the shortfall, so the time and rate must not read as its factors.
    const detail = t('minimumDetail', { hours: text.quantity, rate: text.rate });
    return { ...text, detail, quantity: '', rate: '' };
  }
  return text;
}
