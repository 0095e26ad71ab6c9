import { useTranslation } from 'react-i18next';

import type { Schemas } from '../api/client';
import { useFormat } from '../common/useFormat';

export type Rate = Schemas['RateDetail'];

interface RateText {
  getPrice: (rate: Rate) => string;
  getScope: (rate: Rate) => string;
  getDates: (rate: Rate) => string;
}

export function useRateText(): RateText {
  const { t } = useTranslation('rates');
  const format = useFormat();
  return {
    getPrice: (rate) => `${format.money(rate.pricePerUnit, rate.currency)} / ${rate.unitName}`,
    getScope: (rate) =>
      `${rate.contractorName ?? t('allWorkers')} · ${rate.fieldName ?? t('allFields')}`,
    getDates: ({ validFrom, validTo }) =>
      validTo
        ? format.dateRange(validFrom, validTo)
        : t('openEnded', { date: format.date(validFrom) }),
  };
}
