import { useTranslation } from 'react-i18next';

import { useAccount } from '../common/useAccount';
import { useFormat } from '../common/useFormat';
import type { PayLine } from './pay-api';

interface PayText {
  /** Adds the code of a currency other than the company's, since several share a symbol. */
  formatAmount: (amount: string, currency: string) => string;
  formatHours: (seconds: number) => string;
  formatDay: (date: string) => string;
  describeLine: (line: PayLine) => Record<'title' | 'detail' | 'quantity' | 'rate', string>;
}

const DAY_OPTIONS = { weekday: 'short', day: 'numeric', month: 'short' } as const;

export function usePayText(): PayText {
  const { t } = useTranslation('pay');
  const format = useFormat();

  function formatHours(seconds: number): string {
    const minutes = Math.round(Math.abs(seconds) / 60);
    const sign = seconds < 0 ? '-' : '';
    return `${sign}${format.count(Math.floor(minutes / 60))}:${String(minutes % 60).padStart(2, '0')}`;
  }

  const companyCurrency = useAccount().company.currency;

  function formatAmount(amount: string, currency: string): string {
    const text = format.money(amount, currency);
    return currency === companyCurrency ? text : `${text} ${currency}`;
  }

  const describeLine: PayText['describeLine'] = (line) => {
    const formatMoney = (value: string): string => format.money(value, line.currency ?? '');
    const seconds = line.kind === 'restPay' ? line.restSeconds : line.paidSeconds;
    const text = {
      title: line.taskName ?? t(`kinds.${line.kind}`),
      detail: line.fieldName ?? [line.reason, line.administratorName].filter(Boolean).join(' · '),
      quantity: seconds ? t('hoursValue', { hours: formatHours(seconds) }) : '',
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
  };

  return {
    formatAmount,
    formatHours,
    formatDay: (date) => format.date(date, DAY_OPTIONS),
    describeLine,
  };
}
